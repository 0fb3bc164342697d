import { z } from 'zod';

import { DRAFT_DEFAULTS, type AlarmDraft, type Market, type SoundChoice } from '../../engine/alarm';
import type { Forecast } from '../../engine/forecast';
import type { DecimalMark } from '../../engine/numbers';
import {
  readDuration,
  readNumber,
  SECONDS_IN,
  type Reading,
  type TimeUnit,
} from '../../engine/typed';
import { findProblems, isRetracePercent, type Problems } from '../../engine/validation';
import type { Words } from '../../i18n/words';

export const FRAME_PRESETS = [300, 900, 3600, 86_400];
const DEFAULT_FRAME_SEC = 900;

export type TypedField =
  'upperLimit' | 'lowerLimit' | 'changeThreshold' | 'timeFrameSec' | 'retracePercent';

/** Typed fields carry the draft's own names, so each problem finds its field. */
export interface FormValues
  extends
    SoundChoice,
    Record<TypedField, string>,
    Pick<AlarmDraft, 'type' | 'snoozeOnRetrace' | 'autoSnoozeMin' | 'note'> {
  changeMode: 'percent' | 'amount';
  /** Null when the frame is typed. */
  framePreset: number | null;
  frameUnit: TimeUnit;
  /** Null until the user sets it. */
  updateIntervalSec: number | null;
}

export interface FormContext {
  market: Market;
  decimalMark: DecimalMark;
  defaultIntervalSec: number;
}

interface FormReading {
  draft: AlarmDraft;
  problems: Problems;
}

/** Short frames need close checks; a day-long one would only spend battery on them. */
function intervalForFrame(frameSec: number): number {
  if (frameSec < 900) return 10;
  if (frameSec < 3600) return 30;
  return frameSec < 6 * 3600 ? 60 : 300;
}

export function initialValues(words: Words, alarm: AlarmDraft | undefined): FormValues {
  const source = alarm ?? { ...DRAFT_DEFAULTS, type: 'hit' as const };
  const shown = (value: number | null): string => (value === null ? '' : words.number(value));
  const frameSec = source.timeFrameSec ?? DEFAULT_FRAME_SEC;
  const isPreset = FRAME_PRESETS.includes(frameSec);
  const frameUnit =
    (['h', 'min'] as const).find((unit) => frameSec % SECONDS_IN[unit] === 0) ?? 's';
  const followsFrame =
    alarm?.type === 'change' && alarm.updateIntervalSec === intervalForFrame(frameSec);
  return {
    type: source.type,
    upperLimit: shown(source.upperLimit),
    lowerLimit: shown(source.lowerLimit),
    changeMode: source.changeMode ?? 'percent',
    changeThreshold: shown(source.changeThreshold),
    framePreset: isPreset ? frameSec : null,
    timeFrameSec: isPreset ? '' : shown(frameSec / SECONDS_IN[frameUnit]),
    frameUnit: isPreset ? 'min' : frameUnit,
    updateIntervalSec: followsFrame ? null : (alarm?.updateIntervalSec ?? null),
    soundOverride: source.soundOverride,
    vibrateOverride: source.vibrateOverride,
    ringtoneUri: source.ringtoneUri,
    snoozeOnRetrace: source.snoozeOnRetrace,
    retracePercent: shown(source.retracePercent),
    autoSnoozeMin: source.autoSnoozeMin,
    note: source.note,
  };
}

/** The draft that the form holds now, and all that is wrong with it. Hidden fields never count. */
export function readForm(values: FormValues, context: FormContext): FormReading {
  const { market, decimalMark } = context;
  const { type, changeMode, snoozeOnRetrace } = values;
  const unreadable: Problems = {};
  const take = (field: TypedField, reading: Reading): number | null => {
    if (reading.problem) unreadable[field] = reading.problem;
    return reading.value;
  };
  const typed = (field: TypedField, unit: string): number | null =>
    take(field, readNumber(values[field], decimalMark, unit));

  const draft: AlarmDraft = {
    ...DRAFT_DEFAULTS,
    ...market,
    type,
    updateIntervalSec: values.updateIntervalSec ?? context.defaultIntervalSec,
    soundOverride: values.soundOverride,
    vibrateOverride: values.vibrateOverride,
    ringtoneUri: values.ringtoneUri,
    snoozeOnRetrace,
    retracePercent: typed('retracePercent', '%') ?? NaN,
    autoSnoozeMin: values.autoSnoozeMin,
    note: values.note.trim(),
  };
  if (!snoozeOnRetrace && !isRetracePercent(draft.retracePercent)) {
    draft.retracePercent = DRAFT_DEFAULTS.retracePercent;
    delete unreadable.retracePercent;
  }
  if (type === 'hit') {
    draft.upperLimit = typed('upperLimit', market.priceUnit);
    draft.lowerLimit = typed('lowerLimit', market.priceUnit);
  } else {
    draft.changeMode = changeMode;
    draft.changeThreshold = typed(
      'changeThreshold',
      changeMode === 'percent' ? '%' : market.priceUnit,
    );
    draft.timeFrameSec =
      values.framePreset ??
      take('timeFrameSec', readDuration(values.timeFrameSec, values.frameUnit, decimalMark));
    draft.updateIntervalSec =
      values.updateIntervalSec ?? intervalForFrame(draft.timeFrameSec ?? DEFAULT_FRAME_SEC);
  }

  const broken = findProblems(draft);
  // A limit that cannot be read is not a missing one.
  if (unreadable.lowerLimit && broken.upperLimit === 'limitMissing') delete broken.upperLimit;
  return { draft, problems: { ...broken, ...unreadable } };
}

export function formSchema(context: FormContext): z.ZodType<AlarmDraft, FormValues> {
  return z.custom<FormValues>().transform((values, parsing) => {
    const { draft, problems } = readForm(values, context);
    for (const [field, message] of Object.entries(problems)) {
      parsing.addIssue({ code: 'custom', path: [field], message });
    }
    return draft;
  });
}

export interface SectionProps extends FormReading {
  /** The problems to show: none until the first try at saving. */
  errors: Problems;
  price: number | null;
  forecast: Forecast | null;
}
