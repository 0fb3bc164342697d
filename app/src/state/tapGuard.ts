import { useLayoutEffect } from 'react';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 300;
/** A finger that is already on its way cannot be stopped sooner. */
export const REACTION_MS = 600;

export const useTapGuard = create(() => ({ holds: 0 }));

/** A tap just after the screen changes was aimed at what was there before. */
export function holdTaps(forMs = DOUBLE_TAP_MS): void {
  const count = (by: number): void => useTapGuard.setState(({ holds }) => ({ holds: holds + by }));
  count(1);
  setTimeout(() => count(-1), forMs);
}

/** Holds taps when the component appears, when `shown` changes, and when it leaves. */
export function useHoldTaps(shown?: string, forMs?: number): void {
  useLayoutEffect(() => {
    holdTaps(forMs);
    return () => holdTaps(forMs);
  }, [shown, forMs]);
}
