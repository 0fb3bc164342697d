import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { isArmed } from '../engine/alarm';
import { pauseOf } from '../engine/schedule';
import { describeTrouble } from '../i18n/ringWording';
import { describeNext } from '../i18n/statusWording';
import { useServices, useWords } from '../state/services';
import { useLive } from '../state/useLive';
import { space } from '../theme/tokens';
import { layout } from './layout';
import { StatePill } from './StatePill';
import { Text } from './Text';

/** A little over a caption's digit. */
const DIGIT_WIDTH = 7.6;

/** An alarm's state, and what happens next to it or stands in the way. */
export function AlarmOutlook({ alarmId }: { alarmId: string }): ReactElement | null {
  const words = useWords();
  const { monitor } = useServices();
  const { fontScale } = useWindowDimensions();
  const { state, next, trouble } = useLive((now, { alarms, network, settings }) => {
    const alarm = alarms.get(alarmId);
    if (!alarm) return {};
    const pause = pauseOf(network, settings);
    const blocked = isArmed(alarm) && (pause !== null || alarm.state === 'error');
    return {
      next: blocked ? null : describeNext(words, alarm, monitor.seriesOf(alarmId), now),
      trouble: alarm.state === 'off' ? null : describeTrouble(words, alarm, pause),
      state: alarm.state,
    };
  });
  if (!state) return null;
  // The words drop below the pill rather than break a price in two.
  const digits = next?.match(/[\d.,]{8,}/)?.[0].length ?? 8;
  return (
    <View style={[layout.row, styles.outlook]}>
      <StatePill state={state} />
      <View style={[layout.fill, { minWidth: digits * DIGIT_WIDTH * fontScale }]}>
        {!!next && (
          <Text variant="caption" color="muted">
            {next}
          </Text>
        )}
        {!!trouble && (
          <Text variant="caption" color={state === 'error' ? 'down' : 'warning'}>
            {trouble}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outlook: { flex: 1, flexWrap: 'wrap', rowGap: 2, paddingVertical: space.xs },
});
