import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useWords } from '../state/services';
import { useColors } from '../theme/ThemeContext';
import { space } from '../theme/tokens';
import { IconButton } from './Button';
import { Divider } from './Card';
import { layout } from './layout';
import { Text } from './Text';

interface Props {
  title: string;
  besideTitle?: ReactNode;
  subtitle?: ReactNode;
  /** Without it, the header opens the drawer. */
  onBack?: () => void;
  trailing?: ReactNode;
  children: ReactNode;
}

/** A header and a body, clear of the system's bars and of the keyboard. */
export function Screen({
  title,
  besideTitle,
  subtitle,
  onBack,
  trailing,
  children,
}: Props): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const openDrawer = (): void => navigation.dispatch(DrawerActions.openDrawer());
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[layout.fill, { backgroundColor: useColors().background }]}
    >
      <SafeAreaView role="main" style={layout.fill}>
        <View style={styles.header}>
          {onBack ? (
            <IconButton icon="arrowLeft" label={t('nav.back')} onPress={onBack} />
          ) : (
            <IconButton icon="menu" label={t('nav.menu')} onPress={openDrawer} />
          )}
          <View style={layout.fill}>
            <View style={[layout.spread, styles.title]}>
              <Text variant="title" role="heading" style={layout.shrink}>
                {title}
              </Text>
              {besideTitle}
            </View>
            {!!subtitle && (
              <Text variant="caption" color="muted">
                {subtitle}
              </Text>
            )}
          </View>
          {trailing}
        </View>
        <Divider />
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  title: { paddingRight: space.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 64,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
  },
});
