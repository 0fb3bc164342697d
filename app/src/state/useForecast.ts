import type { AlarmDraft } from '../engine/alarm';
import { forecastSave, type Forecast } from '../engine/forecast';
import { isValid } from '../engine/validation';
import { useServices } from './services';
import { useLive } from './useLive';

/** Null for a draft that cannot be saved. `alarmId` is undefined for a new alarm. */
export function useForecast(
  alarmId: string | undefined,
  draft: AlarmDraft,
  price: number | null,
): Forecast | null {
  const { monitor } = useServices();
  return useLive((now, { alarms }) => {
    if (!isValid(draft)) return null;
    const alarm = alarms.get(alarmId ?? '');
    const edited = alarm && { alarm, series: monitor.seriesOf(alarm.id) };
    return forecastSave(draft, price, now, edited);
  });
}
