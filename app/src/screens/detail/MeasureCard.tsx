import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlarmOutlook } from '../../components/AlarmOutlook';
import { BigPrice } from '../../components/BigPrice';
import { Card, Divider } from '../../components/Card';
import { AlarmChart } from '../../components/chart/AlarmChart';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import type { Alarm, Sample } from '../../engine/alarm';
import { moveSpanSec } from '../../engine/ring';
import {
  boundsOf,
  difference,
  nearerBound,
  percentChange,
  type Crossing,
} from '../../engine/trigger';
import { fullWindowSize, shownBaseline } from '../../engine/window';
import { joinFacts, signOf, type Words } from '../../i18n/words';
import { useServices, useWords } from '../../state/services';
import { useQuote } from '../../state/useQuote';
import { moveColor, space } from '../../theme/tokens';

function Figure({ label, value }: { label: string; value: string | null }): ReactElement {
  return (
    <View accessible>
      <Text variant="overline" color="muted">
        {label}
      </Text>
      <Text variant="figure" style={styles.figure}>
        {value ?? '—'}
      </Text>
    </View>
  );
}

function Move({ alarm, from, to }: { alarm: Alarm; from: Sample; to: Sample }): ReactElement {
  const words = useWords();
  const amount = difference(from.price, to.price);
  const percent = words.signedPercent(percentChange(from.price, to.price));
  const span = words.t('list.within', {
    duration: words.duration(moveSpanSec(alarm, from, to.at)),
  });
  return (
    <Text variant="figure" color={moveColor(amount)}>
      {joinFacts(signOf(amount) + words.price(Math.abs(amount)), `${percent} ${span}`)}
    </Text>
  );
}

function describeDistance(
  words: Words,
  price: number,
  { direction, triggerPrice }: Crossing,
): string {
  const passed = direction === 'up' ? price > triggerPrice : price < triggerPrice;
  return passed
    ? words.t('detail.passed')
    : words.signedPercent(percentChange(price, triggerPrice));
}

/** What the alarm is measuring now. */
export function MeasureCard({ alarm }: { alarm: Alarm }): ReactElement {
  const words = useWords();
  const { t } = words;
  const series = useServices().monitor.seriesOf(alarm.id);
  const { price, previous, age } = useQuote(alarm.id);
  const baseline = shownBaseline(alarm, series);
  const nearer =
    price === null ? null : nearerBound(boundsOf(alarm, baseline?.price ?? null), price);
  const { last } = series;
  const full = fullWindowSize(alarm);
  const samples = { have: words.number(Math.min(series.length, full)), full: words.number(full) };
  return (
    <Card>
      <View>
        <BigPrice
          variant="priceLarge"
          color={age ? 'muted' : 'text'}
          text={price === null ? '—' : words.price(price, previous)}
        />
        {!!age && (
          <Text variant="figure" color="muted">
            {age}
          </Text>
        )}
        {!age && baseline && last && last.at > baseline.at && (
          <Move alarm={alarm} from={baseline} to={last} />
        )}
      </View>
      <View style={layout.row}>
        <AlarmOutlook alarmId={alarm.id} />
      </View>
      <AlarmChart alarm={alarm} height={220} />
      <Divider />
      <View style={[layout.spread, styles.figures]}>
        {alarm.type === 'change' ? (
          <Figure
            label={t(alarm.frozen ? 'detail.frozenBaseline' : 'detail.baseline')}
            value={baseline && words.price(baseline.price)}
          />
        ) : (
          <Figure
            label={t('detail.updated')}
            value={alarm.lastFetchAt === null ? null : words.time(alarm.lastFetchAt)}
          />
        )}
        <Figure
          label={t('detail.toTrigger')}
          value={nearer && describeDistance(words, price ?? 0, nearer)}
        />
        <Figure label={t('detail.samples')} value={t('detail.samplesOf', samples)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { rowGap: space.sm },
  figure: { fontSize: 15, lineHeight: 22 },
});
