import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { toneName } from '../../i18n/soundWording';
import { joinFacts } from '../../i18n/words';
import { useMonitorState, useSettings, useWords } from '../../state/services';
import { space } from '../../theme/tokens';
import { IconButton } from '../Button';
import { layout } from '../layout';
import { RadioRow } from '../Row';

interface Props {
  uri: string;
  selected: boolean;
  playing: boolean;
  onSelect: () => void;
  onTogglePreview: () => void;
  onRemove?: () => void;
}

export function ToneOption({
  uri,
  selected,
  playing,
  onSelect,
  onTogglePreview,
  onRemove,
}: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const name = toneName(words, uri, useSettings());
  const count = useMonitorState(
    ({ alarms }) => [...alarms.values()].filter((alarm) => alarm.ringtoneUri === uri).length,
  );
  const hint = joinFacts(
    playing && t('ringtone.playing'),
    count > 0 && t('ringtone.usedBy', { count }),
  );
  return (
    <View style={styles.option}>
      <IconButton
        icon={playing ? 'square' : 'play'}
        color="link"
        label={t(playing ? 'ringtone.stop' : 'ringtone.play', { name })}
        onPress={onTogglePreview}
      />
      <View style={layout.fill}>
        <RadioRow label={name} hint={hint} selected={selected} onPress={onSelect} />
      </View>
      {onRemove && (
        <View style={styles.remove}>
          <IconButton
            icon="trash"
            color="muted"
            label={t('ringtone.removeNamed', { name })}
            onPress={onRemove}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', marginLeft: -space.md },
  remove: { marginRight: -space.md },
});
