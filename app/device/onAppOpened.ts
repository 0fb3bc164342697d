import { AppState } from 'react-native';

export function onAppOpened(work: () => Promise<unknown>): void {
  AppState.addEventListener('change', (state) => {
    if (state === 'active') work().catch(console.error);
  });
}
