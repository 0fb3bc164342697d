import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { layout } from '../../components/layout';
import { NoMatch, SearchField } from '../../components/SearchField';
import { failureOf } from '../../ports/PriceClient';
import { usePause, useServices, useWords } from '../../state/services';
import { useColors } from '../../theme/ThemeContext';
import { corner, space } from '../../theme/tokens';

const SKELETON_WIDTHS = ['45%', '60%', '35%', '55%', '40%', '50%'] as const;

function Skeleton(): ReactElement {
  const { t } = useWords();
  const backgroundColor = useColors().raised;
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {SKELETON_WIDTHS.map((width) => (
        <View key={width} style={[styles.bone, { width, backgroundColor }]} />
      ))}
    </View>
  );
}

function LoadFailure({ source }: { source: UseQueryResult<unknown[]> }): ReactElement {
  const { t } = useWords();
  const { monitor } = useServices();
  const pause = usePause();
  const cause = pause ? t(`status.${pause}`) : t(`failure.${failureOf(source.error)}`);
  return (
    <EmptyState icon="cloudOff" title={t('picker.failed')} body={cause}>
      {pause === 'mobile' ? (
        <Button
          kind="primary"
          label={t('settings.allowMobileData')}
          onPress={() => monitor.changeSettings({ allowMobileData: true })}
        />
      ) : (
        <Button kind="primary" label={t('common.retry')} onPress={() => void source.refetch()} />
      )}
    </EmptyState>
  );
}

interface Props<T> {
  source: UseQueryResult<unknown[]>;
  searchLabel: string;
  query: string;
  onQueryChange: (query: string) => void;
  filters?: ReactNode;
  rows: readonly T[];
  keyOf: (row: T) => string;
  renderRow: (row: T) => ReactElement;
}

/** A searchable list from the proxy: loading, filled, empty, failed, or shown from the cache. */
export function PickerList<T>({
  source,
  searchLabel,
  query,
  onQueryChange,
  filters,
  rows,
  keyOf,
  renderRow,
}: Props<T>): ReactElement {
  const words = useWords();
  const { t } = words;

  const placeholder = (): ReactElement => {
    if (source.data?.length) return <NoMatch query={query} />;
    if (source.data) return <EmptyState icon="searchX" title={t('picker.empty')} />;
    return source.isFetching ? <Skeleton /> : <LoadFailure source={source} />;
  };
  return (
    <>
      <View style={[layout.page, styles.controls]}>
        <SearchField label={searchLabel} value={query} onChange={onQueryChange} />
        {filters}
        {source.isRefetchError && (
          <Banner
            icon="cloudOff"
            message={t('picker.cached', {
              ago: words.ago(source.errorUpdatedAt - source.dataUpdatedAt),
            })}
            action={{ label: t('common.retry'), onPress: () => void source.refetch() }}
          />
        )}
      </View>
      <FlatList
        data={rows}
        keyExtractor={keyOf}
        renderItem={({ item }) => renderRow(item)}
        initialNumToRender={15}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
        ListEmptyComponent={placeholder()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingBottom: space.xs, gap: space.sm },
  rows: { flexGrow: 1, paddingHorizontal: space.lg, paddingBottom: space.lg },
  bone: { height: 18, marginVertical: space.lg, borderRadius: corner.field },
});
