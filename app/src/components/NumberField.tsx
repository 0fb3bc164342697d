import type { ReactElement } from 'react';
import { View } from 'react-native';

import { parseNumber } from '../engine/numbers';
import type { Problem } from '../engine/validation';
import { useWords } from '../state/services';
import { Button } from './Button';
import { Field, type FieldProps } from './Field';
import { layout } from './layout';
import { Text } from './Text';

/** A zero scrolled out of sight would misstate the number tenfold. */
const LONGEST_IN_LARGE_TYPE = 11;

export interface NumberFieldProps extends Omit<FieldProps, 'error'> {
  value: string;
  onChangeText: (text: string) => void;
  /** What may be typed after the digits. */
  unit?: string;
  /** Where a control beside the field already shows the unit. */
  hideUnit?: boolean;
  problem?: Problem;
}

export function NumberField({
  unit,
  hideUnit,
  problem,
  children,
  ...field
}: NumberFieldProps): ReactElement {
  const words = useWords();
  const parsed = parseNumber(field.value, words.decimalMark, unit);
  const shown = parsed.kind === 'ambiguous' ? parsed.kind : problem;
  return (
    <Field
      {...field}
      variant={field.value.length > LONGEST_IN_LARGE_TYPE ? 'figure' : 'price'}
      inputMode="decimal"
      autoCorrect={false}
      error={shown && words.t(`problem.${shown}`)}
      trailing={
        !!unit &&
        !hideUnit && (
          <Text variant="figure" color="muted">
            {unit}
          </Text>
        )
      }
    >
      {parsed.kind === 'ambiguous' && (
        <View style={layout.row}>
          {parsed.readings.map((reading) => {
            const text = words.number(reading);
            return (
              <Button
                key={text}
                label={text}
                onPress={() => field.onChangeText(text)}
                style={layout.fill}
              />
            );
          })}
        </View>
      )}
      {!shown && children}
    </Field>
  );
}
