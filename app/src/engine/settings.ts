export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

/** A tone that the user added, from a file or from the phone's own sounds. */
export interface Ringtone {
  uri: string;
  name: string;
}

export interface Settings {
  soundOn: boolean;
  vibrateOn: boolean;
  ringtoneUri: string | null;
  ringtones: Ringtone[];
  allowMobileData: boolean;
  askedAboutMobileData: boolean;
  defaultIntervalSec: number;
  /** Null is never. */
  autoSnoozeMin: number | null;
  snoozeMin: number;
  hideOfflineNotice: boolean;
  rearmChangeAlarms: boolean;
  /** A language code, or 'system'. */
  locale: string;
  theme: (typeof THEME_CHOICES)[number];
}

export const DEFAULT_SETTINGS: Settings = {
  soundOn: true,
  vibrateOn: true,
  ringtoneUri: null,
  ringtones: [],
  allowMobileData: false,
  askedAboutMobileData: false,
  defaultIntervalSec: 30,
  autoSnoozeMin: null,
  snoozeMin: 5,
  hideOfflineNotice: false,
  rearmChangeAlarms: true,
  locale: 'system',
  theme: 'system',
};
