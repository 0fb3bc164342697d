import type { AlarmService, NativeRing } from '../../modules/alarm-service';
import { DEFAULT_TONE_URI } from '../../src/engine/sound';
import type {
  AlarmNotifier,
  NotifierListener,
  Ring,
  RingPress,
} from '../../src/ports/AlarmNotifier';
import { locateTone } from '../toneFiles';
import { withoutAlarm } from '../withoutAlarm';
import type { Courier } from './Courier';

function toNative({ toneUri: uri, ...rest }: Ring): NativeRing {
  const tone = uri === null ? null : { uri, source: locateTone(uri), fallback: DEFAULT_TONE_URI };
  return { ...rest, tone };
}

export class AndroidNotifier implements AlarmNotifier {
  private current: Ring | null = null;

  constructor(
    private readonly service: AlarmService,
    private readonly courier: Courier,
  ) {}

  ring(ring: Ring | null): void {
    this.current = ring;
    this.courier.send('ring', () => this.service.setRing(ring && JSON.stringify(toNative(ring))));
  }

  notifyFired(): void {
    // The module posts a notification for each firing that is new in the ring.
  }

  stop(alarmId: string): void {
    this.ring(withoutAlarm(this.current, alarmId));
  }

  listen(listener: NotifierListener): void {
    const { service, courier } = this;
    const deliver = (press: RingPress): void => {
      const { alarmId, firing } = press;
      const drop = (): void =>
        courier.send(`press ${alarmId} ${firing}`, () => service.dropPress(alarmId, firing));
      listener.onPress(press).then(drop, console.error);
    };
    service.addListener('onPress', deliver);
    service.addListener('onToneFailed', ({ uri }) => {
      // An error thrown out of an event listener would end the process.
      Promise.resolve()
        .then(() => listener.onToneFailed(uri))
        .catch(console.error);
    });
    courier.send('presses', async () => (await service.listPresses()).forEach(deliver));
    // Takes away the notifications of a process that died while ringing.
    this.ring(this.current);
  }
}
