import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Banner } from '../components/Banner';
import { RowGroup } from '../components/Card';
import { ChoiceRow } from '../components/ChoiceRow';
import { DurationRow } from '../components/DurationRow';
import { layout } from '../components/layout';
import { RingtoneRow } from '../components/ringtone/RingtoneRow';
import { SwitchRow } from '../components/Row';
import { SaveFailedBanner } from '../components/SaveFailedBanner';
import { Screen } from '../components/Screen';
import { TestRingRow } from '../components/TestRingRow';
import { DRAFT_DEFAULTS, type SoundChoice } from '../engine/alarm';
import { THEME_CHOICES, type Settings } from '../engine/settings';
import { isUnnoticed } from '../engine/sound';
import { LANGUAGES } from '../i18n/languages';
import { useMonitorState, useServices, useSettings, useWords } from '../state/services';

function useOwnChoiceHint(field: keyof SoundChoice): string | null {
  const { t } = useWords();
  const count = useMonitorState(
    ({ alarms }) => [...alarms.values()].filter((alarm) => alarm[field] !== null).length,
  );
  return count > 0 ? t('settings.ownChoice', { count }) : null;
}

export function SettingsScreen(): ReactElement {
  const { t } = useWords();
  const { monitor } = useServices();
  const settings = useSettings();
  const bind = <Key extends keyof Settings>(key: Key) => ({
    value: settings[key],
    onChange: (value: Settings[Key]): void => monitor.changeSettings({ [key]: value }),
  });

  const never = [{ value: null, label: t('common.never') }];
  const themes = THEME_CHOICES.map((value) => ({ value, label: t(`theme.${value}`) }));
  const languages = [
    { value: 'system', label: t('common.system') },
    ...Object.entries(LANGUAGES).map(([value, { name }]) => ({ value, label: name })),
  ];
  return (
    <Screen title={t('nav.settings')}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.page}>
        <SaveFailedBanner />
        <RowGroup title={t('settings.soundSection')}>
          <SwitchRow
            {...bind('soundOn')}
            label={t('settings.sound')}
            hint={useOwnChoiceHint('soundOverride')}
          />
          <RingtoneRow {...bind('ringtoneUri')} hint={useOwnChoiceHint('ringtoneUri')} />
          <SwitchRow
            {...bind('vibrateOn')}
            label={t('settings.vibration')}
            hint={useOwnChoiceHint('vibrateOverride')}
          />
          <TestRingRow draft={null} />
        </RowGroup>
        {isUnnoticed(DRAFT_DEFAULTS, settings) && <Banner message={t('settings.unnoticed')} />}
        <RowGroup title={t('settings.snoozeSection')}>
          <DurationRow {...bind('snoozeMin')} label={t('settings.snoozeLength')} scale="minutes" />
          <DurationRow
            {...bind('autoSnoozeMin')}
            label={t('settings.autoSnooze')}
            scale="minutes"
            specials={never}
          />
          <SwitchRow
            {...bind('rearmChangeAlarms')}
            label={t('settings.rearm')}
            hint={t('settings.rearmHint')}
          />
        </RowGroup>
        <RowGroup title={t('settings.dataSection')}>
          <DurationRow
            {...bind('defaultIntervalSec')}
            label={t('settings.interval')}
            scale="interval"
          />
          <SwitchRow {...bind('allowMobileData')} label={t('settings.allowMobileData')} />
          <SwitchRow {...bind('hideOfflineNotice')} label={t('settings.hideOfflineNotice')} />
        </RowGroup>
        <RowGroup title={t('settings.appearanceSection')}>
          <ChoiceRow {...bind('locale')} label={t('settings.language')} options={languages} />
          <ChoiceRow {...bind('theme')} label={t('settings.theme')} options={themes} />
        </RowGroup>
      </ScrollView>
    </Screen>
  );
}
