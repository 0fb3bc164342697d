import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { useColors, useTextStyle } from '../theme/ThemeContext';
import type { ColorRole } from '../theme/tokens';
import type { TextVariant } from '../theme/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...rest
}: Props): ReactElement {
  const look = { ...useTextStyle(variant), color: useColors()[color], textAlign: align };
  return <NativeText {...rest} style={[styles.text, look, style]} />;
}

// In a browser, a long word would otherwise push its row off the screen.
const styles = StyleSheet.create({ text: { minWidth: 0, maxWidth: '100%' } });
