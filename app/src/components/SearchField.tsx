import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_NOTE_LENGTH } from '../engine/limits';
import { useWords } from '../state/services';
import { space } from '../theme/tokens';
import { IconButton } from './Button';
import { EmptyState } from './EmptyState';
import { Field } from './Field';
import { Icon } from './Icon';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, value, onChange }: Props): ReactElement {
  const { t } = useWords();
  const clear = (
    <View style={styles.clear}>
      <IconButton
        icon="x"
        color="muted"
        label={t('common.clearSearch')}
        onPress={() => onChange('')}
      />
    </View>
  );
  return (
    <Field
      label={label}
      hideLabel
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_NOTE_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" />}
      trailing={value !== '' && clear}
    />
  );
}

export function NoMatch({ query }: { query: string }): ReactElement {
  const { t } = useWords();
  return (
    <EmptyState
      icon="searchX"
      title={t('common.noMatch', { query: query.trim() })}
      body={t('common.noMatchHint')}
    />
  );
}

const styles = StyleSheet.create({ clear: { marginRight: -space.md } });
