import type { ReactElement } from 'react';

import { isGoodPrice } from '../engine/alarm';
import { percentChange } from '../engine/trigger';
import { useWords } from '../state/services';
import { FieldNote } from './Field';

interface Props {
  limit: number | null;
  price: number | null;
}

/** How far a limit is from the price. */
export function LimitHint({ limit, price }: Props): ReactElement | null {
  const words = useWords();
  if (!isGoodPrice(limit) || price === null) return null;
  const percent = words.percent(percentChange(price, limit));
  return (
    <FieldNote>
      {words.t(limit > price ? 'editor.awayUp' : 'editor.awayDown', { percent })}
    </FieldNote>
  );
}
