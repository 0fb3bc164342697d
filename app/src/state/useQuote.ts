import { isStale } from '../engine/schedule';
import { useWords } from './services';
import { useLive } from './useLive';

interface Quote {
  price: number | null;
  previous: number | null;
  /** Worded, and null while the price is fresh. */
  age: string | null;
}

export function useQuote(alarmId: string): Quote {
  const words = useWords();
  return useLive((now, { alarms }) => {
    const alarm = alarms.get(alarmId);
    return {
      price: alarm?.lastPrice ?? null,
      previous: alarm?.previousPrice ?? null,
      age: alarm && isStale(alarm, now) ? words.ago(now - (alarm.lastFetchAt ?? now)) : null,
    };
  });
}
