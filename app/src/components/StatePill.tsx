import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AlarmState } from '../engine/alarm';
import { useWords } from '../state/services';
import { useColors } from '../theme/ThemeContext';
import { corner, space, STATE_COLORS, tint } from '../theme/tokens';
import { Text } from './Text';

export function StatePill({ state }: { state: AlarmState }): ReactElement {
  const { t } = useWords();
  const role = STATE_COLORS[state];
  const color = useColors()[role];
  return (
    <View style={[styles.pill, { borderColor: color, backgroundColor: tint(color) }]}>
      <Text variant="pill" color={role}>
        {t(`state.${state}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: corner.pill,
    borderWidth: 1,
  },
});
