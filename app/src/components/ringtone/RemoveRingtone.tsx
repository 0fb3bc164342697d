import type { ReactElement } from 'react';

import { marketTitle } from '../../i18n/marketWording';
import { toneName } from '../../i18n/soundWording';
import { useMonitorState, useSettings, useWords } from '../../state/services';
import { Button } from '../Button';
import { Text } from '../Text';

interface Props {
  uri: string;
  onRemove: () => void;
  onCancel: () => void;
}

/** Says what will go back to the default, before anything is removed. */
export function RemoveRingtone({ uri, onRemove, onCancel }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const settings = useSettings();
  const users = useMonitorState(({ alarms }) =>
    [...alarms.values()]
      .filter((alarm) => alarm.ringtoneUri === uri)
      .map((alarm) => `${marketTitle(words, alarm)} (${alarm.exchangeName})`),
  );
  const isDefault = settings.ringtoneUri === uri;
  return (
    <>
      {isDefault && (
        <Text>{t('ringtone.removeDefault', { name: toneName(words, null, settings) })}</Text>
      )}
      {users.length > 0 && <Text>{t('ringtone.removeUsed', { alarms: users.join(', ') })}</Text>}
      {!isDefault && users.length === 0 && <Text>{t('ringtone.removeUnused')}</Text>}
      <Button kind="danger" label={t('ringtone.remove')} onPress={onRemove} />
      <Button label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}
