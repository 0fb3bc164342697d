import { create } from 'zustand';

import type { DeletedAlarm } from '../monitor/Monitor';

interface Toasts {
  message: string | null;
  /** What Undo would bring back, the last deleted first. */
  deleted: DeletedAlarm[];
}

export const useToasts = create<Toasts>(() => ({ message: null, deleted: [] }));

export function showToast(message: string | null): void {
  useToasts.setState({ message });
}
