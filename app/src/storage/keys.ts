export const FORMAT_VERSION = 1;

export const FORMAT_KEY = 'belfry/format';
export const SETTINGS_KEY = 'belfry/settings';
export const JOURNAL_KEY = 'belfry/journal';

export const ALARM_PREFIX = 'belfry/alarm/';
export const SAMPLES_PREFIX = 'belfry/samples/';
export const CACHE_PREFIX = 'belfry/cache';

export const alarmKey = (id: string): string => ALARM_PREFIX + id;

export const setAsideKey = (key: string, now: number): string => `belfry/unreadable/${now}/${key}`;

export const chunkKey = (alarmId: string, from: number): string =>
  `${SAMPLES_PREFIX}${alarmId}/${from}`;

export function parseChunkKey(key: string): { alarmId: string; from: number } {
  const slash = key.lastIndexOf('/');
  return { alarmId: key.slice(SAMPLES_PREFIX.length, slash), from: Number(key.slice(slash + 1)) };
}
