import { useState, type ReactElement } from 'react';

import { toneName } from '../../i18n/soundWording';
import { useSettings, useWords } from '../../state/services';
import { PressRow } from '../Row';
import { RingtoneSheet } from './RingtoneSheet';

interface Props {
  value: string | null;
  onChange: (uri: string | null) => void;
  /** For an alarm, whose null follows the setting. */
  followsSetting?: boolean;
  hint?: string | null;
}

export function RingtoneRow({ value, onChange, followsSetting, hint }: Props): ReactElement {
  const words = useWords();
  const settings = useSettings();
  const [open, setOpen] = useState(false);
  const defaultLabel = followsSetting
    ? words.t('common.defaultIs', { value: toneName(words, settings.ringtoneUri, settings) })
    : null;
  const shown = (value === null && defaultLabel) || toneName(words, value, settings);
  return (
    <>
      <PressRow
        label={words.t('settings.ringtone')}
        hint={hint}
        value={shown}
        onPress={() => setOpen(true)}
      />
      {open && (
        <RingtoneSheet
          value={value}
          defaultLabel={defaultLabel}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
