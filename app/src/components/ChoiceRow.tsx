import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { PressRow, RadioRow } from './Row';
import type { ChoiceProps } from './Segmented';
import { Sheet } from './Sheet';

interface Props<T> extends ChoiceProps<T> {
  /** For a value that is not among the options. */
  renderOther?: (choose: (value: T) => void) => ReactNode;
}

/** A row that shows a choice, and opens a sheet to change it. */
export function ChoiceRow<T>({
  label,
  options,
  value,
  onChange,
  renderOther,
}: Props<T>): ReactElement {
  const [open, setOpen] = useState(false);
  const choose = (chosen: T): void => {
    setOpen(false);
    onChange(chosen);
  };
  const current = options.find((option) => option.value === value);
  return (
    <>
      <PressRow label={label} value={current?.label} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            {options.map((option) => (
              <RadioRow
                key={String(option.value)}
                label={option.label}
                selected={option === current}
                onPress={() => choose(option.value)}
              />
            ))}
          </View>
          {renderOther?.(choose)}
        </Sheet>
      )}
    </>
  );
}
