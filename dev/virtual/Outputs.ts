import type {
  AlarmNotifier,
  NotifierListener,
  Ring,
  RingingAlarm,
} from '@belfry/app/src/ports/AlarmNotifier';
import type { Notice, Notices } from '@belfry/app/src/ports/Notices';
import { createStore } from 'zustand/vanilla';

interface OutputState {
  ring: Ring | null;
  /** The ids of the alarms whose notification is showing. */
  notified: string[];
  watching: string | null;
  notices: Notice[];
}

/** The local notifier: what a phone would be showing, playing and buzzing. */
export class Outputs implements AlarmNotifier, Notices {
  readonly store = createStore<OutputState>(() => ({
    ring: null,
    notified: [],
    watching: null,
    notices: [],
  }));
  listener: NotifierListener | null = null;

  get state(): OutputState {
    return this.store.getState();
  }

  ring(ring: Ring): void {
    this.store.setState({ ring });
  }

  notifyFired(alarm: RingingAlarm): void {
    this.store.setState({ notified: [...new Set([alarm.id, ...this.state.notified])] });
  }

  stop(alarmId: string): void {
    const { ring, notified } = this.state;
    const alarms = ring?.alarms.filter((alarm) => alarm.id !== alarmId) ?? [];
    this.store.setState({
      ring: ring && alarms.length > 0 ? { ...ring, alarms } : null,
      notified: notified.filter((id) => id !== alarmId),
    });
  }

  listen(listener: NotifierListener): void {
    this.listener = listener;
  }

  setWords(): void {
    // JavaScript is always up before this phone shows anything.
  }

  setWatching(watching: string | null): void {
    this.store.setState({ watching });
  }

  post(notice: Notice): void {
    this.dismiss(notice.id);
    this.store.setState({ notices: [notice, ...this.state.notices] });
  }

  dismiss(id: string): void {
    this.store.setState({ notices: this.state.notices.filter((notice) => notice.id !== id) });
  }
}
