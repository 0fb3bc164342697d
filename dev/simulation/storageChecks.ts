import assert from 'node:assert/strict';

import {
  ALARM_PREFIX,
  parseChunkKey,
  SAMPLES_PREFIX,
  SETTINGS_KEY,
} from '@belfry/app/src/storage/keys';
import { backupRecord, decode, parseJson } from '@belfry/app/src/storage/records';

import type { VirtualPhone } from '../virtual/VirtualPhone';

export function assertBackedUp({ store, backup }: VirtualPhone): void {
  const keys = [ALARM_PREFIX, SETTINGS_KEY].flatMap((prefix) => store.keysFrom(prefix));
  const records = Object.fromEntries(keys.map((key) => [key, parseJson(store.entries.get(key))]));
  assert.deepEqual(decode(backupRecord, backup.text)?.records, records, 'The backup lacks an edit');
}

export function assertSamplesMadeWay({ store, disk, state }: VirtualPhone): void {
  if (store.capacity === Infinity || disk.isStalled || !state.saveFailed) return;
  assert.deepEqual(store.keysFrom(SAMPLES_PREFIX), [], 'Samples keep an alarm from being saved');
}

/** Only an alarm's first chunk may begin at or before its oldest sample. */
export function assertNoSpareChunks({ store, monitor }: VirtualPhone): void {
  const begun = new Set<string>();
  for (const key of store.keysFrom(SAMPLES_PREFIX)) {
    const { alarmId, from } = parseChunkKey(key);
    const { first } = monitor.seriesOf(alarmId);
    assert(first, `${key} belongs to no window`);
    if (from > first.at) continue;
    assert(!begun.has(alarmId), `Alarm ${alarmId} has kept an expired chunk`);
    begun.add(alarmId);
  }
}
