import type { NetworkKind } from '@belfry/app/src/engine/schedule';
import type { Obstacle } from '@belfry/app/src/ports/Readiness';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

interface PhoneState {
  network: NetworkKind;
  locked: boolean;
  process: 'open' | 'background' | 'dead';
  /** What Android's boot receiver reads. */
  startsOnBoot: boolean;
  obstacles: Obstacle[];
  ringtonesDenied: boolean;
  clockAheadMs: number;
}

/** The stand-in phone's own state. It outlives a page load, as a phone's outlives a process. */
export const usePhone = create<PhoneState>()(
  persist(
    (): PhoneState => ({
      network: 'wifi',
      locked: false,
      process: 'open',
      startsOnBoot: false,
      obstacles: [],
      ringtonesDenied: false,
      clockAheadMs: 0,
    }),
    { name: 'dev-phone' },
  ),
);

export function setObstacle(obstacle: Obstacle, present: boolean): void {
  const others = usePhone.getState().obstacles.filter((each) => each !== obstacle);
  usePhone.setState({ obstacles: present ? [...others, obstacle] : others });
}

// Only a page load loses everything in memory, as the end of a process does.
export function forceQuit(): void {
  usePhone.setState({ process: 'dead' });
  location.reload();
}

export function reboot(): void {
  usePhone.setState(({ startsOnBoot }) => ({
    locked: true,
    process: startsOnBoot ? 'background' : 'dead',
  }));
  location.reload();
}
