import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { marketKey, type AlarmDraft } from '../../engine/alarm';
import { pickMarket } from '../../engine/market';
import { joinFacts } from '../../i18n/words';
import type { StackRoutes } from '../../navigation/routes';
import { useServices, useSettings, useWords } from '../../state/services';
import { useHoldTaps } from '../../state/tapGuard';
import { useAlarmActions } from '../../state/useAlarmActions';
import { AlarmForm } from './AlarmForm';
import { ExchangePicker } from './ExchangePicker';
import { formSchema, initialValues, type FormValues } from './form';
import { PairPicker } from './PairPicker';

type Step = 'exchange' | 'pair' | 'fields';

/** Three steps around one form, so that going back a step keeps what was typed. */
export function EditorScreen({
  route,
  navigation,
}: NativeStackScreenProps<StackRoutes, 'Editor'>): ReactElement {
  const words = useWords();
  const { t } = words;
  const { monitor } = useServices();
  const { defaultIntervalSec } = useSettings();
  const actions = useAlarmActions();

  const [original] = useState(() =>
    monitor.store.getState().alarms.get(route.params.alarmId ?? ''),
  );
  const [market, setMarket] = useState(original && pickMarket(original));
  const [exchange, setExchange] = useState({ id: '', name: '' });
  const [exchangeQuery, setExchangeQuery] = useState('');
  const [pairQuery, setPairQuery] = useState('');
  const [step, setStep] = useState<Step>(original ? 'fields' : 'exchange');
  const [exit, setExit] = useState<'asking' | 'cancelled' | 'done' | null>(null);

  const saved = useRef(false);
  useHoldTaps(step);

  const context = market && { market, decimalMark: words.decimalMark, defaultIntervalSec };
  const form = useForm<FormValues, unknown, AlarmDraft>({
    defaultValues: initialValues(words, original),
    resolver: context && zodResolver(formSchema(context)),
  });

  const order: Step[] = original ? ['fields', 'exchange', 'pair'] : ['exchange', 'pair', 'fields'];
  const previousStep = order[order.indexOf(step) - 1];
  const marketChanged = !!original && !!market && marketKey(original) !== marketKey(market);
  const hasChanges = form.formState.isDirty || marketChanged;
  const closing = exit === 'cancelled' || exit === 'done';
  usePreventRemove(!closing && (previousStep !== undefined || hasChanges), () =>
    previousStep ? setStep(previousStep) : setExit('asking'),
  );
  useEffect(() => {
    if (exit === 'cancelled') navigation.goBack();
    if (exit === 'done') navigation.popToTop();
  }, [exit, navigation]);

  const back = (): void => navigation.goBack();
  const leave = (): void => setExit('cancelled');
  const save = (draft: AlarmDraft): void => {
    // A second tap, before the screen has left, must not make a second alarm.
    if (saved.current) return;
    if (original) actions.edit(original.id, draft);
    else if (!actions.create(draft)) return;
    saved.current = true;
    setExit('done');
  };

  return (
    <FormProvider {...form}>
      {step === 'exchange' && (
        <Screen
          title={t('picker.exchangeTitle')}
          subtitle={t('editor.step', { step: 1 })}
          onBack={back}
        >
          <ExchangePicker
            query={exchangeQuery}
            onQueryChange={setExchangeQuery}
            onPick={(picked) => {
              setExchange(picked);
              setStep('pair');
            }}
          />
        </Screen>
      )}
      {step === 'pair' && (
        <Screen
          title={t('picker.pairTitle')}
          subtitle={joinFacts(t('editor.step', { step: 2 }), exchange.name)}
          onBack={back}
        >
          <PairPicker
            exchange={exchange}
            query={pairQuery}
            onQueryChange={setPairQuery}
            onPick={(picked) => {
              setMarket(picked);
              setStep('fields');
            }}
          />
        </Screen>
      )}
      {step === 'fields' && context && (
        <AlarmForm
          alarmId={original?.id}
          context={context}
          onBack={back}
          onChangeMarket={() => setStep('exchange')}
          onSave={save}
          onCancel={leave}
          onDelete={(id) => {
            actions.remove(id);
            setExit('done');
          }}
        />
      )}
      {exit === 'asking' && (
        <Sheet title={t('editor.discardTitle')} onClose={() => setExit(null)}>
          <Text color="muted">{t('editor.discardBody')}</Text>
          <Button kind="primary" label={t('editor.keepEditing')} onPress={() => setExit(null)} />
          <Button kind="danger" label={t('editor.discard')} onPress={leave} />
        </Sheet>
      )}
    </FormProvider>
  );
}
