import type { ReactElement } from 'react';

import { FieldNote } from '../../components/Field';
import { LimitHint } from '../../components/LimitHint';
import { NumberField } from '../../components/NumberField';
import { SaveWarning } from '../../components/SaveWarning';
import type { LimitField } from '../../engine/alarm';
import { useWords } from '../../state/services';
import type { SectionProps } from './form';
import { IntervalField } from './IntervalField';
import { useTyped } from './useFormField';

function Limit({
  field,
  draft,
  errors,
  price,
}: SectionProps & { field: LimitField }): ReactElement {
  const { t } = useWords();
  return (
    <NumberField
      {...useTyped(field)}
      label={t(`editor.${field}`)}
      placeholder={t('editor.optional')}
      unit={draft.priceUnit}
      problem={errors[field]}
    >
      <LimitHint limit={draft[field]} price={price} />
    </NumberField>
  );
}

export function HitFields(props: SectionProps): ReactElement {
  const { t } = useWords();
  return (
    <>
      <FieldNote>{t('editor.limitsHint')}</FieldNote>
      <Limit {...props} field="upperLimit" />
      <Limit {...props} field="lowerLimit" />
      <SaveWarning type="hit" forecast={props.forecast} />
      <IntervalField {...props} />
    </>
  );
}
