import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import { PriceTrace } from '../../components/chart/PriceTrace';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { warmUpLeftMs } from '../../engine/window';
import type { InlineField } from '../../state/inlineEdits';
import { useServices, useWords } from '../../state/services';
import { useLive } from '../../state/useLive';
import { useColors } from '../../theme/ThemeContext';
import { corner, moveColor, space, STATE_COLORS } from '../../theme/tokens';
import { SPARKLINE, type RowModel } from './rowModel';

/** Limits with more characters than this between them leave no room for a track. */
const ROOM_BESIDE_TRACK = 22;

interface Props {
  row: RowModel;
  onEdit: (field: InlineField) => void;
}

interface EditableProps extends Props {
  field: InlineField;
  text: string;
  after?: string;
  unset?: boolean;
}

function Editable({ row, onEdit, field, text, after, unset }: EditableProps): ReactElement {
  const { t } = useWords();
  const label = t('list.editValue', { field: t(`editor.${field}`), pair: row.title, value: text });
  return (
    <Touchable
      aria-label={label}
      onPress={() => onEdit(field)}
      style={[layout.row, field === 'upperLimit' ? styles.end : styles.start]}
    >
      <View>
        <Text variant="figure" color={unset ? 'muted' : 'text'}>
          {text}
        </Text>
        {/* iOS cannot dash a border on one side only. */}
        <View style={styles.underline}>
          <Svg width="100%" height={2}>
            <Line x2="100%" y1={0.5} y2={0.5} stroke={useColors().muted} strokeDasharray="3 2" />
          </Svg>
        </View>
      </View>
      {after !== undefined && (
        <Text variant="figure" style={layout.shrink}>
          {after}
        </Text>
      )}
    </Touchable>
  );
}

function Track({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.track, { backgroundColor: useColors().line }]}>{children}</View>;
}

function WarmUpBar({ row }: { row: RowModel }): ReactElement {
  const { t } = useWords();
  const { monitor } = useServices();
  const percent = useLive((now, { alarms }) => {
    const alarm = alarms.get(row.id);
    const leftMs = alarm ? warmUpLeftMs(alarm, monitor.seriesOf(row.id), now) : 0;
    return Math.floor(100 - (100 * leftMs) / (row.frameSec * 1000));
  });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('detail.samples')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[layout.row, styles.progress]}
    >
      <Track>
        <View
          style={[styles.filled, { width: `${percent}%`, backgroundColor: useColors().link }]}
        />
      </Track>
    </View>
  );
}

export function HitTrigger(props: Props): ReactElement {
  const { t } = useWords();
  const { lower, upper, standing, state } = props.row;
  const backgroundColor = useColors()[STATE_COLORS[state]];
  return (
    <View style={layout.spread}>
      <Editable
        {...props}
        field="lowerLimit"
        unset={!lower}
        text={lower ? `≤ ${lower}` : t('list.addLower')}
      />
      {[lower, upper].join('').length <= ROOM_BESIDE_TRACK && (
        <Track>
          {standing !== null && (
            <View style={[styles.marker, { left: `${standing * 100}%`, backgroundColor }]} />
          )}
        </Track>
      )}
      <Editable
        {...props}
        field="upperLimit"
        unset={!upper}
        text={upper ? `≥ ${upper}` : t('list.addUpper')}
      />
    </View>
  );
}

export function ChangeTrigger(props: Props): ReactElement {
  const words = useWords();
  const { row } = props;
  const color = moveColor(row.movePercent ?? 0);
  return (
    <View style={layout.spread}>
      <Editable
        {...props}
        field="changeThreshold"
        text={row.threshold}
        after={words.t('list.within', { duration: words.duration(row.frameSec) })}
      />
      {row.collecting && <WarmUpBar row={row} />}
      {row.movePercent !== null && (
        <View style={[layout.row, styles.move]}>
          <Svg {...SPARKLINE}>
            <PriceTrace {...row} color={color} weight={1.5} />
          </Svg>
          <Text variant="figure" color={color}>
            {words.signedPercent(row.movePercent)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  start: { justifyContent: 'flex-start', flexShrink: 1, paddingRight: space.xs },
  end: { justifyContent: 'flex-end', marginLeft: 'auto', paddingLeft: space.xs },
  underline: { position: 'absolute', left: 0, right: 0, bottom: -2 },
  track: { flexGrow: 1, minWidth: space.xl, height: 4, borderRadius: corner.pill },
  progress: { flexGrow: 1 },
  filled: { height: 4, borderRadius: corner.pill },
  marker: {
    position: 'absolute',
    top: -3,
    width: 10,
    height: 10,
    marginLeft: -5,
    borderRadius: corner.pill,
  },
  move: { marginLeft: 'auto' },
});
