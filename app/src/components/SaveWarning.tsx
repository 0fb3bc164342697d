import type { ReactElement } from 'react';

import type { Trigger } from '../engine/alarm';
import type { Forecast } from '../engine/forecast';
import { useWords } from '../state/services';
import { FieldNote } from './Field';

interface Props {
  type: Trigger['type'];
  forecast: Forecast | null;
}

/** Says so when saving would ring at once, or would leave the alarm unable to ring. */
export function SaveWarning({ type, forecast }: Props): ReactElement {
  const { t } = useWords();
  return (
    <FieldNote color="warning">
      {forecast?.state === 'off'
        ? t('editor.staysOff')
        : forecast?.ringsAtOnce && t(`editor.ringsAtOnce.${type}`)}
    </FieldNote>
  );
}
