import type { ReactElement } from 'react';

import { DRAFT_DEFAULTS, isGoodPrice, type LimitField } from '../engine/alarm';
import { hitCrossing, percentChange } from '../engine/trigger';
import { useWords } from '../state/services';
import { FieldNote } from './Field';

interface Props {
  field: LimitField;
  limit: number | null;
  price: number | null;
}

/** How far a limit is from the price, or that saving it would ring at once. */
export function LimitHint({ field, limit, price }: Props): ReactElement | null {
  const words = useWords();
  if (!isGoodPrice(limit) || price === null) return null;
  if (hitCrossing({ ...DRAFT_DEFAULTS, type: 'hit', [field]: limit }, price)) {
    return <FieldNote color="warning">{words.t('editor.alreadyPassed')}</FieldNote>;
  }
  const percent = words.percent(percentChange(price, limit));
  return (
    <FieldNote>
      {words.t(limit > price ? 'editor.awayUp' : 'editor.awayDown', { percent })}
    </FieldNote>
  );
}
