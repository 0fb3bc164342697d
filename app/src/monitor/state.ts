import type { Alarm } from '../engine/alarm';
import type { NetworkKind } from '../engine/schedule';
import { DEFAULT_SETTINGS, type Settings } from '../engine/settings';
import type { TestRing } from '../engine/sound';
import type { Ring } from '../ports/AlarmNotifier';
import { NO_INCIDENTS, type Incidents } from '../storage/records';

export interface MonitorState {
  phase: 'loading' | 'ready' | 'newerFormat' | 'storageUnavailable';
  /** In list order. An alarm that did not change keeps its identity. */
  alarms: ReadonlyMap<string, Alarm>;
  settings: Settings;
  network: NetworkKind;
  incidents: Incidents;
  saveFailed: boolean;
  testRing: TestRing | null;
  /** Derived from the rest. */
  ring: Ring | null;
}

export const INITIAL_STATE: MonitorState = {
  phase: 'loading',
  alarms: new Map(),
  settings: DEFAULT_SETTINGS,
  network: 'wifi',
  incidents: NO_INCIDENTS,
  saveFailed: false,
  testRing: null,
  ring: null,
};
