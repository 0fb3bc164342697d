import assert from 'node:assert/strict';

import { REPLY_ALLOWANCE_MS } from '@belfry/app/src/engine/schedule';
import { BURST_MS } from '@belfry/app/src/monitor/MonitorLoop';
import { AlarmStorage } from '@belfry/app/src/storage/AlarmStorage';

import type { HeldReply } from '../virtual/ScriptedPrices';
import { VirtualPhone } from '../virtual/VirtualPhone';
import { assertAgreement, samplesIn } from './agreement';
import { Ledger } from './Ledger';
import { Reference, type ReferenceRequest } from './Reference';
import { assertBackedUp, assertSamplesMadeWay } from './storageChecks';

interface InFlight {
  request: ReferenceRequest;
  held: HeldReply;
  delayMs: number;
  /** In uptime. */
  arrivesAt: number;
}

const listed = ({ exchangeId, asked }: ReferenceRequest): string =>
  `${exchangeId}: ${[...new Set(asked.map(({ symbol }) => symbol))].join()}`;

/** Takes the real monitor and the reference through the same events, and compares after each. */
export class Lockstep {
  readonly phone: VirtualPhone;
  readonly reference = new Reference();
  readonly ledger = new Ledger();
  readonly tally = { replies: 0, rings: 0, restarts: 0 };
  /** Requests take these times in turn. */
  delaysMs = [0];
  diskIsFaulty = false;
  /** A change of the clock, made just before the monitor next looks at it. */
  clockJumpMs = 0;
  totalSetBackMs = 0;

  private inFlight: InFlight[] = [];
  /** While replies come in a burst, the screens may lag behind them. */
  private inBurst = false;

  constructor(startAt: number) {
    this.phone = new VirtualPhone(startAt);
    this.phone.prices.holdsReplies = true;
    this.ledger.record(this.reference);
  }

  /** Starts the app on whatever is in storage. */
  async start(): Promise<void> {
    const { phone, reference, ledger } = this;
    const now = phone.clock.now();
    const storage = new AlarmStorage(phone.store, phone.backup);
    const { alarms, settings, journal } = await storage.load(now);
    const found = alarms.map((alarm) => {
      const samples = samplesIn(storage.samples.seriesOf(alarm.id)!);
      const window = reference.find(alarm.id)?.window ?? [];
      const mustBeWhole = ledger.isSaved && ledger.wholeWindows.has(alarm.id);
      if (mustBeWhole && window.every(({ at }) => at <= now)) assert.deepEqual(samples, window);
      else ledger.wholeWindows.delete(alarm.id);
      return { alarm, samples };
    });
    reference.alarms = ledger.resume({ alarms: found, settings });
    reference.settings = settings;

    // Across a restart, a clock set back shows only as stored times that lie in the future.
    const setBackMs = Math.max(journal.aliveAt, ...alarms.map((a) => a.lastFetchAt ?? 0)) - now;
    for (const alarm of reference.alarms) {
      if (setBackMs > 0) alarm.setClockBack(setBackMs, now);
      alarm.passDeadline(now, settings);
    }
    await phone.start();
    ledger.expectBackup();
    await this.compare();
  }

  async crash(): Promise<void> {
    await this.phone.crash();
    this.inFlight = [];
    this.inBurst = false;
    this.tally.restarts += 1;
  }

  /** `event` tells the same thing to the monitor and to the reference. */
  async turn(event: (now: number) => void): Promise<void> {
    const { clock } = this.phone;
    const setBackMs = Math.max(0, -this.clockJumpMs);
    clock.jump(this.clockJumpMs);
    this.clockJumpMs = 0;
    this.totalSetBackMs += setBackMs;
    if (setBackMs > 0) {
      for (const alarm of this.reference.alarms) alarm.setClockBack(setBackMs, clock.now());
    }
    this.inBurst = false;
    event(clock.now());
    await this.compare();
    assertSamplesMadeWay(this.phone);
  }

  /** A turn whose changes must reach the backup file too. */
  async userTurn(event: (now: number) => void): Promise<void> {
    const { reference } = this;
    const summary = (): string =>
      JSON.stringify([reference.settings, reference.alarms.map(({ id, facts }) => [id, facts])]);
    await this.turn((now) => {
      const before = summary();
      event(now);
      if (summary() !== before) this.ledger.expectBackup();
    });
    if (this.ledger.isBackedUp) assertBackedUp(this.phone);
  }

  /** Runs the wakes and replies of the next `ms`, or fewer if `stops` says so after one of them. */
  async wait(ms: number, stops = (): boolean => false): Promise<void> {
    const { clock } = this.phone;
    const until = clock.uptime() + ms;
    do {
      const [reply] = this.inFlight;
      const replyInMs = (reply?.arrivesAt ?? Infinity) - clock.uptime();
      const nextInMs = Math.min(replyInMs, clock.wakesInMs);
      const leftMs = until - clock.uptime();
      clock.moveTo(clock.now() + Math.min(nextInMs, leftMs));
      if (nextInMs > leftMs) return;
      await this.turn((now) => (nextInMs === replyInMs ? this.deliver(now) : this.wake(now)));
    } while (!stops());
  }

  async compare(): Promise<void> {
    const { phone, reference, ledger } = this;
    ledger.record(reference);
    if (this.diskIsFaulty) ledger.noteFaultyDisk();
    await phone.idle();
    if (!phone.disk.isStalled && !phone.state.saveFailed) ledger.noteSaved();

    const workInMs = Math.max(
      this.inBurst ? BURST_MS : 0,
      reference.nextWorkAt - phone.clock.now(),
    );
    assert(phone.clock.wakesInMs <= workInMs, 'The monitor would sleep through work that is due');
    if (!this.inBurst || phone.clock.wakesInMs > BURST_MS) assertAgreement(phone, reference);
    else assert(reference.ringing.length === 0 || phone.outputs.state.ring, 'A ring was put off');
  }

  private wake(now: number): void {
    const { clock, prices } = this.phone;
    clock.stepToward(now);
    const made = prices.held.splice(0);
    const expected = this.reference.tick(now);
    assert.equal(
      made.map(({ exchangeId, symbols }) => `${exchangeId}: ${symbols.join()}`).join('; '),
      expected.map(listed).join('; '),
    );
    expected.forEach((request, index) => {
      const delayMs = this.delaysMs[request.number % this.delaysMs.length]!;
      this.inFlight.push({
        request,
        held: made[index]!,
        delayMs,
        arrivesAt: clock.uptime() + delayMs,
      });
    });
    this.inFlight.sort((a, b) => a.arrivesAt - b.arrivesAt);
  }

  private deliver(now: number): void {
    const { reference, tally } = this;
    const { request, held, delayMs } = this.inFlight.shift()!;
    const firings = (): number =>
      reference.alarms.reduce((sum, { facts }) => sum + facts.firings, 0);
    const before = firings();
    held.deliver();
    const priced = reference.answer(request, delayMs > REPLY_ALLOWANCE_MS ? null : held.reply, now);
    tally.replies += 1;
    tally.rings += firings() - before;
    this.inBurst = this.inFlight.length > 0;
    for (const id of priced) this.ledger.wholeWindows.add(id);
  }
}
