import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { ObstacleBanners } from '../../components/ObstacleBanners';
import { TEST_RING_ID } from '../../engine/sound';
import type { Ring } from '../../ports/AlarmNotifier';
import { useServices, useWords } from '../../state/services';
import { REACTION_MS, useHoldTaps } from '../../state/tapGuard';
import { useBackButton } from '../../state/useBackButton';
import { SchemeContext } from '../../theme/ThemeContext';
import { PALETTES, space } from '../../theme/tokens';
import { ListedAlarm, RingButtons, SoleAlarm } from './RingingAlarmView';
import { SwingingBell } from './SwingingBell';

// In a shorter window, the price and the reason need the height.
const ROOM_FOR_BELL = 700;
const ROOM_TO_STACK_BUTTONS = 500;

/** Back must neither dismiss an alarm nor reach the screen underneath. */
const stay = (): void => undefined;

export function RingingScreen({ ring }: { ring: Ring }): ReactElement {
  const { t } = useWords();
  const { monitor } = useServices();
  const { height, fontScale } = useWindowDimensions();
  useBackButton(stay);
  useHoldTaps(ring.alarms.map(({ id, firing }) => `${id} ${firing}`).join(), REACTION_MS);
  useEffect(() => Keyboard.dismiss(), []);

  const sole = ring.alarms.length === 1 ? ring.alarms[0] : undefined;
  const turnOffAll = (): void =>
    monitor.press(
      ...ring.alarms.map(({ id, firing }) => ({ action: 'turnOff' as const, alarmId: id, firing })),
    );
  return (
    <SchemeContext value="dark">
      <StatusBar style="light" />
      <SafeAreaView
        role="alertdialog"
        aria-modal
        aria-label={t('state.ringing')}
        style={[StyleSheet.absoluteFill, styles.screen]}
      >
        <ScrollView tabIndex={0} contentContainerStyle={[layout.page, styles.content]}>
          {sole?.id === TEST_RING_ID && <ObstacleBanners />}
          {height >= ROOM_FOR_BELL * fontScale && <SwingingBell size={sole ? 48 : 32} />}
          {sole ? (
            <SoleAlarm alarm={sole} />
          ) : (
            ring.alarms.map((alarm) => <ListedAlarm key={alarm.id} alarm={alarm} />)
          )}
        </ScrollView>
        <View style={[layout.page, height < ROOM_TO_STACK_BUTTONS && styles.sideBySide]}>
          {sole ? (
            <RingButtons large alarm={sole} />
          ) : (
            <Button
              kind="primary"
              large
              label={ring.turnOffAllLabel}
              onPress={turnOffAll}
              style={styles.wide}
            />
          )}
        </View>
      </SafeAreaView>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: PALETTES.dark.background },
  content: { flexGrow: 1, justifyContent: 'center', paddingBottom: space.xs },
  sideBySide: { flexDirection: 'row' },
  wide: { flexGrow: 1 },
});
