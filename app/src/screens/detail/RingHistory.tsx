import type { ReactElement } from 'react';

import { RowGroup } from '../../components/Card';
import { InfoRow } from '../../components/Row';
import type { Alarm } from '../../engine/alarm';
import { describeReason } from '../../i18n/ringWording';
import { joinFacts } from '../../i18n/words';
import { useServices, useWords } from '../../state/services';

export function RingHistory({ alarm }: { alarm: Alarm }): ReactElement {
  const words = useWords();
  const { t } = words;
  const now = useServices().ports.clock.now();
  return (
    <RowGroup title={t('detail.rings')}>
      {alarm.pastRings.length === 0 && <InfoRow color="muted" label={t('detail.neverRang')} />}
      {alarm.pastRings.map(({ firedAt, reason, furthestPrice, endedAt, ending }, index) => {
        const course = joinFacts(
          t(`detail.furthest.${reason.direction}`, { price: words.number(furthestPrice) }),
          t(`ending.${ending}`, { time: words.recentTime(endedAt, firedAt) }),
        );
        return (
          <InfoRow
            key={index}
            label={words.dayAndTime(firedAt, now)}
            hint={`${describeReason(words, alarm, reason)}\n${course}`}
          />
        );
      })}
    </RowGroup>
  );
}
