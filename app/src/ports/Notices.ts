export interface Notice {
  /** A notice replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  silent: boolean;
}

/** Words that the phone needs while no JavaScript is running. */
export interface StandingWords {
  /** The persistent notice between a reboot and the first tick. */
  starting: string;
  /** For when the phone refuses to start the service. */
  stoppedTitle: string;
  stoppedBody: string;
  channels: Record<'watching' | 'ringing' | 'backupRinging' | 'warnings' | 'traces', string>;
}

export interface Notices {
  /** Called before anything else, and again when the language changes. */
  setWords(words: StandingWords): void;
  /** The persistent notice. Text keeps the app running in the background; null lets it stop. */
  setWatching(text: string | null): void;
  post(notice: Notice): void;
  dismiss(id: string): void;
}
