import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/Button';
import { LimitHint } from '../../components/LimitHint';
import { NumberField } from '../../components/NumberField';
import type { LimitField } from '../../engine/alarm';
import { readNumber } from '../../engine/typed';
import { findProblems } from '../../engine/validation';
import { useMonitorState, useWords } from '../../state/services';
import { useAlarmActions } from '../../state/useAlarmActions';
import { useBackButton } from '../../state/useBackButton';
import { space } from '../../theme/tokens';

export type InlineField = LimitField | 'changeThreshold';

interface Props {
  alarmId: string;
  field: InlineField;
  onDone: () => void;
}

export function InlineEditor({ alarmId, field, onDone }: Props): ReactElement | null {
  const words = useWords();
  const actions = useAlarmActions();
  const alarm = useMonitorState((state) => state.alarms.get(alarmId));
  const [text, setText] = useState(() => (alarm?.[field] ? words.number(alarm[field]) : ''));
  const [tried, setTried] = useState(false);
  useBackButton(useIsFocused() ? onDone : null);
  if (!alarm) return null;

  const unit =
    field === 'changeThreshold' && alarm.changeMode === 'percent' ? '%' : alarm.priceUnit;
  const reading = readNumber(text, words.decimalMark, unit);
  const changes = { [field]: reading.value };
  const problem = reading.problem ?? Object.values(findProblems({ ...alarm, ...changes }))[0];
  const confirm = (): void => {
    if (problem) return setTried(true);
    actions.edit(alarmId, changes);
    onDone();
  };
  return (
    <View style={styles.editor}>
      <NumberField
        autoFocus
        selectTextOnFocus
        submitBehavior="submit"
        label={words.t(`editor.${field}`)}
        unit={unit}
        value={text}
        problem={tried ? problem : undefined}
        onChangeText={setText}
        onSubmitEditing={confirm}
        beside={
          <View style={styles.buttons}>
            <IconButton
              icon="check"
              color="link"
              label={words.t('list.confirm')}
              onPress={confirm}
            />
            <IconButton icon="x" color="muted" label={words.t('common.cancel')} onPress={onDone} />
          </View>
        }
      >
        {field !== 'changeThreshold' && (
          <LimitHint field={field} limit={reading.value} price={alarm.lastPrice} />
        )}
      </NumberField>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { paddingTop: space.sm },
  buttons: { flexDirection: 'row', marginRight: -space.sm },
});
