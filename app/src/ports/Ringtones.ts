import type { Ringtone } from '../engine/settings';

export interface PickedFile {
  name: string;
  size: number;
  /**
   * Copies the file into the app's own folder. The URI depends on the content alone, so the same
   * sound is stored once. Rejects if the file cannot be read.
   */
  keep(): Promise<string>;
}

export interface Ringtones {
  /** Null if the user backs out. */
  pickFile(): Promise<PickedFile | null>;
  /** Null where the phone offers no system sounds. */
  pickSystemSound: (() => Promise<Ringtone | null>) | null;
  /** Whether the player that rings can decode it. */
  canPlay(uri: string): Promise<boolean>;
  /** Deletes a kept file; any other URI is left alone. */
  discard(uri: string): Promise<void>;
  /** Loops the tone until `stopPreview`, in place of any other preview. Rejects if it cannot. */
  preview(uri: string): Promise<void>;
  stopPreview(): void;
}
