import type { ReactElement } from 'react';

import type { AlarmDraft } from '../engine/alarm';
import { useServices, useWords } from '../state/services';
import { PressRow } from './Row';

export function TestRingRow({ draft }: { draft: AlarmDraft | null }): ReactElement {
  const { t } = useWords();
  const { monitor } = useServices();
  return (
    <PressRow
      label={t('settings.testRing')}
      color="link"
      icon="play"
      onPress={() => monitor.startTestRing(draft)}
    />
  );
}
