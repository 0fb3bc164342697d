import { newAlarm, type AlarmDraft } from '@belfry/app/src/engine/alarm';
import { DEFAULT_SETTINGS, type Settings } from '@belfry/app/src/engine/settings';
import { alarmKey, SETTINGS_KEY } from '@belfry/app/src/storage/keys';
import { alarmRecord, encode, settingsRecord } from '@belfry/app/src/storage/records';
import type { Page } from '@playwright/test';

import { draftOf } from '../virtual/drafts';

/** Puts alarms into the page's storage as the app would have, before the app is opened. */
export async function storeAlarms(
  page: Page,
  alarms: Partial<AlarmDraft>[],
  settings: Partial<Settings> = {},
): Promise<void> {
  const entries = alarms.map((fields, position): [string, string] => {
    const alarm = newAlarm(draftOf(fields), `alarm-${position}`, position, Date.now());
    return [alarmKey(alarm.id), encode(alarmRecord, alarm)];
  });
  const allSettings = { ...DEFAULT_SETTINGS, askedAboutMobileData: true, ...settings };
  entries.push([SETTINGS_KEY, encode(settingsRecord, allSettings)]);
  // Any page of the same origin shares its storage.
  await page.goto('/health');
  await page.evaluate((given) => given.forEach((entry) => localStorage.setItem(...entry)), entries);
}
