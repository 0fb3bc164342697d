import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMonitorState, useWords } from '../state/services';
import { useHoldTaps } from '../state/tapGuard';
import { useColors } from '../theme/ThemeContext';
import { corner, space } from '../theme/tokens';
import { IconButton } from './Button';
import { layout } from './layout';
import { TapShield } from './TapShield';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is rendered. It steps aside while an alarm rings. */
export function Sheet({ title, onClose, children }: Props): ReactElement | null {
  const { t } = useWords();
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const animation = useReducedMotion() ? 'none' : 'fade';
  useHoldTaps(title);
  if (useMonitorState((state) => state.ring !== null)) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={animation}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[layout.fill, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[layout.fill, { minHeight: top + space.xxl }]}
        />
        <View style={[styles.sheet, { backgroundColor: colors.card, paddingBottom: bottom }]}>
          <View style={[layout.row, styles.header]}>
            <Text variant="title" role="heading" style={layout.fill}>
              {title}
            </Text>
            <IconButton icon="x" color="muted" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, borderTopLeftRadius: corner.card, borderTopRightRadius: corner.card },
  header: { paddingTop: space.sm, paddingLeft: space.lg, paddingRight: space.xs },
  content: { padding: space.lg, paddingTop: space.xs, gap: space.md },
});
