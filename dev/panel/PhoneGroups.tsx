import { toneName } from '@belfry/app/src/i18n/soundWording';
import { wordsFor } from '@belfry/app/src/i18n/words';
import { OBSTACLES, type Obstacle } from '@belfry/app/src/ports/Readiness';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { NoticeShade } from '../phone/NoticeShade';
import { outputs } from '../phone/phone';
import { forceQuit, reboot, setObstacle, usePhone } from '../phone/phoneState';
import { PhoneTime } from '../phone/PhoneTime';
import { useSpeaker } from '../phone/speaker';
import { breakFiles, loseFiles } from '../phone/toneFiles';
import { Action, Check, Group } from './controls';
import { runClock, useAppState } from './steering';

const english = wordsFor('en', []);
const CLOCK_STEPS_SEC = [30, 60, 300, 900, 3600];
const NETWORKS = [
  ['wifi', 'Wi-Fi'],
  ['mobile', 'Mobile data'],
  ['offline', 'Offline'],
] as const;
const OBSTACLE_LABELS: Record<Obstacle, string> = {
  notifications: 'Deny notifications',
  fullScreen: 'Deny full screen',
  battery: 'Optimise battery',
  alarmVolume: 'Mute alarm volume',
};

export function ClockGroup(): ReactElement {
  return (
    <Group title="Clock">
      <div className="line">
        <strong>
          <PhoneTime />
        </strong>
        {CLOCK_STEPS_SEC.map((seconds) => (
          <Action
            key={seconds}
            label={`+${english.duration(seconds)}`}
            run={() => runClock(seconds)}
          />
        ))}
      </div>
    </Group>
  );
}

export function PhoneGroup(): ReactElement {
  const phone = usePhone();
  return (
    <Group title="Phone">
      <div className="line">
        {NETWORKS.map(([network, label]) => (
          <Check
            key={network}
            type="radio"
            label={label}
            checked={phone.network === network}
            onChange={() => usePhone.setState({ network })}
          />
        ))}
      </div>
      <div className="line">
        <button disabled={phone.locked} onClick={() => usePhone.setState({ locked: true })}>
          Lock
        </button>
        <button onClick={forceQuit}>Force-quit</button>
        <button onClick={reboot}>Reboot</button>
      </div>
      <div className="line">
        {OBSTACLES.map((obstacle) => (
          <Check
            key={obstacle}
            label={OBSTACLE_LABELS[obstacle]}
            checked={phone.obstacles.includes(obstacle)}
            onChange={(present) => setObstacle(obstacle, present)}
          />
        ))}
      </div>
      <NoticeShade />
    </Group>
  );
}

export function SoundGroup(): ReactElement {
  const { settings } = useAppState();
  const { playing, awaitsTouch } = useSpeaker();
  const vibrating = useStore(outputs.store, (state) => state.ring?.vibrate);
  const denied = usePhone((phone) => phone.ringtonesDenied);
  const tones = playing.map(({ uri }) => toneName(english, uri, settings)).join(' and ');
  return (
    <Group title="Speaker and motor">
      <div className="line">
        <output aria-label="Tone" className={tones && 'lit'}>
          {tones || 'Silent'}
        </output>
        <output aria-label="Motor" className={vibrating ? 'lit' : ''}>
          {vibrating ? 'Vibrating' : 'Still'}
        </output>
      </div>
      {awaitsTouch && <p className="warning">Click anywhere to let the browser play sound.</p>}
      <div className="line">
        <Check
          label="Deny ringtone files"
          checked={denied}
          onChange={(ringtonesDenied) => usePhone.setState({ ringtonesDenied })}
        />
        <Action label="Lose files" run={loseFiles} />
        <Action label="Break files" run={breakFiles} />
      </div>
    </Group>
  );
}
