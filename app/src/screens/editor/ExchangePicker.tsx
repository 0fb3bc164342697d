import { CATEGORIES, type Category, type Exchange } from '@belfry/contract';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider, SectionTitle } from '../../components/Card';
import { PressRow } from '../../components/Row';
import { createSearch } from '../../engine/search';
import { useExchanges } from '../../state/marketQueries';
import { useWords } from '../../state/services';
import { space } from '../../theme/tokens';
import { PickerList } from './PickerList';

const FORMER_NAMES: Partial<Record<string, string>> = {
  gate: 'Gate.io',
  htx: 'Huobi',
  okx: 'OKEx',
};

/** In a search, the best match's category comes first. */
function underCategories(exchanges: readonly Exchange[], ranked: boolean): (Category | Exchange)[] {
  const categories = ranked ? new Set(exchanges.map(({ category }) => category)) : CATEGORIES;
  return [...categories].flatMap((category) => {
    const members = exchanges.filter((exchange) => exchange.category === category);
    return members.length > 0 ? [category, ...members] : [];
  });
}

interface Props {
  query: string;
  onQueryChange: (query: string) => void;
  onPick: (exchange: Exchange) => void;
}

export function ExchangePicker({ onPick, ...typed }: Props): ReactElement {
  const { t } = useWords();
  const source = useExchanges();
  const search = useMemo(() => {
    const byName = [...(source.data ?? [])].sort((a, b) =>
      a.name.toLowerCase() < b.name.toLowerCase() ? -1 : 1,
    );
    return createSearch(byName, ({ id, name }) => ({ names: [name, id, FORMER_NAMES[id] ?? ''] }));
  }, [source.data]);
  return (
    <PickerList
      {...typed}
      source={source}
      searchLabel={t('picker.searchExchanges')}
      rows={underCategories(search(typed.query), typed.query.trim() !== '')}
      keyOf={(row) => (typeof row === 'string' ? `category ${row}` : row.id)}
      renderRow={(row) =>
        typeof row === 'string' ? (
          <View style={styles.category}>
            <SectionTitle>{t(`category.${row}`)}</SectionTitle>
          </View>
        ) : (
          <>
            <PressRow label={row.name} onPress={() => onPick(row)} />
            <Divider />
          </>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ category: { paddingTop: space.lg } });
