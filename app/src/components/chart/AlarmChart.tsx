import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { Circle, Line, Svg } from 'react-native-svg';

import type { Alarm } from '../../engine/alarm';
import { sampleNearest, thinForChart } from '../../engine/chart';
import { shownBaseline } from '../../engine/window';
import { joinFacts } from '../../i18n/words';
import { useServices, useWords } from '../../state/services';
import { useColors } from '../../theme/ThemeContext';
import { corner, moveColor, space } from '../../theme/tokens';
import { layout } from '../layout';
import { Text } from '../Text';
import { labelTops, levelsOf } from './levels';
import { PriceTrace } from './PriceTrace';
import { fitScale, traceOf } from './scale';

const COLUMNS = 120;
const LABEL_HEIGHT = 16;

interface Props {
  alarm: Alarm;
  height: number;
  /** Leaves out the limit that did not fire, which would only flatten the move. */
  firedSideOnly?: boolean;
}

export function AlarmChart({ alarm, height, firedSideOnly = false }: Props): ReactElement {
  const words = useWords();
  const colors = useColors();
  const { monitor, ports } = useServices();
  const labelHeight = LABEL_HEIGHT * useWindowDimensions().fontScale;
  const [width, setWidth] = useState(0);
  const [fingerX, setFingerX] = useState<number | null>(null);

  const series = monitor.seriesOf(alarm.id);
  const { baseline, levels, scale, trace } = useMemo(() => {
    const runs = thinForChart(alarm, series, COLUMNS);
    const baseline = shownBaseline(alarm, series);
    const levels = levelsOf(words, alarm, baseline, firedSideOnly);
    const levelPrices = levels.map((level) => level.price);
    const scale = fitScale(runs.flat(), levelPrices, { width, height, headroom: labelHeight + 1 });
    return { baseline, levels, scale, trace: traceOf(runs, scale) };
  }, [alarm, series, words, firedSideOnly, width, height, labelHeight]);

  const { first, last } = series;
  if (!first || !last) {
    return (
      <View
        key="empty"
        style={[layout.centered, styles.empty, { height, backgroundColor: colors.raised }]}
      >
        <Text variant="caption" color="muted" align="center">
          {words.t('chart.empty')}
        </Text>
      </View>
    );
  }

  const tops = labelTops(
    levels.map((level) => scale.y(level.price)),
    labelHeight,
    height,
  );
  const touched = fingerX === null ? null : sampleNearest(series, scale.timeAt(fingerX));
  const follow = (event: GestureResponderEvent): void => setFingerX(event.nativeEvent.locationX);
  const lift = (): void => setFingerX(null);
  const axisTime = (at: number): string => words.recentTime(at, ports.clock.now());
  const summary = { first: words.number(first.price), last: words.number(last.price) };
  return (
    <View style={layout.stack}>
      <View
        accessible
        role="img"
        aria-label={words.t('chart.summary', summary)}
        style={[styles.plot, { height }]}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={follow}
        onResponderMove={follow}
        onResponderRelease={lift}
        onResponderTerminate={lift}
      >
        <Svg width={width} height={height}>
          {levels.map(({ price, label, color }) => (
            <Line
              key={label}
              x2={width}
              y1={scale.y(price)}
              y2={scale.y(price)}
              stroke={colors[color]}
              strokeDasharray="4 4"
            />
          ))}
          <PriceTrace
            {...trace}
            weight={2}
            color={moveColor(last.price - (baseline ?? first).price)}
          />
          {touched && (
            <>
              <Line
                x1={scale.x(touched.at)}
                x2={scale.x(touched.at)}
                y2={height}
                stroke={colors.muted}
              />
              <Circle
                cx={scale.x(touched.at)}
                cy={scale.y(touched.price)}
                r={5}
                fill={colors.link}
              />
            </>
          )}
        </Svg>
        {levels.map(({ label, color }, index) => (
          <Text
            key={label}
            variant="figureSmall"
            color={color}
            style={[styles.label, { top: tops[index], backgroundColor: `${colors.card}CC` }]}
          >
            {label}
          </Text>
        ))}
      </View>
      {touched && (
        <View
          style={[styles.readout, { backgroundColor: colors.raised, borderColor: colors.line }]}
        >
          <Text variant="figure">
            {joinFacts(words.price(touched.price), words.time(touched.at, true))}
          </Text>
        </View>
      )}
      <View style={layout.spread}>
        <Text variant="pill" color="muted">
          {axisTime(scale.from)}
        </Text>
        <Text variant="pill" color="muted">
          {axisTime(scale.to)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Touches are measured against the plot itself, never against a label inside it.
  plot: { pointerEvents: 'box-only', userSelect: 'none' },
  empty: { borderRadius: corner.field, padding: space.lg },
  label: { position: 'absolute', left: 0, paddingRight: space.xs },
  readout: {
    position: 'absolute',
    top: 0,
    right: 0,
    pointerEvents: 'none',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corner.field,
    borderWidth: 1,
  },
});
