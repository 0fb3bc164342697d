import type { ReactElement } from 'react';
import { View } from 'react-native';

import { isArmed } from '../engine/alarm';
import { pauseOf } from '../engine/schedule';
import { describeTrouble } from '../i18n/ringWording';
import { describeNext } from '../i18n/statusWording';
import { useServices, useWords } from '../state/services';
import { useLive } from '../state/useLive';
import { layout } from './layout';
import { Text } from './Text';

/** What happens next to an alarm, or what stands in the way. */
export function AlarmOutlook({ alarmId }: { alarmId: string }): ReactElement {
  const words = useWords();
  const { monitor } = useServices();
  const { next, trouble, grave } = useLive((now, { alarms, network, settings }) => {
    const alarm = alarms.get(alarmId);
    if (!alarm) return {};
    const pause = pauseOf(network, settings);
    const blocked = isArmed(alarm) && (pause !== null || alarm.state === 'error');
    return {
      next: blocked ? null : describeNext(words, alarm, monitor.seriesOf(alarmId), now),
      trouble: alarm.state === 'off' ? null : describeTrouble(words, alarm, pause),
      grave: alarm.state === 'error',
    };
  });
  return (
    <View style={layout.fill}>
      {!!next && (
        <Text variant="caption" color="muted">
          {next}
        </Text>
      )}
      {!!trouble && (
        <Text variant="caption" color={grave ? 'down' : 'warning'}>
          {trouble}
        </Text>
      )}
    </View>
  );
}
