import { useSyncExternalStore } from 'react';

import { clock } from './phone';

function subscribe(listener: () => void): () => void {
  const timer = setInterval(listener, 250);
  return () => clearInterval(timer);
}

export function PhoneTime(): string {
  return useSyncExternalStore(subscribe, () =>
    new Date(clock.now()).toLocaleTimeString([], { timeStyle: 'short' }),
  );
}
