import { createDrawerNavigator } from '@react-navigation/drawer';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';

import { AboutScreen } from '../screens/AboutScreen';
import { DetailScreen } from '../screens/detail/DetailScreen';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { AlarmListScreen } from '../screens/list/AlarmListScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { useWords } from '../state/services';
import { holdTaps } from '../state/tapGuard';
import { useColors } from '../theme/ThemeContext';
import { DrawerMenu } from './DrawerMenu';
import type { DrawerRoutes, StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();
const Drawer = createDrawerNavigator<DrawerRoutes>();

function Home(): ReactElement {
  const { t } = useWords();
  const { scrim } = useColors();
  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: { width: 280 },
        overlayColor: scrim,
        overlayAccessibilityLabel: t('nav.closeMenu'),
      }}
    >
      <Drawer.Screen name="alarms" component={AlarmListScreen} />
      <Drawer.Screen name="settings" component={SettingsScreen} />
      <Drawer.Screen name="about" component={AboutScreen} />
    </Drawer.Navigator>
  );
}

export function Navigation(): ReactElement {
  const { background, card } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background, card } }),
    [background, card],
  );
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onStateChange={() => holdTaps()}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={Home} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Detail" component={DetailScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
