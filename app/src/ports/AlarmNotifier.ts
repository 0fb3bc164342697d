import type { Direction } from '../engine/alarm';
import type { RingOutput } from '../engine/sound';

/** A ringing alarm, fully worded. The app's screen and the lock screen both show this. */
export interface RingingAlarm {
  id: string;
  /** Which of the alarm's firings this is. */
  firing: number;
  title: string;
  /** The exchange and the note. */
  subtitle: string;
  price: string;
  /** False while paused or failing: the price is then shown greyed. */
  priceIsLive: boolean;
  /** Null for a test ring. */
  direction: Direction | null;
  reason: string;
  firedAt: string;
  /** "Snoozes at 69,650" */
  retrace: string | null;
  /** Says that the price is not live, or that the chosen tone could not be played. */
  warning: string | null;
  turnOffLabel: string;
  /** Null where there is nothing to snooze. */
  snoozeLabel: string | null;
}

export interface Ring extends RingOutput {
  /** Newest first, and never empty. */
  alarms: RingingAlarm[];
  turnOffAllLabel: string;
}

export interface RingPress {
  action: 'turnOff' | 'snooze';
  alarmId: string;
  firing: number;
}

export interface NotifierListener {
  /** Resolves once the press has been saved, and so need not be kept any longer. */
  onPress(press: RingPress): Promise<void>;
  /** The default is playing in place of this tone. Never called from inside `ring`. */
  onToneFailed(uri: string): void;
}

export interface AlarmNotifier {
  /** Makes this the whole of what is shown, heard and felt. Called again on every change. */
  ring(ring: Ring): void;
  /** Follows `ring`, once per firing and after a restart: posts the notification. */
  notifyFired(alarm: RingingAlarm, reason: string): void;
  /** Takes the alarm's notification away. Once no alarm of the ring is left, all is silent. */
  stop(alarmId: string): void;
  /** Called once. Presses made earlier are delivered now. */
  listen(listener: NotifierListener): void;
}
