import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWords } from '../state/services';
import { useColors } from '../theme/ThemeContext';
import { corner, space, tint, TOUCH_SIZE } from '../theme/tokens';
import { IconButton, LinkButton } from './Button';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

interface Props {
  message: string;
  icon?: IconName;
  color?: 'warning' | 'down' | 'muted';
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Banner({
  message,
  icon = 'triangleAlert',
  color = 'warning',
  action,
  onDismiss,
}: Props): ReactElement {
  const { t } = useWords();
  const backgroundColor = tint(useColors()[color]);
  return (
    <View role="status" aria-live="polite" style={[layout.row, styles.banner, { backgroundColor }]}>
      <Icon name={icon} color={color} size={18} />
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
      {action && <LinkButton {...action} />}
      {onDismiss && (
        <IconButton icon="x" color="muted" label={t('common.dismiss')} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_SIZE,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: corner.button,
  },
  message: { flex: 1, paddingVertical: space.sm },
});
