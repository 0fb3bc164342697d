import type { Alarm } from '../engine/alarm';
import { pauseOf, REPLY_ALLOWANCE_MS } from '../engine/schedule';
import { cannotGetPrices, watchStatus, type WatchStatus } from '../engine/status';
import { describeTrace } from '../i18n/ringWording';
import { describeStatus, standingWords } from '../i18n/statusWording';
import type { Words } from '../i18n/words';
import type { Notices } from '../ports/Notices';
import type { MonitorState } from './state';

const PATIENCE_MS = 5 * 60_000;
const STOPPED_NOTICE = 'stopped';

/** Tells the user, outside the app, what is being watched and what is not. */
export class WatchReporter {
  private words: Words | null = null;
  private watching: string | null | undefined;
  /** When, in uptime, each alarm that gets no prices is to be reported; Infinity once it has been. */
  private readonly reportAt = new Map<string, number>();
  /** The cause that the warning names. Undefined while an earlier run may have left one. */
  private warnedOf: WatchStatus['kind'] | null | undefined;
  private wasHidden = false;

  constructor(private readonly notices: Notices) {}

  /** Only a price ends an alarm's trouble: a network that comes and goes brings none. */
  notePrice(alarmId: string): void {
    this.reportAt.delete(alarmId);
  }

  /** Returns how long until it must be called again. */
  sync({ alarms, network, settings }: MonitorState, words: Words, uptime: number): number {
    this.speak(words);
    const pause = pauseOf(network, settings);
    const status = watchStatus(alarms.values(), pause);
    const text = describeStatus(words, status);
    this.showWatching(status.kind === 'idle' ? null : text);

    const hidden = pause === 'offline' && settings.hideOfflineNotice;
    this.trackTrouble(alarms, { paused: pause !== null, hidden }, uptime);

    const times = [...this.reportAt.values()];
    if (this.warnedOf !== null && !times.includes(Infinity)) {
      this.notices.dismiss(STOPPED_NOTICE);
      this.warnedOf = null;
    }
    // Whatever is left is about to get a price, or to fail again.
    if (status.kind === 'watching' || hidden) return Infinity;
    const due = Math.min(...times) <= uptime;
    if (due) for (const id of this.reportAt.keys()) this.reportAt.set(id, Infinity);
    const namesEndedPause = this.warnedOf && this.warnedOf !== 'failing' && this.warnedOf !== pause;
    if (due || namesEndedPause) {
      this.postStopped(words, text, !due);
      this.warnedOf = status.kind;
    }
    return Math.min(...this.reportAt.values()) - uptime;
  }

  /** For when the alarms could not even be loaded. */
  reportNotStarted(words: Words, reason: string): void {
    this.speak(words);
    // Not null, which would let the phone stop the service that is to try again.
    this.showWatching(describeStatus(words, { kind: 'idle', count: 0 }));
    this.postStopped(words, reason, false);
  }

  reportUnreadable(words: Words, count: number): void {
    this.speak(words);
    const body = words.t('banner.unreadable', { count });
    this.notices.post({ id: 'unreadable', title: words.t('notice.check'), body, silent: false });
  }

  /** Leaves a trace if the ring that just ended did so with nobody's help. */
  traceIfSelfQuieted(alarm: Alarm, words: Words): void {
    const [ring] = alarm.pastRings;
    if (ring?.ending !== 'retraced' && ring?.ending !== 'autoSnoozed') return;
    this.speak(words);
    const trace = describeTrace(words, alarm, ring, ring.ending);
    this.notices.post({ id: `trace:${alarm.id}`, ...trace, silent: true });
  }

  /** A hidden spell offline is no trouble itself, but does not end an alarm's failures either. */
  private trackTrouble(
    alarms: MonitorState['alarms'],
    { paused, hidden }: { paused: boolean; hidden: boolean },
    uptime: number,
  ): void {
    for (const alarm of alarms.values()) {
      if (this.reportAt.has(alarm.id)) continue;
      if (paused || cannotGetPrices(alarm)) this.reportAt.set(alarm.id, uptime + PATIENCE_MS);
    }
    for (const [id, time] of this.reportAt) {
      const alarm = alarms.get(id);
      const isOver = !alarm || alarm.state === 'off' || (hidden && !cannotGetPrices(alarm));
      if (isOver) this.reportAt.delete(id);
      // The network's return gets one check in which to bring a price.
      else if (this.wasHidden) this.reportAt.set(id, Math.max(time, uptime + REPLY_ALLOWANCE_MS));
    }
    this.wasHidden = hidden;
  }

  private showWatching(text: string | null): void {
    if (text !== this.watching) this.notices.setWatching(text);
    this.watching = text;
  }

  private postStopped(words: Words, body: string, silent: boolean): void {
    this.notices.post({ id: STOPPED_NOTICE, title: words.t('notice.stopped'), body, silent });
  }

  private speak(words: Words): void {
    if (words !== this.words) this.notices.setWords(standingWords(words));
    this.words = words;
  }
}
