import { useRef, type ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card, Divider, RowGroup } from '../../components/Card';
import { Field } from '../../components/Field';
import { layout } from '../../components/layout';
import { PressRow } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import type { AlarmDraft } from '../../engine/alarm';
import { marketDetail, marketTitle } from '../../i18n/marketWording';
import { joinFacts } from '../../i18n/words';
import { useLivePrice } from '../../state/marketQueries';
import { useWords } from '../../state/services';
import { useForecast } from '../../state/useForecast';
import { useColors } from '../../theme/ThemeContext';
import { space } from '../../theme/tokens';
import { ChangeFields } from './ChangeFields';
import { readForm, type FormContext, type FormValues } from './form';
import { HitFields } from './HitFields';
import { SnoozeFields } from './SnoozeFields';
import { SoundFields } from './SoundFields';
import { useChoice, useTyped } from './useFormField';

function NoteField({ tooLong }: { tooLong: boolean }): ReactElement {
  const { t } = useWords();
  return (
    <Card>
      <Field
        {...useTyped('note')}
        multiline
        label={t('editor.note')}
        placeholder={t('editor.notePlaceholder')}
        error={tooLong ? t('problem.noteTooLong') : null}
      />
    </Card>
  );
}

interface Props {
  /** Undefined for a new alarm. */
  alarmId: string | undefined;
  context: FormContext;
  onBack: () => void;
  onChangeMarket: () => void;
  onSave: (draft: AlarmDraft) => void;
  onCancel: () => void;
  onDelete: (alarmId: string) => void;
}

export function AlarmForm({
  alarmId,
  context,
  onBack,
  onChangeMarket,
  onSave,
  onCancel,
  onDelete,
}: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const { market } = context;
  const scroll = useRef<ScrollView>(null);
  const livePrice = useLivePrice(market);
  const form = useFormContext<FormValues, unknown, AlarmDraft>();
  const { isSubmitted } = useFormState();
  const type = useChoice('type');

  const reading = readForm(useWatch<FormValues>() as FormValues, context);
  const section = {
    ...reading,
    errors: isSubmitted ? reading.problems : {},
    price: livePrice ?? null,
    forecast: useForecast(alarmId, reading.draft, livePrice ?? null),
  };
  const save = (): void => {
    // The form focuses a wrong text field by itself, and the interval is not one.
    if (reading.problems.updateIntervalSec) scroll.current?.scrollTo({ y: 0 });
    void form.handleSubmit(onSave)();
  };

  const title = marketTitle(words, market);
  const stage = alarmId ? t('editor.editing') : t('editor.step', { step: 3 });
  const types = (['hit', 'change'] as const).map((value) => ({ value, label: t(`type.${value}`) }));
  const price = livePrice ? (
    <Text variant="price" testID="live-price" accessibilityHint={t('editor.currentPrice')}>
      {words.price(livePrice)}
    </Text>
  ) : (
    <Text variant="caption" color="muted">
      {t(livePrice === null ? 'editor.noPrice' : 'common.loading')}
    </Text>
  );
  return (
    <Screen
      title={title}
      besideTitle={price}
      subtitle={joinFacts(stage, market.exchangeName, marketDetail(words, market))}
      onBack={onBack}
    >
      <ScrollView
        ref={scroll}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.page}
      >
        <Segmented {...type} label={t('editor.type')} options={types} />
        <Card>
          {type.value === 'hit' ? <HitFields {...section} /> : <ChangeFields {...section} />}
        </Card>
        <SoundFields {...section} />
        <SnoozeFields {...section} />
        <NoteField tooLong={!!reading.problems.note} />
        {alarmId !== undefined && (
          <RowGroup>
            <PressRow
              label={t('editor.market')}
              value={joinFacts(market.exchangeName, title)}
              onPress={onChangeMarket}
            />
            <PressRow
              label={t('editor.delete')}
              color="down"
              icon="trash"
              onPress={() => onDelete(alarmId)}
            />
          </RowGroup>
        )}
      </ScrollView>
      <Divider />
      <View style={[layout.row, styles.footer, { backgroundColor: useColors().card }]}>
        <Button label={t('common.cancel')} onPress={onCancel} style={styles.cancel} />
        <Button kind="primary" label={t('common.save')} onPress={save} style={styles.save} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md },
  cancel: { flexGrow: 1, flexShrink: 1 },
  save: { flexGrow: 4, flexShrink: 1 },
});
