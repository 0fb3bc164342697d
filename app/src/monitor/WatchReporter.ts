import type { Alarm } from '../engine/alarm';
import { pauseOf } from '../engine/schedule';
import { cannotGetPrices, watchStatus } from '../engine/status';
import { describeTrace } from '../i18n/ringWording';
import { describeStatus, standingWords } from '../i18n/statusWording';
import type { Words } from '../i18n/words';
import type { Notices } from '../ports/Notices';
import type { MonitorState } from './state';

const PATIENCE_MS = 5 * 60_000;
const STOPPED_NOTICE = 'stopped';

/** What keeps prices from arriving: the pause, and each exchange that fails. */
function troublesOf({ alarms, network, settings }: MonitorState): Set<string> {
  const live = [...alarms.values()].filter((alarm) => alarm.state !== 'off');
  const pause = pauseOf(network, settings);
  const troubles = new Set(live.filter(cannotGetPrices).map((alarm) => `at ${alarm.exchangeId}`));
  if (pause && live.length > 0) troubles.add('paused');
  return troubles;
}

/** Tells the user, outside the app, what is being watched and what is not. */
export class WatchReporter {
  private words: Words | null = null;
  private watching: string | null | undefined;
  /** When, in uptime, each trouble is to be reported; Infinity once it has been. */
  private reportAt = new Map<string, number>();
  /** An earlier run may have left one. */
  private mayShowStopped = true;

  constructor(private readonly notices: Notices) {}

  /** Returns how long until it must be called again. */
  sync(state: MonitorState, words: Words, uptime: number): number {
    this.speak(words);
    const status = watchStatus(state.alarms.values(), pauseOf(state.network, state.settings));
    const text = describeStatus(words, status);
    const watching = status.kind === 'idle' ? null : text;
    if (watching !== this.watching) this.notices.setWatching(watching);
    this.watching = watching;

    const reportAt = (trouble: string): number =>
      this.reportAt.get(trouble) ?? uptime + PATIENCE_MS;
    this.reportAt = new Map([...troublesOf(state)].map((trouble) => [trouble, reportAt(trouble)]));
    if (this.mayShowStopped && ![...this.reportAt.values()].includes(Infinity)) {
      this.notices.dismiss(STOPPED_NOTICE);
      this.mayShowStopped = false;
    }
    if (status.kind === 'offline' && state.settings.hideOfflineNotice) return Infinity;

    if (Math.min(...this.reportAt.values()) <= uptime) {
      for (const trouble of this.reportAt.keys()) this.reportAt.set(trouble, Infinity);
      this.postStopped(words, text);
    }
    return Math.min(...this.reportAt.values()) - uptime;
  }

  /** For when the alarms could not even be loaded. */
  reportNotStarted(words: Words, reason: string): void {
    this.speak(words);
    this.postStopped(words, reason);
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

  private postStopped(words: Words, body: string): void {
    this.notices.post({
      id: STOPPED_NOTICE,
      title: words.t('notice.stopped'),
      body,
      silent: false,
    });
    this.mayShowStopped = true;
  }

  private speak(words: Words): void {
    if (words !== this.words) this.notices.setWords(standingWords(words));
    this.words = words;
  }
}
