import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/Button';
import { LimitHint } from '../../components/LimitHint';
import { NumberField } from '../../components/NumberField';
import { SaveWarning } from '../../components/SaveWarning';
import type { Alarm } from '../../engine/alarm';
import { readNumber } from '../../engine/typed';
import { findProblems } from '../../engine/validation';
import { setInlineEdit, type InlineEdit } from '../../state/inlineEdits';
import { useWords } from '../../state/services';
import { useAlarmActions } from '../../state/useAlarmActions';
import { useBackButton } from '../../state/useBackButton';
import { useForecast } from '../../state/useForecast';
import { space } from '../../theme/tokens';

interface Props {
  alarm: Alarm;
  edit: InlineEdit;
  autoFocus: boolean;
}

export function InlineEditor({ alarm, edit, autoFocus }: Props): ReactElement {
  const words = useWords();
  const actions = useAlarmActions();
  const { field } = edit;
  const text = edit.text ?? (alarm[field] ? words.number(alarm[field]) : '');
  const [tried, setTried] = useState(false);
  const cancel = useCallback(() => setInlineEdit(alarm.id, undefined), [alarm.id]);
  useBackButton(useIsFocused() ? cancel : null);

  const unit =
    field === 'changeThreshold' && alarm.changeMode === 'percent' ? '%' : alarm.priceUnit;
  const reading = readNumber(text, words.decimalMark, unit);
  const changes = { [field]: reading.value };
  const draft = { ...alarm, ...changes };
  const problem = reading.problem ?? Object.values(findProblems(draft))[0];
  const forecast = useForecast(alarm.id, draft, alarm.lastPrice);
  const confirm = (): void => {
    if (problem) return setTried(true);
    actions.edit(alarm.id, changes);
  };
  return (
    <View style={styles.editor}>
      <NumberField
        autoFocus={autoFocus}
        selectTextOnFocus
        submitBehavior="submit"
        label={words.t(`editor.${field}`)}
        unit={unit}
        value={text}
        problem={tried ? problem : undefined}
        onChangeText={(typed) => setInlineEdit(alarm.id, { field, text: typed })}
        onSubmitEditing={confirm}
        beside={
          <View style={styles.buttons}>
            <IconButton
              icon="check"
              color="link"
              label={words.t('list.confirm')}
              onPress={confirm}
            />
            <IconButton icon="x" color="muted" label={words.t('common.cancel')} onPress={cancel} />
          </View>
        }
      >
        {field !== 'changeThreshold' && <LimitHint limit={reading.value} price={alarm.lastPrice} />}
        <SaveWarning type={alarm.type} forecast={problem ? null : forecast} />
      </NumberField>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { paddingTop: space.sm },
  buttons: { flexDirection: 'row', marginRight: -space.sm },
});
