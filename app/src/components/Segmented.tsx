import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useColors } from '../theme/ThemeContext';
import { corner, space, tint } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<T> {
  value: T;
  label: string;
}

export interface ChoiceProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
}

export function Segmented<T>({
  label,
  options,
  value,
  onChange,
  style,
}: ChoiceProps<T> & { style?: StyleProp<ViewStyle> }): ReactElement {
  const colors = useColors();
  const chosen = { backgroundColor: tint(colors.link), borderColor: colors.link };
  const other = { backgroundColor: colors.raised, borderColor: colors.line };
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected ? chosen : other]}
          >
            <Text variant="caption" color={selected ? 'link' : 'muted'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    borderRadius: corner.button,
    borderWidth: 1,
  },
});
