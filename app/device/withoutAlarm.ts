import type { Ring } from '../src/ports/AlarmNotifier';

/** What is left of the ring once the alarm has stopped. */
export function withoutAlarm(ring: Ring | null, alarmId: string): Ring | null {
  const alarms = ring?.alarms.filter((alarm) => alarm.id !== alarmId) ?? [];
  return ring && alarms.length > 0 ? { ...ring, alarms } : null;
}
