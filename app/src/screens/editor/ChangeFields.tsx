import type { ReactElement } from 'react';

import { Divider } from '../../components/Card';
import { DurationField } from '../../components/DurationField';
import { FieldNote } from '../../components/Field';
import { NumberField } from '../../components/NumberField';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { marketKey } from '../../engine/alarm';
import { boundsOf } from '../../engine/trigger';
import { warmUpLeftMs } from '../../engine/window';
import { describeWait } from '../../i18n/statusWording';
import { useServices, useWords } from '../../state/services';
import { useLive } from '../../state/useLive';
import { FRAME_PRESETS, type SectionProps } from './form';
import { IntervalField } from './IntervalField';
import { PriceSentence } from './PriceSentence';
import { useChoice, useTyped } from './useFormField';

interface Props extends SectionProps {
  alarmId: string | undefined;
}

function Forecast({ alarmId, draft, price }: Props): ReactElement {
  const words = useWords();
  const { monitor } = useServices();
  const readiness = useLive((now, { alarms }) => {
    const alarm = alarms.get(alarmId ?? '');
    const leftMs =
      alarm && marketKey(alarm) === marketKey(draft)
        ? warmUpLeftMs(alarm, monitor.seriesOf(alarm.id), now, { ...alarm, ...draft })
        : (draft.timeFrameSec ?? 0) * 1000;
    if (leftMs === 0) return words.t('editor.readyNow');
    return words.t('editor.readyIn', { duration: describeWait(words, leftMs) });
  });
  const bounds = boundsOf(draft, price);
  return (
    <>
      <Divider />
      <FieldNote>
        {price !== null && (
          <>
            <PriceSentence
              sentence={bounds.down === null ? 'editor.triggerUp' : 'editor.triggers'}
              prices={bounds}
            />{' '}
          </>
        )}
        {readiness}
      </FieldNote>
    </>
  );
}

export function ChangeFields(props: Props): ReactElement {
  const { draft, problems, errors } = props;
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
      {!problems.changeThreshold && !problems.timeFrameSec && <Forecast {...props} />}
    </>
  );
}
