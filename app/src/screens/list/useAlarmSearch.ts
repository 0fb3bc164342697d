import { useMemo } from 'react';

import type { Alarm } from '../../engine/alarm';
import { createSearch } from '../../engine/search';
import { searchableMarket } from '../../i18n/marketWording';
import type { Words } from '../../i18n/words';
import type { MonitorState } from '../../monitor/state';
import { useMonitorState, useWords } from '../../state/services';

function createAlarmSearch(words: Words): (state: MonitorState, query: string) => string[] {
  let indexed: Alarm[] = [];
  let search = (_: string): readonly Alarm[] => [];
  return (state, query) => {
    const alarms = [...state.alarms.values()];
    // Prices change on every tick, and the index holds none.
    const isIndexed = (alarm: Alarm, at: number): boolean =>
      alarm.id === indexed[at]?.id && alarm.updatedAt === indexed[at].updatedAt;
    if (alarms.length !== indexed.length || !alarms.every(isIndexed)) {
      indexed = alarms;
      search = createSearch(alarms, (alarm) => {
        const { names, text = '' } = searchableMarket(words, alarm);
        return { names: [...names, alarm.exchangeName], text: `${text} ${alarm.note}` };
      });
    }
    return search(query).map((alarm) => alarm.id);
  };
}

/** The ids of the alarms that match; of all alarms, in list order, for an empty query. */
export function useAlarmSearch(query: string): string[] {
  const words = useWords();
  const search = useMemo(() => createAlarmSearch(words), [words]);
  return useMonitorState((state) => search(state, query));
}
