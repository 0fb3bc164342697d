import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '../../components/Card';
import { FieldNote } from '../../components/Field';
import { layout } from '../../components/layout';
import { RingtoneRow } from '../../components/ringtone/RingtoneRow';
import { Segmented } from '../../components/Segmented';
import { TestRingRow } from '../../components/TestRingRow';
import { Text } from '../../components/Text';
import { isUnnoticed } from '../../engine/sound';
import { useSettings, useWords } from '../../state/services';
import { space } from '../../theme/tokens';
import type { SectionProps } from './form';
import { useChoice } from './useFormField';

interface OverrideProps {
  field: 'soundOverride' | 'vibrateOverride';
  label: string;
  setting: boolean;
}

function Override({ field, label, setting }: OverrideProps): ReactElement {
  const { t } = useWords();
  const options = [
    { value: null, label: t(setting ? 'common.defaultOn' : 'common.defaultOff') },
    { value: true, label: t('common.on') },
    { value: false, label: t('common.off') },
  ];
  return (
    <View style={[layout.spread, styles.override]}>
      <Text style={styles.label}>{label}</Text>
      <Segmented {...useChoice(field)} label={label} options={options} style={styles.choices} />
    </View>
  );
}

export function SoundFields({ draft }: SectionProps): ReactElement {
  const { t } = useWords();
  const settings = useSettings();
  return (
    <Card style={styles.card}>
      <Override field="soundOverride" label={t('settings.sound')} setting={settings.soundOn} />
      <Override
        field="vibrateOverride"
        label={t('settings.vibration')}
        setting={settings.vibrateOn}
      />
      <FieldNote color="warning">{isUnnoticed(draft, settings) && t('editor.unnoticed')}</FieldNote>
      <View>
        <RingtoneRow {...useChoice('ringtoneUri')} followsSetting />
        <Divider />
        <TestRingRow draft={draft} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs },
  override: { rowGap: space.xs },
  label: { minWidth: 70 },
  choices: { flexGrow: 1, maxWidth: '100%' },
});
