import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/ThemeContext';
import { corner, space } from '../theme/tokens';
import { BelfryMark } from './BelfryMark';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

interface Props {
  /** Belfry's own mark if left out. */
  icon?: IconName;
  title: string;
  body?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, children }: Props): ReactElement {
  return (
    <View style={[layout.centered, styles.state]}>
      <View style={[layout.centered, styles.badge, { backgroundColor: useColors().raised }]}>
        {icon ? <Icon name={icon} size={36} /> : <BelfryMark size={52} />}
      </View>
      <Text variant="title" align="center" style={styles.text}>
        {title}
      </Text>
      {!!body && (
        <Text color="muted" align="center" style={styles.text}>
          {body}
        </Text>
      )}
      {children && <View style={styles.action}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, padding: space.xl, gap: space.sm },
  badge: { width: 96, height: 96, borderRadius: corner.pill, marginBottom: space.sm },
  text: { alignSelf: 'stretch' },
  action: { marginTop: space.md, maxWidth: '100%' },
});
