import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { PaywallHost } from '../components/billing/PaywallHost';
import { ImportSheetHost } from '../components/import/ImportSheetHost';
import type { RootRoutes, TabRoutes } from '../components/navigation/routes';
import { TabBar } from '../components/navigation/TabBar';
import { EditScreen } from '../components/screens/EditScreen';
import { LibraryScreen } from '../components/screens/LibraryScreen';
import { PlayerScreen } from '../components/screens/PlayerScreen';
import { SettingsScreen } from '../components/screens/SettingsScreen';
import { DialogHost } from '../components/ui/DialogHost';
import { ToastHost } from '../components/ui/ToastHost';
import { useColors } from '../theme/theme';

const Stack = createNativeStackNavigator<RootRoutes>();
const Tabs = createBottomTabNavigator<TabRoutes>();

function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

export function AppNavigation(): ReactElement {
  const { background } = useColors();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <BottomSheetModalProvider>
        {/* No screen is a native modal, because that would cover the sheets. */}
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="Player"
            component={PlayerScreen}
            options={{ animation: 'slide_from_bottom', fullScreenGestureEnabled: false }}
          />
          <Stack.Screen
            name="Edit"
            component={EditScreen}
            options={{ fullScreenGestureEnabled: false }}
          />
        </Stack.Navigator>
        <ImportSheetHost />
        <PaywallHost />
      </BottomSheetModalProvider>
      <DialogHost />
      <ToastHost />
    </NavigationContainer>
  );
}
