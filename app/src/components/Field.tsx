import { useEffect, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  AccessibilityInfo,
  Platform,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';

import { useColors, useTextStyle } from '../theme/ThemeContext';
import { corner, space, TOUCH_SIZE, type ColorRole } from '../theme/tokens';
import type { TextVariant } from '../theme/typography';
import { layout } from './layout';
import { Text } from './Text';

export interface FieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** Where the placeholder or the surroundings already name the field. */
  hideLabel?: boolean;
  variant?: TextVariant;
  error?: string | null;
  /** Inside the box, before and after the text. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Beside the box. */
  beside?: ReactNode;
}

export function Field(props: FieldProps): ReactElement {
  const {
    label,
    hideLabel,
    variant = 'body',
    error,
    leading,
    trailing,
    beside,
    children,
    ...input
  } = props;
  const colors = useColors();
  const { fontFamily, fontSize } = useTextStyle(variant);
  const [focused, setFocused] = useState(false);
  const restingBorder = focused ? colors.link : colors.raised;
  const surface = {
    backgroundColor: colors.raised,
    borderColor: error ? colors.down : restingBorder,
  };
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="overline" color="muted">
          {label}
        </Text>
      )}
      <View style={[layout.row, styles.line]}>
        <View style={[layout.row, styles.box, surface]}>
          {leading}
          <TextInput
            {...input}
            aria-label={label}
            aria-invalid={!!error}
            placeholderTextColor={colors.muted}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[styles.input, { fontFamily, fontSize, color: colors.text }]}
          />
          {trailing}
        </View>
        {beside}
      </View>
      <FieldNote color="down">{error}</FieldNote>
      {children}
    </View>
  );
}

/** A line under a field: an error, a warning or a hint. Nothing when it has no text. */
export function FieldNote({
  color = 'muted',
  children,
}: {
  color?: ColorRole;
  children: ReactNode;
}): ReactElement | null {
  const spoken = color !== 'muted' && typeof children === 'string' ? children : '';
  useEffect(() => {
    // iOS has no live regions.
    if (spoken && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);
  if (!children) return null;
  return (
    <Text
      variant="caption"
      color={color}
      role={color === 'down' ? 'alert' : undefined}
      aria-live={color === 'muted' ? undefined : 'polite'}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  line: { gap: 6 },
  box: { flex: 1, paddingHorizontal: space.md, borderRadius: corner.field, borderWidth: 1 },
  // The box's border shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingVertical: space.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
