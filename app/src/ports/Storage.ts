/** The part of AsyncStorage that Belfry uses. A `multiSet` that rejects may have written a part. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** A copy outside the store, because Android's AsyncStorage deletes a database it cannot open. */
export interface BackupFile {
  /** Null if none was ever written. */
  read(): Promise<string | null>;
  /** If interrupted, leaves either the old text or the new one. */
  write(text: string): Promise<void>;
}
