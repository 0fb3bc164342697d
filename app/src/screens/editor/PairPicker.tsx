import { MARKET_KINDS, type Exchange, type MarketKind, type Pair } from '@belfry/contract';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '../../components/Card';
import { layout } from '../../components/layout';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { isGoodPrice, type Market } from '../../engine/alarm';
import { marketOf } from '../../engine/market';
import { marketDetail, marketTitle } from '../../i18n/marketWording';
import { usePairs } from '../../state/marketQueries';
import { useWords } from '../../state/services';
import { space } from '../../theme/tokens';
import { createPairSearch } from './pairSearch';
import { PickerList } from './PickerList';

interface Props {
  exchange: Pick<Exchange, 'id' | 'name'>;
  query: string;
  onQueryChange: (query: string) => void;
  onPick: (market: Market) => void;
}

export function PairPicker({ exchange, onPick, ...typed }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const source = usePairs(exchange.id);
  const pairs = source.data;
  const [kind, setKind] = useState<MarketKind | 'all'>('all');
  const query = useDeferredValue(typed.query);

  const search = useMemo(
    () => createPairSearch(words, exchange, pairs ?? []),
    [words, exchange, pairs],
  );
  const kinds = useMemo(
    () => MARKET_KINDS.filter((each) => pairs?.some((pair) => pair.marketKind === each)),
    [pairs],
  );
  const rows = useMemo(
    () => search(query).filter((pair) => kind === 'all' || pair.marketKind === kind),
    [search, query, kind],
  );
  const kindOptions = (['all', ...kinds] as const).map((value) => ({
    value,
    label: t(`kind.${value}`),
  }));

  const renderRow = (pair: Pair): ReactElement => {
    const market = marketOf(exchange, pair);
    const detail = marketDetail(words, market);
    return (
      <>
        <Touchable onPress={() => onPick(market)} style={styles.row}>
          <View style={layout.spread}>
            <Text variant="heading" style={layout.shrink}>
              {marketTitle(words, market)}
            </Text>
            {!source.isStale && isGoodPrice(pair.lastPrice) && (
              <Text variant="figure" color="muted">
                {words.price(pair.lastPrice)}
              </Text>
            )}
          </View>
          {detail !== '' && (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          )}
        </Touchable>
        <Divider />
      </>
    );
  };
  return (
    <PickerList
      {...typed}
      source={source}
      searchLabel={t('picker.searchPairs')}
      filters={
        kinds.length > 1 && (
          <Segmented
            label={t('picker.kinds')}
            options={kindOptions}
            value={kind}
            onChange={setKind}
          />
        )
      }
      rows={rows}
      keyOf={(pair) => pair.symbol}
      renderRow={renderRow}
    />
  );
}

const styles = StyleSheet.create({ row: { minHeight: 52, paddingVertical: space.sm } });
