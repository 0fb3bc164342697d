import type { ReactElement } from 'react';

import type { TimeUnit } from '../engine/typed';
import { useWords } from '../state/services';
import { NumberField, type NumberFieldProps } from './NumberField';
import { Segmented } from './Segmented';

interface Props extends Omit<NumberFieldProps, 'unit'> {
  units: readonly TimeUnit[];
  unit: TimeUnit;
  onUnitChange: (unit: TimeUnit) => void;
}

export function DurationField({ units, unit, onUnitChange, ...field }: Props): ReactElement {
  const { t } = useWords();
  const options = units.map((value) => ({ value, label: t(`unit.${value}`) }));
  const picker = (
    <Segmented
      label={t('editor.frameUnit')}
      options={options}
      value={unit}
      onChange={onUnitChange}
    />
  );
  return <NumberField {...field} beside={picker} />;
}
