import assert from 'node:assert/strict';

import type { DeletedAlarm } from '@belfry/app/src/monitor/Monitor';

import { draftOf } from '../virtual/drafts';
import type { WriteKind } from '../virtual/MemoryStorage';
import { Lockstep } from './Lockstep';
import { ReferenceAlarm } from './ReferenceAlarm';
import { MARKETS, type Action, type Damage, type DiskFault, type Restart } from './script';
import { assertNoSpareChunks } from './storageChecks';

/** A ringing alarm is checked every 10 s, so a wait of hours is cut short. */
const EVENTS_PER_WAIT = 80;

type AlarmAction = Extract<Action, { type: 'edit' | 'button' | 'delete' | 'move' }>;

/** Plays the user, the market and the phone's faults. Throws at the first broken promise. */
export class Simulation extends Lockstep {
  private createdCount = 0;
  private deleted: { undo: DeletedAlarm; alarm: ReferenceAlarm; setBackMs: number } | null = null;
  private awaitedKill: Restart | null = null;

  static async run(script: readonly Action[]): Promise<Simulation> {
    const simulation = new Simulation(Date.UTC(2027, 0, 1));
    for (const market of MARKETS) simulation.phone.prices.setPrice(1, market);
    await simulation.start();
    for (const action of script) await simulation.act(action);
    await simulation.finish();
    return simulation;
  }

  async act(action: Action): Promise<void> {
    await this.carryOut(action);
    if (this.awaitedKill && this.phone.disk.isStalled) await this.restart(this.awaitedKill);
  }

  private carryOut(action: Action): Promise<void> | void {
    const { phone, reference } = this;
    switch (action.type) {
      case 'wait': {
        let events = 0;
        const killIsDue = (): boolean => this.awaitedKill !== null && phone.disk.isStalled;
        return this.wait(action.ms, () => ++events === EVENTS_PER_WAIT || killIsDue());
      }
      case 'price':
        return phone.prices.setPrice(action.price, action.market);
      case 'failing':
        return phone.prices.setFailing(action.on, action.market.exchangeId);
      case 'unlisted':
        return phone.prices.setUnlisted(action.on, action.market);
      case 'delays':
        this.delaysMs = action.delaysMs;
        return;
      case 'clock':
        this.clockJumpMs = action.jumpMs;
        return;
      case 'network':
        if (action.network === reference.network) return;
        return this.turn(() => {
          phone.setNetwork(action.network);
          reference.change({ network: action.network });
        });
      case 'settings':
        return this.userTurn(() => {
          phone.monitor.changeSettings(action.changes);
          const { askedAboutMobileData } = phone.state.settings;
          const settings = { ...reference.settings, ...action.changes, askedAboutMobileData };
          reference.change({ settings });
        });
      case 'create':
        return this.userTurn(() => {
          const id = `alarm-${++this.createdCount}`;
          phone.add(id, action.fields);
          reference.alarms.push(new ReferenceAlarm(id, draftOf(action.fields)));
        });
      case 'undo':
        return this.undoDelete();
      case 'disk':
        return this.setDiskFault(action.fault);
      case 'stall':
        this.awaitedKill = null;
        phone.disk.allow(action.afterWrites ?? Infinity);
        return this.compare();
      case 'restart':
        if (action.afterWrites === null) return this.restart(action);
        this.awaitedKill = action;
        phone.disk.allow(action.afterWrites);
        return this.compare();
      default: {
        const alarm = reference.alarms[action.pick % reference.alarms.length];
        if (alarm) return this.userTurn((now) => this.actOn(alarm, action, now));
      }
    }
  }

  private actOn(alarm: ReferenceAlarm, action: AlarmAction, now: number): void {
    const { phone, reference } = this;
    const { id } = alarm;
    if (action.type === 'edit') {
      phone.edit(id, action.fields);
      return alarm.edit({ ...alarm.facts.draft, ...action.fields });
    }
    if (action.type === 'button') {
      const { button } = action;
      if (button === 'turnOff' || button === 'snooze') {
        // In a burst of replies, the newest firing may not be on screen yet, and must go on.
        const isShown = phone.alarm(id).firingCount === alarm.facts.firings;
        phone.press(button, id);
        if (!isShown) return;
      } else {
        phone.monitor.send(id, { type: button });
      }
      return alarm[button](now, reference.settings);
    }
    reference.alarms = reference.alarms.filter((other) => other !== alarm);
    if (action.type === 'move') {
      phone.monitor.move(id, action.to);
      reference.alarms.splice(action.to, 0, alarm);
    } else {
      this.deleted = { undo: phone.monitor.remove(id)!, alarm, setBackMs: this.totalSetBackMs };
    }
  }

  private async undoDelete(): Promise<void> {
    if (!this.deleted) return;
    const { undo, alarm, setBackMs } = this.deleted;
    this.deleted = null;
    await this.userTurn((now) => {
      this.phone.monitor.restore(undo);
      this.reference.alarms.splice(undo.index, 0, alarm);
      alarm.checkedAt = null;
      if (this.totalSetBackMs > setBackMs) alarm.setClockBack(this.totalSetBackMs - setBackMs, now);
    });
  }

  private setDiskFault(fault: DiskFault | null): void {
    const { disk, store } = this.phone;
    let writes = 0;
    const refusals: Record<DiskFault, (kind: WriteKind) => boolean> = {
      failing: () => true,
      flaky: () => ++writes % 5 < 3,
      noSets: (kind) => kind === 'set',
      noRemovals: (kind) => kind === 'remove',
      noBackup: (kind) => kind === 'backup',
      full: () => false,
    };
    disk.refuses = fault ? refusals[fault] : () => false;
    store.capacity = fault === 'full' ? store.size : Infinity;
    this.diskIsFaulty = fault !== null;
  }

  private async restart({ downMs, clockJumpMs, damage, pick }: Restart): Promise<void> {
    const { clock } = this.phone;
    await this.crash();
    this.awaitedKill = this.deleted = null;
    // With both copies damaged there is nothing left to restore.
    if (damage && this.ledger.isMended) this.damage(damage, pick);
    clock.moveTo(clock.now() + downMs);
    clock.jump(clockJumpMs);
    await this.start();
  }

  private damage(what: Damage, pick: number): void {
    const { store, backup } = this.phone;
    const halved = (text = ''): string => text.slice(0, text.length / 2);
    const keys = store.keysFrom(`belfry/${what}`);
    const key = keys[pick % keys.length];
    if (what === 'store') store.entries.clear();
    else if (what === 'backup') backup.text = halved(backup.text ?? '');
    else if (key) store.entries.set(key, halved(store.entries.get(key)));
    this.ledger.noteDamage();
  }

  /** Once the faults are over, all must be saved, and nothing kept that is not needed. */
  private async finish(): Promise<void> {
    const { phone } = this;
    await this.act({ type: 'disk', fault: null });
    await this.act({ type: 'stall', afterWrites: null });
    await this.wait(10_000);
    assert(!phone.state.saveFailed, 'A failed save was not tried again');
    await this.crash();
    await this.start();
    assertNoSpareChunks(phone);
  }
}
