import { EventEmitter } from 'node:events';

import { vi } from 'vitest';

import type { NativeRing } from '../../modules/alarm-service';
import type { RingPress } from '../../src/ports/AlarmNotifier';

/** Keeps what the Kotlin side would be told. That side has its own tests. */
export class FakeAlarmService extends EventEmitter {
  watching: string | null = null;
  ring: NativeRing | null | undefined;
  sleptMs = 0;
  private timer: NodeJS.Timeout | undefined;

  constructor(public presses: RingPress[] = []) {
    super();
  }

  uptime = () => performance.now() + this.sleptMs;
  resume = vi.fn(async () => {});
  setWords = vi.fn(async () => {});
  postNotice = vi.fn(async () => {});
  dismissNotice = vi.fn(async () => {});
  canPlay = vi.fn(async () => true);
  setWatching = vi.fn(async (text) => (this.watching = text));
  setRing = vi.fn(async (json) => (this.ring = JSON.parse(json)));
  listPresses = async () => this.presses;
  cancelWake = async () => clearTimeout(this.timer);

  async wakeIn(delayMs: number, request: number) {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.emit('onWake', { request }), delayMs);
  }

  async dropPress(alarmId: string, firing: number) {
    this.presses = this.presses.filter(
      (each) => each.alarmId !== alarmId || each.firing !== firing,
    );
  }

  press(press: RingPress) {
    this.presses.push(press);
    this.emit('onPress', press);
  }
}
