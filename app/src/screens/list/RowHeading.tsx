import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { percentChange } from '../../engine/trigger';
import { useWords } from '../../state/services';
import { useQuote } from '../../state/useQuote';
import { useColors } from '../../theme/ThemeContext';
import { corner, moveColor, space } from '../../theme/tokens';
import type { RowModel } from './rowModel';

export function RowHeading({ row }: { row: RowModel }): ReactElement {
  const words = useWords();
  const { price, previous, age } = useQuote(row.id);
  const change = price === null || previous === null ? null : percentChange(previous, price);
  return (
    <>
      <View style={layout.spread}>
        <View style={[layout.row, layout.shrink]}>
          <Text variant="heading" style={layout.shrink}>
            {row.title}
          </Text>
          <View style={[styles.badge, { backgroundColor: useColors().raised }]}>
            <Text variant="pill" color="muted">
              {words.t(`badge.${row.type}`)}
            </Text>
          </View>
        </View>
        <Text variant="price" color={age || price === null ? 'muted' : 'text'} style={styles.price}>
          {price === null ? '—' : words.price(price, previous)}
        </Text>
      </View>
      <View style={[layout.row, styles.details]}>
        <Text variant="caption" color="muted" numberOfLines={2} style={layout.fill}>
          {row.subtitle}
        </Text>
        <Text variant="figure" color={moveColor(age ? 0 : (change ?? 0))} style={styles.change}>
          {age ?? (change !== null && words.signedPercent(change))}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.sm, paddingVertical: 1, borderRadius: corner.pill },
  price: { marginLeft: 'auto' },
  details: { alignItems: 'flex-start' },
  change: { fontSize: 12.5 },
});
