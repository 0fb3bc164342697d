import { create } from 'zustand';

import type { LimitField } from '../engine/alarm';

export type InlineField = LimitField | 'changeThreshold';

export interface InlineEdit {
  field: InlineField;
  /** Undefined until something is typed. */
  text?: string;
}

/** By alarm id, and outside the rows, which a search or a long scroll unmounts. */
export const useInlineEdits = create<Record<string, InlineEdit | undefined>>(() => ({}));

export function setInlineEdit(alarmId: string, edit: InlineEdit | undefined): void {
  useInlineEdits.setState({ [alarmId]: edit });
}
