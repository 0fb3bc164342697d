import { useState, type ReactElement } from 'react';

import { INTERVAL_SEC, SNOOZE_MIN } from '../engine/limits';
import { readDuration, SECONDS_IN, type TimeUnit } from '../engine/typed';
import { isWholeWithin, type Problem } from '../engine/validation';
import { useWords } from '../state/services';
import { Button } from './Button';
import { ChoiceRow } from './ChoiceRow';
import { DurationField } from './DurationField';
import type { Option } from './Segmented';

interface Scale {
  presets: number[];
  /** Values are whole numbers of the first. */
  units: [TimeUnit, TimeUnit];
  range: { min: number; max: number };
  problem: Problem;
}

const SCALES: Record<'interval' | 'minutes', Scale> = {
  interval: {
    presets: [10, 30, 60, 300, 900, 3600],
    units: ['s', 'min'],
    range: INTERVAL_SEC,
    problem: 'intervalOutOfRange',
  },
  minutes: {
    presets: [1, 5, 10, 30, 60],
    units: ['min', 'h'],
    range: SNOOZE_MIN,
    problem: 'minutesOutOfRange',
  },
};

interface Typed {
  text: string;
  unit: TimeUnit;
}

interface OtherProps {
  scale: Scale;
  typed: Typed;
  onType: (typed: Typed) => void;
  onChoose: (value: number) => void;
}

function OtherDuration({
  scale,
  typed: { text, unit },
  onType,
  onChoose,
}: OtherProps): ReactElement {
  const words = useWords();
  const [tried, setTried] = useState(false);

  const reading = readDuration(text, unit, words.decimalMark);
  const value = (reading.value ?? NaN) / SECONDS_IN[scale.units[0]];
  const problem =
    reading.problem ?? (isWholeWithin(value, scale.range) ? undefined : scale.problem);
  const submit = (): void => {
    if (problem) return setTried(true);
    onType({ text: '', unit });
    onChoose(value);
  };
  return (
    <>
      <DurationField
        label={words.t('common.other')}
        value={text}
        onChangeText={(text) => onType({ text, unit })}
        onSubmitEditing={submit}
        problem={tried ? problem : undefined}
        units={scale.units}
        unit={unit}
        onUnitChange={(unit) => onType({ text, unit })}
      />
      {text !== '' && <Button kind="primary" label={words.t('list.confirm')} onPress={submit} />}
    </>
  );
}

interface Props<Special> {
  label: string;
  scale: keyof typeof SCALES;
  /** Choices that are no duration, such as Never. */
  specials?: Option<Special>[];
  value: number | NoInfer<Special>;
  onChange: (value: number | NoInfer<Special>) => void;
}

/** Presets, and a field for any other length within the range. */
export function DurationRow<Special = never>({
  scale: name,
  specials = [],
  ...choice
}: Props<Special>): ReactElement {
  const words = useWords();
  const scale = SCALES[name];
  // Held here, since the sheet's content is unmounted while an alarm rings.
  const [typed, setTyped] = useState<Typed>({ text: '', unit: scale.units[0] });
  const { value } = choice;
  const isOwn = typeof value === 'number' && !specials.some((special) => special.value === value);
  const lengths = [...new Set(isOwn ? [...scale.presets, value] : scale.presets)]
    .sort((a, b) => a - b)
    .map((length) => ({
      value: length,
      label: words.duration(length * SECONDS_IN[scale.units[0]]),
    }));
  return (
    <ChoiceRow<number | Special>
      {...choice}
      options={[...specials, ...lengths]}
      renderOther={(choose) => (
        <OtherDuration scale={scale} typed={typed} onType={setTyped} onChoose={choose} />
      )}
    />
  );
}
