import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import type { MonitorState } from '../monitor/state';
import { useServices } from './services';

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function everySecond(listener: () => void): () => void {
  listeners.add(listener);
  timer ??= setInterval(() => {
    if (AppState.currentState !== 'background') listeners.forEach((each) => each());
  }, 1000);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearInterval(timer);
    timer = undefined;
  };
}

/** Like `useMonitorState`, for what also depends on the time: ages and countdowns. */
export function useLive<T>(select: (now: number, state: MonitorState) => T): T {
  const { monitor, ports } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      const stops = [everySecond(listener), monitor.store.subscribe(listener)];
      return () => stops.forEach((stop) => stop());
    },
    [monitor],
  );
  const read = useShallow((state: MonitorState) =>
    select(Math.ceil(ports.clock.now() / 1000) * 1000, state),
  );
  return useSyncExternalStore(subscribe, () => read(monitor.store.getState()));
}
