import { useContext, useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { showToast, useToast } from '../state/toast';
import { SchemeContext } from '../theme/ThemeContext';
import { corner, depth, PALETTES, space } from '../theme/tokens';
import { LinkButton } from './Button';
import { layout } from './layout';
import { Text } from './Text';

const SHOWN_MS = { plain: 4000, withAction: 10_000 };
/** Clears the create button and the editor's Save. */
const LIFT = 88;

export function ToastHost(): ReactElement | null {
  const { toast } = useToast();
  const inverse = useContext(SchemeContext) === 'dark' ? 'light' : 'dark';
  const bottom = useSafeAreaInsets().bottom + LIFT;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => showToast(null),
      SHOWN_MS[toast.action ? 'withAction' : 'plain'],
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  const act = (): void => {
    showToast(null);
    action?.run();
  };
  return (
    <SchemeContext value={inverse}>
      <View
        role="status"
        style={[layout.row, styles.toast, { bottom, backgroundColor: PALETTES[inverse].raised }]}
      >
        <Text style={styles.message}>{message}</Text>
        {action && <LinkButton label={action.label} onPress={act} />}
      </View>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...depth.floating,
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderRadius: corner.button,
  },
  message: { flex: 1, paddingVertical: space.md },
});
