import { StyleSheet } from 'react-native';

import { space } from '../theme/tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  /** Two sides of a row, which fall onto two lines when long names or large text need it. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  stack: { gap: space.sm },
  centered: { alignItems: 'center', justifyContent: 'center' },
  page: { padding: space.lg, paddingTop: space.md, gap: space.md },
});
