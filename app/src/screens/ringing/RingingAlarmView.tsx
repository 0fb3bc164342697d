import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { BigPrice } from '../../components/BigPrice';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { AlarmChart } from '../../components/chart/AlarmChart';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { joinFacts } from '../../i18n/words';
import type { RingingAlarm, RingPress } from '../../ports/AlarmNotifier';
import { useMonitorState, useServices } from '../../state/services';
import { space } from '../../theme/tokens';

interface Props {
  alarm: RingingAlarm;
}

export function RingButtons({ alarm, large }: Props & { large?: boolean }): ReactElement {
  const { monitor } = useServices();
  const press = (action: RingPress['action']) => (): void =>
    monitor.press({ action, alarmId: alarm.id, firing: alarm.firing });
  return (
    <>
      <Button
        kind="primary"
        large={large}
        label={alarm.turnOffLabel}
        onPress={press('turnOff')}
        style={styles.button}
      />
      {alarm.snoozeLabel !== null && (
        <Button
          icon="alarmClock"
          label={alarm.snoozeLabel}
          onPress={press('snooze')}
          style={styles.button}
        />
      )}
    </>
  );
}

/** The only alarm ringing, given the whole screen. */
export function SoleAlarm({ alarm }: Props): ReactElement {
  const charted = useMonitorState((state) => state.alarms.get(alarm.id));
  return (
    <>
      {alarm.warning !== null && <Banner message={alarm.warning} />}
      <View>
        <Text variant="display" role="heading" align="center">
          {alarm.title}
        </Text>
        <Text color="muted" align="center">
          {alarm.subtitle}
        </Text>
      </View>
      {alarm.price !== '' && (
        <BigPrice
          variant="priceHero"
          align="center"
          color={alarm.priceIsLive ? 'text' : 'muted'}
          text={alarm.price}
        />
      )}
      <View>
        <Text variant="heading" color={alarm.direction ?? 'link'} align="center">
          {alarm.reason}
        </Text>
        <Text variant="caption" color="muted" align="center">
          {joinFacts(alarm.firedAt, alarm.retrace)}
        </Text>
      </View>
      {charted && (
        <Card>
          <AlarmChart alarm={charted} height={140} firedSideOnly />
        </Card>
      )}
    </>
  );
}

/** One of several, with its own buttons. */
export function ListedAlarm({ alarm }: Props): ReactElement {
  return (
    <Card testID="ringing-alarm">
      <View>
        <View style={layout.spread}>
          <Text variant="title" role="heading" style={layout.shrink}>
            {alarm.title}
          </Text>
          <Text variant="price" color={alarm.priceIsLive ? 'text' : 'muted'}>
            {alarm.price}
          </Text>
        </View>
        <Text variant="caption" color="muted">
          {alarm.subtitle}
        </Text>
      </View>
      <View>
        <Text variant="heading" color={alarm.direction ?? 'link'}>
          {alarm.reason}
        </Text>
        <Text variant="caption" color="muted">
          {joinFacts(alarm.firedAt, alarm.retrace)}
        </Text>
      </View>
      {alarm.warning !== null && <Banner message={alarm.warning} />}
      <View style={styles.buttons}>
        <RingButtons alarm={alarm} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
