import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Ringtone } from '../../engine/settings';
import { MAX_RINGTONE_MB } from '../../engine/limits';
import { BUILT_IN_TONES, builtInUri, DEFAULT_TONE_URI } from '../../engine/sound';
import { RingtoneLibrary, type Addition, type Refusal } from '../../state/RingtoneLibrary';
import { useServices, useSettings, useWords } from '../../state/services';
import { Button } from '../Button';
import { SectionTitle } from '../Card';
import { FieldNote } from '../Field';
import { PressRow, RadioRow } from '../Row';
import { Sheet } from '../Sheet';
import { RemoveRingtone } from './RemoveRingtone';
import { ToneOption } from './ToneOption';
import { usePreview } from './usePreview';

interface Props {
  value: string | null;
  /** For an alarm: the name of the choice that follows the setting. */
  defaultLabel: string | null;
  onChange: (uri: string | null) => void;
  onClose: () => void;
}

export function RingtoneSheet({ value, defaultLabel, onChange, onClose }: Props): ReactElement {
  const { t } = useWords();
  const { monitor, ports } = useServices();
  const { ringtones } = useSettings();
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const [adding, setAdding] = useState(false);
  const [removing, setRemoving] = useState<Ringtone | null>(null);
  const [playing, setPlaying] = usePreview(useCallback(() => setRefusal('unreadable'), []));
  const library = new RingtoneLibrary(monitor, ports.ringtones);

  const add = async (addition: Promise<Addition>): Promise<void> => {
    setPlaying(null);
    setRefusal(null);
    setAdding(true);
    const result = await addition;
    setAdding(false);
    if (!result) return;
    if ('refusal' in result) return setRefusal(result.refusal);
    onChange(result.uri);
    // Only an ear can tell that a sound is too quiet to wake anyone.
    setPlaying(result.uri);
  };

  if (removing) {
    const { uri, name } = removing;
    const cancel = (): void => setRemoving(null);
    const remove = (): void => {
      if (value === uri) onChange(null);
      library.remove(uri).catch(console.error);
      cancel();
    };
    return (
      <Sheet title={t('ringtone.removeNamed', { name })} onClose={cancel}>
        <RemoveRingtone uri={uri} onRemove={remove} onCancel={cancel} />
      </Sheet>
    );
  }

  const chosen = value ?? (defaultLabel === null ? DEFAULT_TONE_URI : null);
  const preview = (uri: string | null): void => {
    setRefusal(null);
    setPlaying(uri);
  };
  const option = (uri: string, onRemove?: () => void): ReactElement => (
    <ToneOption
      key={uri}
      uri={uri}
      selected={uri === chosen}
      playing={uri === playing}
      onSelect={() => onChange(uri)}
      onTogglePreview={() => preview(uri === playing ? null : uri)}
      onRemove={onRemove}
    />
  );
  const askToRemove = (ringtone: Ringtone): void => {
    preview(null);
    setRemoving(ringtone);
  };
  return (
    <Sheet title={t('settings.ringtone')} onClose={onClose}>
      {defaultLabel !== null && (
        <RadioRow label={defaultLabel} selected={value === null} onPress={() => onChange(null)} />
      )}
      <View>
        <SectionTitle>{t('app.name')}</SectionTitle>
        {BUILT_IN_TONES.map((tone) => option(builtInUri(tone)))}
      </View>
      <View>
        <SectionTitle>{t('ringtone.onThisPhone')}</SectionTitle>
        {ringtones.map((ringtone) => option(ringtone.uri, () => askToRemove(ringtone)))}
        {ports.ringtones.pickSystemSound && (
          <PressRow
            label={t('ringtone.systemSounds')}
            onPress={() => void add(library.addSystemSound())}
          />
        )}
      </View>
      <FieldNote color="down">
        {refusal && t(`ringtone.refused.${refusal}`, { max: MAX_RINGTONE_MB })}
      </FieldNote>
      <Button
        icon="folderOpen"
        label={t('ringtone.chooseFile')}
        disabled={adding}
        onPress={() => void add(library.addFile())}
      />
    </Sheet>
  );
}
