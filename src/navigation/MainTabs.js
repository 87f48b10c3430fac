import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_ROUTES } from '../../constants/routes';
import { useWindowClass } from '../hooks/useWindowClass';
import { FavouritesScreen } from '../screens/Favourites/FavouritesScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TableScreen } from '../screens/Table/TableScreen';
import { ToolsScreen } from '../screens/Tools/ToolsScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

/** Removes the inset that the tab bar covers, so that a screen does not pad for it again. */
function TabContentInsets({ children }) {
  const insets = useSafeAreaInsets();
  const { isShort } = useWindowClass();
  const contentInsets = useMemo(
    () => ({ ...insets, [isShort ? 'left' : 'bottom']: 0 }),
    [insets, isShort],
  );
  return <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>;
}

export function MainTabs() {
  // A phone on its side has width to spare and no height, so the tabs move to its side.
  const { isShort } = useWindowClass();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} isVertical={isShort} />}
      screenLayout={({ children }) => <TabContentInsets>{children}</TabContentInsets>}
      screenOptions={{ headerShown: false, tabBarPosition: isShort ? 'left' : 'bottom' }}
    >
      <Tabs.Screen name={TAB_ROUTES.table} getComponent={() => TableScreen} />
      <Tabs.Screen name={TAB_ROUTES.search} getComponent={() => SearchScreen} />
      <Tabs.Screen name={TAB_ROUTES.tools} getComponent={() => ToolsScreen} />
      <Tabs.Screen name={TAB_ROUTES.favourites} getComponent={() => FavouritesScreen} />
      <Tabs.Screen name={TAB_ROUTES.settings} getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}
