import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { pauseOf, type Pause } from '../engine/schedule';
import type { Settings } from '../engine/settings';
import { wordsFor, type Words } from '../i18n/words';
import type { Monitor } from '../monitor/Monitor';
import type { MonitorState } from '../monitor/state';
import type { Ports } from '../ports/Ports';

export interface Services {
  monitor: Monitor;
  ports: Ports;
}

export const ServicesContext = createContext<Services | null>(null);
export const WordsContext = createContext(wordsFor('en', []));

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('The app was rendered without its services');
  return services;
}

export function useWords(): Words {
  return useContext(WordsContext);
}

/** Renders again only when the selection differs, one level deep. */
export function useMonitorState<T>(select: (state: MonitorState) => T): T {
  return useStore(useServices().monitor.store, useShallow(select));
}

export function useSettings(): Settings {
  return useMonitorState((state) => state.settings);
}

export function usePause(): Pause | null {
  return useMonitorState((state) => pauseOf(state.network, state.settings));
}
