import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { useWords } from '../../state/services';
import { space } from '../../theme/tokens';
import type { RowModel } from './rowModel';

const SIZE = 16;

export function OverrideMarks({ row }: { row: RowModel }): ReactElement {
  const { t } = useWords();
  const marks = [
    ['soundOn', 'volume', row.soundOverride === true],
    ['soundOff', 'volumeX', row.soundOverride === false],
    ['vibrationOn', 'vibrate', row.vibrateOverride === true],
    ['vibrationOff', 'vibrateOff', row.vibrateOverride === false],
    ['ringtone', 'music', row.ringtoneUri !== null],
    ['retrace', 'undo', row.snoozeOnRetrace],
  ] as const;
  return (
    <View style={styles.marks}>
      {marks.map(
        ([mark, icon, shown]) =>
          shown && <Icon key={mark} name={icon} size={SIZE} label={t(`mark.${mark}`)} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, maxWidth: 2 * SIZE + space.xs },
});
