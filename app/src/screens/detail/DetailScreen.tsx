import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Button, IconButton } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { layout } from '../../components/layout';
import { InfoRow, PressRow } from '../../components/Row';
import { SaveFailedBanner } from '../../components/SaveFailedBanner';
import { Screen } from '../../components/Screen';
import { TestRingRow } from '../../components/TestRingRow';
import { describeThreshold, marketDetail, marketTitle } from '../../i18n/marketWording';
import { describeOutput } from '../../i18n/soundWording';
import { describeAutoSnooze } from '../../i18n/statusWording';
import { joinFacts } from '../../i18n/words';
import type { StackRoutes } from '../../navigation/routes';
import { useMonitorState, useServices, useSettings, useWords } from '../../state/services';
import { useAlarmActions } from '../../state/useAlarmActions';
import { MeasureCard } from './MeasureCard';
import { RingHistory } from './RingHistory';

export function DetailScreen({
  route,
  navigation,
}: NativeStackScreenProps<StackRoutes, 'Detail'>): ReactElement | null {
  const { alarmId: id } = route.params;
  const words = useWords();
  const { t } = words;
  const { monitor } = useServices();
  const settings = useSettings();
  const actions = useAlarmActions();
  const { alarm, isFirst, isLast } = useMonitorState(({ alarms }) => {
    const ids = [...alarms.keys()];
    return { alarm: alarms.get(id), isFirst: ids[0] === id, isLast: ids.at(-1) === id };
  });
  if (!alarm) return null;

  const within = t('list.within', { duration: words.duration(alarm.timeFrameSec ?? 0) });
  const subtitle = joinFacts(
    alarm.exchangeName,
    marketDetail(words, alarm),
    alarm.type === 'change' && `${describeThreshold(words, alarm)} ${within}`,
    t('detail.every', { duration: words.duration(alarm.updateIntervalSec) }),
  );
  const remove = (): void => {
    navigation.goBack();
    actions.remove(id);
  };
  return (
    <Screen
      title={marketTitle(words, alarm)}
      subtitle={subtitle}
      onBack={() => navigation.goBack()}
      trailing={
        <IconButton
          icon="pencil"
          color="link"
          label={t('editor.editing')}
          onPress={() => navigation.navigate('Editor', { alarmId: id })}
        />
      }
    >
      <ScrollView contentContainerStyle={layout.page}>
        <SaveFailedBanner />
        <MeasureCard alarm={alarm} />
        {alarm.state === 'snoozed' && (
          <Button
            kind="primary"
            icon="alarmClock"
            label={t('detail.endSnooze')}
            onPress={() => monitor.send(id, { type: 'endSnooze' })}
          />
        )}
        <RowGroup>
          {alarm.note !== '' && <InfoRow label={t('editor.note')} value={alarm.note} />}
          <InfoRow label={t('detail.whenItRings')} value={describeOutput(words, alarm, settings)} />
          <InfoRow
            label={t('settings.snoozeOnRetrace')}
            value={
              alarm.snoozeOnRetrace ? `${words.number(alarm.retracePercent)}%` : t('common.off')
            }
          />
          <InfoRow
            label={t('settings.autoSnooze')}
            value={describeAutoSnooze(words, alarm.autoSnoozeMin, settings)}
          />
          <TestRingRow draft={alarm} />
        </RowGroup>
        <RingHistory alarm={alarm} />
        <RowGroup title={t('detail.order')}>
          {!isFirst && (
            <PressRow
              label={t('list.moveUp')}
              icon="arrowUp"
              onPress={() => actions.moveBy(id, -1)}
            />
          )}
          {!isLast && (
            <PressRow
              label={t('list.moveDown')}
              icon="arrowDown"
              onPress={() => actions.moveBy(id, 1)}
            />
          )}
          <PressRow label={t('editor.delete')} color="down" icon="trash" onPress={remove} />
        </RowGroup>
      </ScrollView>
    </Screen>
  );
}
