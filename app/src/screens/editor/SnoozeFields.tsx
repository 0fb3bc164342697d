import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '../../components/Card';
import { DurationRow } from '../../components/DurationRow';
import { FieldNote } from '../../components/Field';
import { NumberField } from '../../components/NumberField';
import { SwitchRow } from '../../components/Row';
import { boundsOf, retracePrice, ringsOtherWay } from '../../engine/trigger';
import { describeAutoSnooze } from '../../i18n/statusWording';
import { useSettings, useWords } from '../../state/services';
import { space } from '../../theme/tokens';
import type { SectionProps } from './form';
import { PriceSentence } from './PriceSentence';
import { useChoice, useTyped } from './useFormField';

function QuietPrices({ draft, problems, price, forecast }: SectionProps): ReactElement | null {
  const { t } = useWords();
  const { retracePercent, upperLimit, lowerLimit, changeThreshold } = problems;
  if (retracePercent ?? upperLimit ?? lowerLimit ?? changeThreshold) return null;

  const baseline = draft.type === 'change' ? (forecast?.baseline ?? price) : null;
  const bounds = boundsOf(draft, baseline);
  const sides = (['up', 'down'] as const).flatMap((direction) => {
    const triggerPrice = bounds[direction];
    if (triggerPrice === null) return [];
    return {
      direction,
      price: retracePrice({ direction, triggerPrice }, draft.retracePercent, baseline),
    };
  });
  const stopsAtBaseline = sides.some((side) => side.price === baseline);
  const passesOtherLimit = sides.some((side) => ringsOtherWay(draft, side.direction, side.price));
  return (
    <View>
      {sides.map((side) => (
        <FieldNote key={side.direction}>
          <PriceSentence sentence={`editor.quietAt.${side.direction}`} prices={side} />
        </FieldNote>
      ))}
      <FieldNote color="warning">{stopsAtBaseline && t('editor.stopsAtBaseline')}</FieldNote>
      <FieldNote color="warning">{passesOtherLimit && t('editor.pastOtherLimit')}</FieldNote>
    </View>
  );
}

export function SnoozeFields(props: SectionProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const settings = useSettings();
  const onRetrace = useChoice('snoozeOnRetrace');
  const margin = useTyped('retracePercent');
  const specials = [null, 0].map((value) => ({
    value,
    label: describeAutoSnooze(words, value, settings),
  }));
  const { problems, errors } = props;
  const outOfRange = problems.retracePercent === 'retraceOutOfRange' && margin.value !== '';
  return (
    <RowGroup>
      <View>
        <SwitchRow
          {...onRetrace}
          label={t('settings.snoozeOnRetrace')}
          hint={t('editor.retraceHint')}
        />
        {onRetrace.value && (
          <View style={styles.margin}>
            <NumberField
              {...margin}
              label={t('editor.retraceMargin')}
              unit="%"
              problem={(outOfRange ? problems : errors).retracePercent}
            >
              <QuietPrices {...props} />
            </NumberField>
          </View>
        )}
      </View>
      <DurationRow
        {...useChoice('autoSnoozeMin')}
        label={t('settings.autoSnooze')}
        scale="minutes"
        specials={specials}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ margin: { paddingTop: space.xs, paddingBottom: space.md } });
