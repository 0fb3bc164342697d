import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { BelfryMark } from '../../components/BelfryMark';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { NoMatch, SearchField } from '../../components/SearchField';
import { Touchable } from '../../components/Touchable';
import { pauseOf } from '../../engine/schedule';
import { watchStatus } from '../../engine/status';
import { describeStatus } from '../../i18n/statusWording';
import { joinFacts } from '../../i18n/words';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { useMonitorState, useServices, useWords } from '../../state/services';
import { useAlarmActions } from '../../state/useAlarmActions';
import { useAppIsVisible } from '../../state/useAppIsVisible';
import { useLive } from '../../state/useLive';
import { useColors } from '../../theme/ThemeContext';
import { corner, depth, space } from '../../theme/tokens';
import { AlarmRow } from './AlarmRow';
import { ListBanners } from './ListBanners';
import { MobileDataQuestion } from './MobileDataQuestion';
import { useAlarmSearch } from './useAlarmSearch';

const CREATE_SIZE = 56;

function WatchSummary(): string {
  const words = useWords();
  return useLive((now, { alarms, network, settings }) => {
    const all = [...alarms.values()];
    const updatedAt = Math.max(...all.map((alarm) => alarm.lastFetchAt ?? -Infinity));
    return joinFacts(
      describeStatus(words, watchStatus(all, pauseOf(network, settings))),
      updatedAt > -Infinity && words.t('status.updated', { ago: words.ago(now - updatedAt) }),
    );
  });
}

export function AlarmListScreen(): ReactElement {
  const { t } = useWords();
  const colors = useColors();
  const { monitor } = useServices();
  const actions = useAlarmActions();
  const navigation = useStackNavigation();
  const [query, setQuery] = useState('');
  const ids = useAlarmSearch(query);
  const hasAlarms = useMonitorState((state) => state.alarms.size > 0);

  const focused = useIsFocused();
  const onScreen = useAppIsVisible() && focused;
  useEffect(() => {
    if (!onScreen) return;
    monitor.setListVisible(true);
    return () => monitor.setListVisible(false);
  }, [monitor, onScreen]);

  // Vertical only, which leaves sideways swipes to the rows and the drawer.
  const dragGesture = useMemo(() => Gesture.Pan().activeOffsetY([-space.sm, space.sm]), []);
  const draggable = query === '';
  const renderItem = useCallback(
    ({ item }: { item: string }) => <AlarmRow id={item} draggable={draggable} />,
    [draggable],
  );

  const create = (): void => {
    if (!actions.ensureRoom()) return;
    setQuery('');
    navigation.navigate('Editor', {});
  };
  const empty = (
    <EmptyState title={t('list.emptyTitle')} body={t('list.emptyBody')}>
      <Button kind="primary" icon="plus" label={t('list.create')} onPress={create} />
    </EmptyState>
  );
  return (
    <Screen
      title={t('nav.alarms')}
      subtitle={hasAlarms && <WatchSummary />}
      trailing={
        <View style={styles.mark}>
          <BelfryMark size={32} />
        </View>
      }
    >
      <View style={layout.fill}>
        <ReorderableList
          data={ids}
          keyExtractor={String}
          renderItem={renderItem}
          onReorder={({ from, to }) => monitor.move(ids[from] ?? '', to)}
          panGesture={dragGesture}
          initialNumToRender={6}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <View style={styles.header}>
              <ListBanners hasAlarms={hasAlarms} />
              {hasAlarms && (
                <SearchField label={t('list.search')} value={query} onChange={setQuery} />
              )}
            </View>
          }
          ListEmptyComponent={hasAlarms ? <NoMatch query={query} /> : empty}
        />
        {hasAlarms && (
          <Touchable
            aria-label={t('list.create')}
            onPress={create}
            style={[layout.centered, styles.create, { backgroundColor: colors.button }]}
          >
            <Icon name="plus" color="onButton" size={28} />
          </Touchable>
        )}
      </View>
      {hasAlarms && focused && <MobileDataQuestion />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  mark: { paddingRight: space.md },
  header: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
  content: { flexGrow: 1, paddingBottom: CREATE_SIZE + space.xl },
  create: {
    ...depth.floating,
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: CREATE_SIZE,
    height: CREATE_SIZE,
    borderRadius: corner.card,
  },
});
