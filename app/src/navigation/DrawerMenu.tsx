import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { BelfryMark } from '../components/BelfryMark';
import { Icon } from '../components/Icon';
import { layout } from '../components/layout';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useWords } from '../state/services';
import { useColors } from '../theme/ThemeContext';
import { corner, space, tint } from '../theme/tokens';

const ITEMS = [
  ['alarms', 'bell'],
  ['settings', 'settings'],
  ['about', 'info'],
] as const;

export function DrawerMenu({ state, navigation }: DrawerContentComponentProps): ReactElement {
  const { t } = useWords();
  const backgroundColor = tint(useColors().link);
  const closed = useDrawerStatus() === 'closed';
  return (
    <SafeAreaView role="navigation" aria-hidden={closed} style={styles.menu}>
      <View style={[layout.row, styles.brand]}>
        <BelfryMark size={40} />
        <Text variant="title">{t('app.name')}</Text>
      </View>
      {ITEMS.map(([route, icon]) => {
        const current = state.routeNames[state.index] === route;
        return (
          <Touchable
            key={route}
            tabIndex={closed ? -1 : 0}
            accessibilityState={{ selected: current }}
            onPress={() => navigation.navigate(route)}
            style={[layout.row, styles.item, current && { backgroundColor }]}
          >
            <Icon name={icon} color={current ? 'link' : 'muted'} />
            <Text variant="heading" color={current ? 'link' : 'text'} style={layout.fill}>
              {t(`nav.${route}`)}
            </Text>
          </Touchable>
        );
      })}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  menu: { padding: space.md, gap: space.xs },
  brand: { padding: space.xs, marginBottom: space.lg },
  item: { minHeight: 52, gap: space.md, paddingHorizontal: space.lg, borderRadius: corner.button },
});
