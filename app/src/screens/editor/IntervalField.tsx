import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DurationRow } from '../../components/DurationRow';
import { FieldNote } from '../../components/Field';
import { useWords } from '../../state/services';
import type { SectionProps } from './form';
import { useChoice } from './useFormField';

export function IntervalField({ draft, problems }: SectionProps): ReactElement {
  const { t } = useWords();
  const { onChange } = useChoice('updateIntervalSec');
  const problem = problems.updateIntervalSec;
  return (
    <View>
      <DurationRow
        label={t('editor.interval')}
        scale="interval"
        value={draft.updateIntervalSec}
        onChange={onChange}
      />
      <FieldNote color="down">{problem && t(`problem.${problem}`)}</FieldNote>
    </View>
  );
}
