export const MAX_ALARMS = 500;
export const MAX_NOTE_LENGTH = 200;
export const MAX_RINGTONE_MB = 20;

export const MAX_CHANGE_PERCENT = 1000;
export const FRAME_SEC = { min: 60, max: 86_400 };
export const INTERVAL_SEC = { min: 10, max: 3600 };
export const SNOOZE_MIN = { min: 1, max: 1440 };

export const RINGING_INTERVAL_SEC = 10;
export const FAILURES_UNTIL_ERROR = 3;
export const HIT_SAMPLES_KEPT = 120;
export const RINGS_KEPT = 20;
