import { newAlarm, type Alarm, type AlarmDraft, type Sample } from '@belfry/app/src/engine/alarm';
import { DEFAULT_SETTINGS, type Settings } from '@belfry/app/src/engine/settings';
import { SETTINGS_KEY } from '@belfry/app/src/storage/keys';
import { encode, settingsRecord } from '@belfry/app/src/storage/records';
import type { Page } from '@playwright/test';

import { draftOf } from '../virtual/drafts';
import { VirtualPhone } from '../virtual/VirtualPhone';

export interface StoredAlarm extends Partial<AlarmDraft> {
  /** A window that is already full. */
  samples?: Sample[];
}

/** Puts alarms into the page's storage as the app would have, before the app is opened. */
export async function storeAlarms(
  page: Page,
  given: StoredAlarm[],
  settings: Partial<Settings> = {},
): Promise<void> {
  const alarms = given.map(({ samples, ...fields }, position): Alarm => ({
    ...newAlarm(draftOf(fields), `alarm-${position}`, position, Date.now()),
    ...(samples?.[0] && { windowStart: samples[0].at, windowReady: true }),
  }));
  const phone = new VirtualPhone(Date.now());
  await phone.seed(alarms, ({ position }) => given[position]?.samples ?? []);
  const allSettings = { ...DEFAULT_SETTINGS, askedAboutMobileData: true, ...settings };
  const entries = phone.store.entries.set(SETTINGS_KEY, encode(settingsRecord, allSettings));
  // Any page of the same origin shares its storage.
  await page.goto('/health');
  await page.evaluate(
    (all) => all.forEach((entry) => localStorage.setItem(...entry)),
    [...entries],
  );
}
