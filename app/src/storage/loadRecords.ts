import type { z } from 'zod';

import type { Alarm } from '../engine/alarm';
import { DEFAULT_SETTINGS, type Settings } from '../engine/settings';
import type { BackupFile, KeyValueStore } from '../ports/Storage';
import {
  ALARM_PREFIX,
  alarmKey,
  FORMAT_KEY,
  FORMAT_VERSION,
  JOURNAL_KEY,
  setAsideKey,
  SETTINGS_KEY,
} from './keys';
import {
  alarmRecord,
  backupRecord,
  decode,
  isCoherent,
  journalRecord,
  NO_INCIDENTS,
  settingsRecord,
  type Journal,
} from './records';

export class NewerFormatError extends Error {}

interface LoadedRecords {
  alarms: Alarm[];
  settings: Settings;
  journal: Journal;
  allKeys: readonly string[];
  /** The text of each readable alarm, and of the settings. */
  texts: Map<string, string>;
  backupText: string | null;
  /** The writes that mend the store; null removes a key. */
  repairs: Map<string, string | null>;
}

const isBackedUp = (key: string): boolean => key === SETTINGS_KEY || key.startsWith(ALARM_PREFIX);

/** Reads record by record, so that a damaged one costs no other. Writes nothing. */
export async function loadRecords(
  store: KeyValueStore,
  backupFile: BackupFile,
  now: number,
): Promise<LoadedRecords> {
  const allKeys = await store.getAllKeys();
  const storedKeys = allKeys.filter(isBackedUp);
  const stored = new Map(await store.multiGet([FORMAT_KEY, JOURNAL_KEY, ...storedKeys]));
  const format = stored.get(FORMAT_KEY) ?? null;
  const storeIsNew = format === null;

  const backupText = await backupFile.read().catch((error: unknown) => {
    // It may be the only copy, and starting empty would overwrite it.
    if (storeIsNew) throw error;
    return null;
  });
  const backup = decode(backupRecord, backupText);
  if ([format, backup?.format].some((version) => Number(version) > FORMAT_VERSION)) {
    throw new NewerFormatError();
  }

  const journal = decode(journalRecord, stored.get(JOURNAL_KEY));
  const incidents = { ...(journal?.incidents ?? NO_INCIDENTS) };
  const texts = new Map<string, string>();
  const repairs = new Map<string, string | null>();
  if (format !== String(FORMAT_VERSION)) repairs.set(FORMAT_KEY, String(FORMAT_VERSION));

  function open<T>(key: string, record: z.ZodType<T>, fits = (_: T) => true): T | undefined {
    const accept = (text: string | null): T | undefined => {
      const value = decode(record, text);
      if (text === null || value === undefined || !fits(value)) return undefined;
      texts.set(key, text);
      return value;
    };
    const text = stored.get(key) ?? null;
    const value = accept(text);
    if (value) return value;

    const copyText = backup?.records[key] ? JSON.stringify(backup.records[key]) : null;
    const copy = accept(copyText);
    const unreadable = text ?? (copy ? null : copyText);
    if (unreadable !== null) repairs.set(setAsideKey(key, now), unreadable).set(key, null);
    if (copy) repairs.set(key, copyText);
    if (copy) incidents.restoredFromBackup = true;
    else if (unreadable !== null) incidents.unreadableCount += 1;
    return copy;
  }

  if (storeIsNew && backupText && !backup) {
    repairs.set(setAsideKey('backup', now), backupText);
    incidents.unreadableCount += 1;
  }
  const keys = new Set([...storedKeys, ...Object.keys((storeIsNew && backup?.records) || {})]);
  const alarms = [...keys]
    .filter((key) => key.startsWith(ALARM_PREFIX))
    .flatMap((key) => {
      const fits = (alarm: Alarm): boolean => alarmKey(alarm.id) === key && isCoherent(alarm);
      return open(key, alarmRecord, fits) ?? [];
    })
    .sort((a, b) => a.position - b.position);
  const settings = open(SETTINGS_KEY, settingsRecord) ?? DEFAULT_SETTINGS;

  return {
    alarms,
    settings,
    journal: { aliveAt: journal?.aliveAt ?? now, wakeAt: journal?.wakeAt ?? null, incidents },
    allKeys,
    texts,
    backupText,
    repairs,
  };
}
