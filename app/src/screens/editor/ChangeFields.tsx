import type { ReactElement } from 'react';

import { Divider } from '../../components/Card';
import { DurationField } from '../../components/DurationField';
import { FieldNote } from '../../components/Field';
import { NumberField } from '../../components/NumberField';
import { SaveWarning } from '../../components/SaveWarning';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { boundsOf } from '../../engine/trigger';
import { describeWait } from '../../i18n/statusWording';
import { useWords } from '../../state/services';
import { FRAME_PRESETS, type SectionProps } from './form';
import { IntervalField } from './IntervalField';
import { PriceSentence } from './PriceSentence';
import { useChoice, useTyped } from './useFormField';

function TriggerSentence({ draft, price, forecast }: SectionProps): ReactElement | null {
  const words = useWords();
  const { t } = words;
  if (!forecast) return null;
  const { baseline, readyInMs } = forecast;
  const from = baseline ?? price;
  const bounds = boundsOf(draft, from);
  const origin = from === price ? 'fromPrice' : 'fromBaseline';
  const readiness =
    readyInMs > 0
      ? t('editor.readyIn', { duration: describeWait(words, readyInMs) })
      : t('editor.readyNow');
  return (
    <>
      <Divider />
      <FieldNote>
        {from !== null && (
          <>
            <PriceSentence
              sentence={
                bounds.down === null ? `editor.triggerUp.${origin}` : `editor.triggers.${origin}`
              }
              prices={{ ...bounds, price: from }}
            />{' '}
          </>
        )}
        {forecast.state === 'active' && !forecast.ringsAtOnce && readiness}
      </FieldNote>
      <SaveWarning type="change" forecast={forecast} />
    </>
  );
}

export function ChangeFields(props: SectionProps): ReactElement {
  const { draft, errors } = props;
  const words = useWords();
  const { t } = words;
  const threshold = useTyped('changeThreshold');
  const mode = useChoice('changeMode');
  const preset = useChoice('framePreset');
  const frame = useTyped('timeFrameSec');
  const frameUnit = useChoice('frameUnit');

  const modes = [
    { value: 'percent', label: '%' },
    { value: 'amount', label: draft.priceUnit },
  ] as const;
  const frames = [
    ...FRAME_PRESETS.map((value) => ({ value, label: words.duration(value) })),
    { value: null, label: t('common.other') },
  ];
  return (
    <>
      <NumberField
        {...threshold}
        label={t('editor.changeThreshold')}
        unit={mode.value === 'percent' ? '%' : draft.priceUnit}
        hideUnit
        problem={errors.changeThreshold}
        beside={<Segmented {...mode} label={t('editor.mode')} options={modes} />}
      />
      <Text variant="overline" color="muted">
        {t('editor.within')}
      </Text>
      <Segmented {...preset} label={t('editor.within')} options={frames} />
      {preset.value === null && (
        <DurationField
          {...frame}
          label={t('editor.frame')}
          problem={errors.timeFrameSec}
          units={['s', 'min', 'h']}
          unit={frameUnit.value}
          onUnitChange={frameUnit.onChange}
        />
      )}
      <IntervalField {...props} />
      <TriggerSentence {...props} />
    </>
  );
}
