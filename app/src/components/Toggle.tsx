import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useColors } from '../theme/ThemeContext';
import { corner } from '../theme/tokens';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** Shown before the switch, as part of its target. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Toggle({ label, value, onChange, children, style }: Props): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={style}
    >
      {children}
      <View style={[styles.track, { backgroundColor: value ? colors.button : colors.muted }]}>
        <View style={[styles.thumb, value && styles.on, { backgroundColor: colors.onButton }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 44, padding: 3, borderRadius: corner.pill },
  thumb: { width: 20, height: 20, borderRadius: corner.pill },
  on: { alignSelf: 'flex-end' },
});
