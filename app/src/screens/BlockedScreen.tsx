import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { useWords } from '../state/services';

interface Props {
  cause: 'noServer' | 'newerFormat' | 'storageUnavailable' | 'crashed';
  onRetry?: () => void;
}

/** Stands in for the whole app when it cannot do its job, and says why. */
export function BlockedScreen({ cause, onRetry }: Props): ReactElement {
  const { t } = useWords();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="triangleAlert"
        title={t(`blocked.${cause}.title`)}
        body={t(`blocked.${cause}.body`)}
      >
        {onRetry && <Button kind="primary" label={t('common.retry')} onPress={onRetry} />}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
