import { isGoodPrice, type AlarmDraft } from './alarm';
import { FRAME_SEC, INTERVAL_SEC, MAX_CHANGE_PERCENT, MAX_NOTE_LENGTH, SNOOZE_MIN } from './limits';

export type Problem =
  | 'empty'
  | 'invalid'
  | 'negative'
  | 'outOfRange'
  | 'ambiguous'
  | 'partSecond'
  | 'limitMissing'
  | 'upperNotAboveLower'
  | 'notPositive'
  | 'thresholdMissing'
  | 'percentTooLarge'
  | 'frameOutOfRange'
  | 'intervalOutOfRange'
  | 'intervalNotBelowFrame'
  | 'retraceOutOfRange'
  | 'minutesOutOfRange'
  | 'noteTooLong';

export type Problems = Partial<Record<keyof AlarmDraft, Problem>>;

export function isWholeWithin(value: number | null, range: { min: number; max: number }): boolean {
  return value !== null && Number.isInteger(value) && value >= range.min && value <= range.max;
}

function limitProblems({ upperLimit, lowerLimit }: AlarmDraft): Problems {
  if (upperLimit === null && lowerLimit === null) return { upperLimit: 'limitMissing' };
  const problems: Problems = {};
  if (upperLimit !== null && lowerLimit !== null && upperLimit <= lowerLimit) {
    problems.upperLimit = 'upperNotAboveLower';
  }
  if (upperLimit !== null && !isGoodPrice(upperLimit)) problems.upperLimit = 'notPositive';
  if (lowerLimit !== null && !isGoodPrice(lowerLimit)) problems.lowerLimit = 'notPositive';
  return problems;
}

function changeProblems(draft: AlarmDraft): Problems {
  const { changeMode, changeThreshold, timeFrameSec } = draft;
  const problems: Problems = {};
  if (changeThreshold === null || changeMode === null) {
    problems.changeThreshold = 'thresholdMissing';
  } else if (!isGoodPrice(changeThreshold)) {
    problems.changeThreshold = 'notPositive';
  } else if (changeMode === 'percent' && changeThreshold > MAX_CHANGE_PERCENT) {
    problems.changeThreshold = 'percentTooLarge';
  }
  if (!isWholeWithin(timeFrameSec, FRAME_SEC)) {
    problems.timeFrameSec = 'frameOutOfRange';
  } else if (draft.updateIntervalSec >= (timeFrameSec ?? 0)) {
    problems.updateIntervalSec = 'intervalNotBelowFrame';
  }
  return problems;
}

export function isRetracePercent(percent: number): boolean {
  return percent >= 0 && percent < 100;
}

/** The one set of rules for the editor, the inline fields, the monitor and stored records. */
export function findProblems(draft: AlarmDraft): Problems {
  const problems = draft.type === 'hit' ? limitProblems(draft) : changeProblems(draft);
  if (!isWholeWithin(draft.updateIntervalSec, INTERVAL_SEC)) {
    problems.updateIntervalSec = 'intervalOutOfRange';
  }
  if (!isRetracePercent(draft.retracePercent)) problems.retracePercent = 'retraceOutOfRange';
  if (!isWholeWithin(draft.autoSnoozeMin ?? 0, { ...SNOOZE_MIN, min: 0 })) {
    problems.autoSnoozeMin = 'minutesOutOfRange';
  }
  if ([...draft.note].length > MAX_NOTE_LENGTH) problems.note = 'noteTooLong';
  return problems;
}

export function isValid(draft: AlarmDraft): boolean {
  return Object.keys(findProblems(draft)).length === 0;
}
