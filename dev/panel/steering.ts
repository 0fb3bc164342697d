import { INITIAL_STATE, type MonitorState } from '@belfry/app/src/monitor/state';
import { QueryClient } from '@tanstack/react-query';
import { create as createHttp } from 'axios';
import { create, createStore, useStore } from 'zustand';

import { CONTROL_PATH, type Command, type MarketStatus } from '../market/control';
import { API_URL, clock, useProcess } from '../phone/phone';
import type { MarketName } from '../virtual/drafts';

/** Set by `npm run dev:live`, whose prices cannot be steered. */
export const IS_LIVE = process.env.EXPO_PUBLIC_MARKET === 'live';

const http = createHttp({ baseURL: API_URL });
const stopped = createStore(() => INITIAL_STATE);

export const panelQueries = new QueryClient();
export const useWork = create<{ busy: boolean; error: string | null }>(() => ({
  busy: false,
  error: null,
}));

export function useAppState(): MonitorState {
  return useStore(useProcess().services?.monitor.store ?? stopped);
}

/** Runs a panel action, with the controls disabled meanwhile and any failure shown. */
export function perform(work: () => Promise<void>): void {
  useWork.setState({ busy: true, error: null });
  void work()
    .then(() => panelQueries.invalidateQueries())
    .catch((error: Error) => useWork.setState({ error: error.message }))
    .finally(() => useWork.setState({ busy: false }));
}

export async function readMarket(params: MarketName): Promise<MarketStatus> {
  return (await http.get<MarketStatus>(CONTROL_PATH, { params })).data;
}

async function tellMarket(command: Command): Promise<void> {
  if (!IS_LIVE) await http.post(CONTROL_PATH, command);
}

/** Changes the market, and has the phone check at once instead of at its next tick. */
export async function steer(command: Command): Promise<void> {
  await tellMarket(command);
  await useProcess.getState().services?.monitor.checkNow();
}

export function runClock(seconds: number): Promise<void> {
  return clock.runForward(seconds * 1000, {
    before: (ms) => tellMarket({ type: 'skip', ms }),
    after: async () => useProcess.getState().services?.monitor.settled(),
  });
}
