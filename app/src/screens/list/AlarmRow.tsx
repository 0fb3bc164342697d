import { memo, useState, type ReactElement } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { AlarmOutlook } from '../../components/AlarmOutlook';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Toggle } from '../../components/Toggle';
import { Touchable } from '../../components/Touchable';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { setInlineEdit, useInlineEdits, type InlineField } from '../../state/inlineEdits';
import { useMonitorState, useServices, useWords } from '../../state/services';
import { useAlarmActions } from '../../state/useAlarmActions';
import { useColors } from '../../theme/ThemeContext';
import { corner, depth, space, STATE_COLORS } from '../../theme/tokens';
import { InlineEditor } from './InlineEditor';
import { OverrideMarks } from './OverrideMarks';
import { RowHeading } from './RowHeading';
import { rowModelOf, type RowModel } from './rowModel';
import { ChangeTrigger, HitTrigger } from './RowTrigger';
import { SwipeToDelete } from './SwipeToDelete';

const HANDLE_WIDTH = 28;

function DragHandle({ title }: { title: string }): ReactElement {
  const { t } = useWords();
  return (
    <Pressable
      role="img"
      testID="drag-handle"
      tabIndex={-1}
      aria-label={t('list.reorder', { pair: title })}
      hitSlop={space.sm}
      onPressIn={useReorderableDrag()}
      style={[layout.centered, styles.handle]}
    >
      <Icon name="gripVertical" size={18} />
    </Pressable>
  );
}

interface CardProps {
  row: RowModel;
  draggable: boolean;
  swiping: boolean;
}

function AlarmCard({ row, draggable, swiping }: CardProps): ReactElement {
  const { id, state } = row;
  const { t } = useWords();
  const colors = useColors();
  const { monitor } = useServices();
  const actions = useAlarmActions();
  const navigation = useStackNavigation();
  const edit = useInlineEdits((edits) => edits[id]);
  const edited = useMonitorState(({ alarms }) => edit && alarms.get(id));
  // A row that comes back into view with its field open must not take the keyboard.
  const [beganHere, setBeganHere] = useState(false);

  const beginEdit = (field: InlineField): void => {
    if (swiping) return;
    setBeganHere(true);
    setInlineEdit(id, { field });
  };
  const open = (): void => {
    if (swiping) return;
    if (edit?.text === undefined) setInlineEdit(id, undefined);
    Keyboard.dismiss();
    navigation.navigate('Detail', { alarmId: id });
  };
  const spokenActions = [
    { name: 'moveUp', label: t('list.moveUp'), run: () => actions.moveBy(id, -1) },
    { name: 'moveDown', label: t('list.moveDown'), run: () => actions.moveBy(id, 1) },
    { name: 'delete', label: t('list.delete'), run: () => actions.remove(id) },
  ];
  const Trigger = row.type === 'hit' ? HitTrigger : ChangeTrigger;
  const surface = { backgroundColor: colors.card, borderLeftColor: colors[STATE_COLORS[state]] };
  return (
    // The whole card opens the detail screen; to a screen reader, its heading does.
    <Pressable
      testID="alarm-card"
      accessible={false}
      tabIndex={-1}
      onPress={edit ? undefined : open}
      style={[styles.card, surface]}
    >
      <View style={[layout.centered, styles.gutter]}>
        {draggable && <DragHandle title={row.title} />}
      </View>
      <View style={layout.fill}>
        <Touchable
          onPress={open}
          accessibilityActions={spokenActions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            spokenActions.find(({ name }) => name === nativeEvent.actionName)?.run()
          }
          style={styles.heading}
        >
          <RowHeading row={row} />
        </Touchable>
        {edit && edited ? (
          <InlineEditor alarm={edited} edit={edit} autoFocus={beganHere} />
        ) : (
          <View style={styles.trigger}>
            <Trigger row={row} onEdit={beginEdit} />
          </View>
        )}
        <View style={layout.row}>
          <AlarmOutlook alarmId={id} />
          <OverrideMarks row={row} />
          <Toggle
            label={t('list.watch', { pair: row.title })}
            value={state !== 'off'}
            onChange={(on) => !swiping && monitor.send(id, { type: on ? 'switchOn' : 'switchOff' })}
          />
        </View>
      </View>
    </Pressable>
  );
}

export const AlarmRow = memo(function AlarmRow({
  id,
  draggable,
}: {
  id: string;
  draggable: boolean;
}): ReactElement | null {
  const words = useWords();
  const { monitor } = useServices();
  const row = useMonitorState(({ alarms }) => {
    const alarm = alarms.get(id);
    return alarm && rowModelOf(words, alarm, monitor.seriesOf(id));
  });
  const actions = useAlarmActions();
  if (!row) return null;
  return (
    <View style={styles.row}>
      <SwipeToDelete onDelete={() => actions.remove(id)}>
        {(swiping) => <AlarmCard row={row} draggable={draggable} swiping={swiping} />}
      </SwipeToDelete>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingBottom: 10 },
  card: {
    ...depth.card,
    flexDirection: 'row',
    paddingRight: space.md,
    paddingBottom: 2,
    borderLeftWidth: 4,
    borderRadius: corner.card,
    userSelect: 'none',
  },
  gutter: { width: HANDLE_WIDTH },
  handle: { width: HANDLE_WIDTH, height: 64 },
  heading: { paddingTop: space.md },
  trigger: { marginTop: -space.xs },
});
