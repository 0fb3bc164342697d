import { useContext, useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { marketTitle } from '../i18n/marketWording';
import { useWords } from '../state/services';
import { showToast, useToasts } from '../state/toast';
import { useAlarmActions } from '../state/useAlarmActions';
import { SchemeContext, useColors } from '../theme/ThemeContext';
import { corner, depth, space } from '../theme/tokens';
import { LinkButton } from './Button';
import { layout } from './layout';
import { Text } from './Text';

const MESSAGE_MS = 4000;
const UNDO_MS = 10_000;
/** Clears the create button and the editor's Save. */
const LIFT = 88;

interface Props {
  message: string;
  onExpire: () => void;
  action?: ReactElement;
}

function Toast({ message, onExpire, action }: Props): ReactElement {
  const backgroundColor = useColors().raised;
  const shownMs = action ? UNDO_MS : MESSAGE_MS;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(onExpire, shownMs);
    return () => clearTimeout(timer);
  }, [message, onExpire, shownMs]);
  return (
    <View
      role="status"
      style={[layout.row, styles.toast, !action && styles.untouchable, { backgroundColor }]}
    >
      <Text style={styles.message}>{message}</Text>
      {action}
    </View>
  );
}

const hideMessage = (): void => showToast(null);
const forgetDeleted = (): void => useToasts.setState({ deleted: [] });

export function ToastHost(): ReactElement {
  const words = useWords();
  const { t } = words;
  const { message, deleted } = useToasts();
  const { undoDeletes } = useAlarmActions();
  const inverse = useContext(SchemeContext) === 'dark' ? 'light' : 'dark';
  const bottom = useSafeAreaInsets().bottom + LIFT;
  const [last, earlier] = deleted;
  return (
    <SchemeContext value={inverse}>
      <View style={[layout.stack, styles.host, { bottom }]}>
        {message !== null && <Toast message={message} onExpire={hideMessage} />}
        {last && (
          <Toast
            message={
              earlier
                ? t('list.deletedSeveral', { count: deleted.length })
                : t('list.deleted', { pair: marketTitle(words, last.alarm) })
            }
            onExpire={forgetDeleted}
            action={<LinkButton label={t('common.undo')} onPress={undoDeletes} />}
          />
        )}
      </View>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: space.lg, right: space.lg, pointerEvents: 'box-none' },
  toast: {
    ...depth.floating,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderRadius: corner.button,
  },
  untouchable: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: space.md },
});
