import type { Ring, RingingAlarm, RingPress } from '@belfry/app/src/ports/AlarmNotifier';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { NoticeShade } from './NoticeShade';
import { outputs, startProcess } from './phone';
import { usePhone } from './phoneState';
import { PhoneTime } from './PhoneTime';

function press(action: RingPress['action'], { id, firing }: RingingAlarm): void {
  void outputs.listener?.onPress({ action, alarmId: id, firing });
}

/** Plays the part of Android's ring activity: it shows the words that it is given. */
function RingActivity({ ring }: { ring: Ring }): ReactElement {
  return (
    <main className="system ring" aria-label="Ringing over the lock screen">
      {ring.alarms.map((alarm) => (
        <section key={alarm.id}>
          <h1>{alarm.title}</h1>
          <p className="quiet">{alarm.subtitle}</p>
          <p className={alarm.priceIsLive ? 'price' : 'price quiet'}>{alarm.price}</p>
          <p className={alarm.direction ?? ''}>{alarm.reason}</p>
          <p className="quiet">{alarm.firedAt}</p>
          <p className="warning">{alarm.retrace}</p>
          <p className="warning">{alarm.warning}</p>
          <button className="primary" onClick={() => press('turnOff', alarm)}>
            {alarm.turnOffLabel}
          </button>
          {alarm.snoozeLabel && (
            <button onClick={() => press('snooze', alarm)}>{alarm.snoozeLabel}</button>
          )}
        </section>
      ))}
      {ring.alarms.length > 1 && (
        <button
          className="primary"
          onClick={() => ring.alarms.forEach((alarm) => press('turnOff', alarm))}
        >
          {ring.turnOffAllLabel}
        </button>
      )}
    </main>
  );
}

function openApp(): void {
  startProcess();
  usePhone.setState({ process: 'open' });
}

/** The lock screen, or the home screen: what shows while the app's own screens do not. */
export function SystemScreen(): ReactElement {
  const { locked, process } = usePhone();
  const ring = useStore(outputs.store, (state) => state.ring);
  if (ring) return <RingActivity ring={ring} />;
  return (
    <main className="system" aria-label={locked ? 'Lock screen' : 'Home screen'}>
      <h1 className="time">
        <PhoneTime />
      </h1>
      <p className="quiet">
        Belfry is {process === 'dead' ? 'not running' : 'running with no screen'}
      </p>
      <NoticeShade />
      {locked ? (
        <button onClick={() => usePhone.setState({ locked: false })}>Unlock</button>
      ) : (
        <button onClick={openApp}>Open Belfry</button>
      )}
    </main>
  );
}
