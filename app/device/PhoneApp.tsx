import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { App } from '../src/App';
import type { Services } from '../src/state/services';

const TAG = 'ringing';

// It rejects once Android has destroyed the activity, whose window then needs no release.
const letScreenSleep = (): void => void deactivateKeepAwake(TAG).catch(() => undefined);

/** The app, with the screen kept on while it rings. */
export function PhoneApp({ services }: { services: Services }): ReactElement {
  const ringing = useStore(services.monitor.store, (state) => state.ring !== null);
  useEffect(() => {
    if (!ringing) return;
    // A tag left over from a destroyed activity would make the library skip this one's window.
    letScreenSleep();
    activateKeepAwakeAsync(TAG).catch(console.error);
    return letScreenSleep;
  }, [ringing]);
  return <App services={services} />;
}
