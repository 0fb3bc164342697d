import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { ObstacleBanners } from '../../components/ObstacleBanners';
import { SaveFailedBanner } from '../../components/SaveFailedBanner';
import { isUnnoticed } from '../../engine/sound';
import { describeToneFailure } from '../../i18n/soundWording';
import {
  useMonitorState,
  usePause,
  useServices,
  useSettings,
  useWords,
} from '../../state/services';

function NetworkBanner(): ReactElement | null {
  const { t } = useWords();
  const { monitor } = useServices();
  const { hideOfflineNotice } = useSettings();
  const pause = usePause();
  if (pause === 'mobile') {
    const allow = (): void => monitor.changeSettings({ allowMobileData: true });
    return (
      <Banner
        icon="signal"
        message={t('banner.mobile')}
        action={{ label: t('banner.allow'), onPress: allow }}
      />
    );
  }
  return pause && !hideOfflineNotice ? (
    <Banner icon="wifiOff" message={t('banner.offline')} />
  ) : null;
}

function ReadinessBanners(): ReactElement {
  const { t } = useWords();
  const { readiness } = useServices().ports;
  const navigation = useNavigation();
  // An alarm whose own sound is off is marked on its card instead.
  const silenced = useMonitorState(
    ({ alarms, settings }) =>
      [...alarms.values()].filter(
        (alarm) =>
          alarm.state !== 'off' && alarm.soundOverride === null && isUnnoticed(alarm, settings),
      ).length,
  );
  return (
    <>
      <ObstacleBanners />
      {silenced > 0 && (
        <Banner
          icon="volumeX"
          message={t('banner.silenced', { count: silenced })}
          action={{
            label: t('banner.fix'),
            onPress: () => navigation.dispatch(DrawerActions.jumpTo('settings')),
          }}
        />
      )}
      {!readiness.watchesInBackground && (
        <Banner icon="info" color="muted" message={t('banner.foregroundOnly')} />
      )}
    </>
  );
}

function IncidentBanners(): ReactElement {
  const words = useWords();
  const { t } = words;
  const { monitor, ports } = useServices();
  const settings = useSettings();
  const {
    unwatched,
    unreadableCount: count,
    restoredFromBackup,
    failedToneUri,
  } = useMonitorState((state) => state.incidents);
  const when = (at: number): string => words.recentTime(at, ports.clock.now());
  const messages = [
    [
      'unwatched',
      unwatched &&
        t(unwatched.inParts ? 'banner.interrupted' : 'banner.unwatched', {
          from: when(unwatched.from),
          to: when(unwatched.to),
        }),
    ],
    ['unreadableCount', count > 0 && t('banner.unreadable', { count })],
    ['restoredFromBackup', restoredFromBackup && t('banner.restored')],
    [
      'failedToneUri',
      failedToneUri !== null && describeToneFailure(words, failedToneUri, settings),
    ],
  ] as const;
  return (
    <>
      {messages.map(
        ([incident, message]) =>
          message && (
            <Banner
              key={incident}
              message={message}
              onDismiss={() => monitor.dismissIncident(incident)}
            />
          ),
      )}
    </>
  );
}

/** Whatever could keep, or has kept, an alarm from ringing. */
export function ListBanners({ hasAlarms }: { hasAlarms: boolean }): ReactElement {
  return (
    <>
      <SaveFailedBanner />
      <NetworkBanner />
      <IncidentBanners />
      {hasAlarms && <ReadinessBanners />}
    </>
  );
}
