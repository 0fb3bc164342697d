import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColors } from '../theme/ThemeContext';
import { corner, depth, space } from '../theme/tokens';
import { layout } from './layout';
import { Text } from './Text';

export function Card({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[styles.card, { backgroundColor: useColors().card }, style]} />;
}

export function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: useColors().line }]} />;
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text variant="overline" color="muted" role="heading" aria-level={2}>
      {children}
    </Text>
  );
}

/** A card of rows, with a line between each two. */
export function RowGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={layout.stack}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Card style={styles.rows}>
        {(Children.toArray(children) as ReactElement[]).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...depth.card,
    borderRadius: corner.card,
    padding: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
  },
  rows: { paddingVertical: space.xs, gap: 0 },
  divider: { height: 1 },
});
