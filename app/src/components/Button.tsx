import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useColors } from '../theme/ThemeContext';
import { corner, space, type ColorRole } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = { primary: 'onButton', plain: 'text', danger: 'down' } as const;

interface Pressing {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Pressing {
  kind?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  large?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  kind = 'plain',
  icon,
  large,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const colors = useColors();
  const color = LABEL_COLORS[kind];
  const surface =
    kind === 'primary'
      ? { backgroundColor: colors.button, borderColor: colors.button }
      : { borderColor: colors.line };
  return (
    <Touchable {...rest} style={[layout.row, styles.button, surface, large && styles.large, style]}>
      {icon && <Icon name={icon} color={color} size={18} />}
      <Text
        variant={large ? 'title' : 'heading'}
        color={color}
        align="center"
        style={layout.shrink}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pressing {
  icon: IconName;
  color?: ColorRole;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  onPress,
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={layout.centered}>
      <Icon name={icon} color={color} size={22} />
    </Touchable>
  );
}

export function LinkButton({ label, onPress }: Pressing): ReactElement {
  return (
    <Touchable onPress={onPress} style={[layout.centered, styles.link]}>
      <Text variant="heading" color="link" style={styles.linkText}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.button,
    borderWidth: 1,
  },
  large: { minHeight: 72 },
  link: { paddingHorizontal: space.sm },
  linkText: { fontSize: 14 },
});
