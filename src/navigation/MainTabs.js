import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { enableScreens, screensEnabled } from 'react-native-screens';

import { TAB_ROUTES } from '../../constants/routes';
import { useWindowClass } from '../hooks/useWindowClass';
import { FavouritesScreen } from '../screens/Favourites/FavouritesScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TableScreen } from '../screens/Table/TableScreen';
import { ToolsScreen } from '../screens/Tools/ToolsScreen';
import { TabBar } from './TabBar';
import { TabScreenLayout } from './TabScreenLayout';

// The default on phones. A browser would otherwise keep hidden tabs within reach of the Tab key.
if (!screensEnabled()) enableScreens();

const Tabs = createBottomTabNavigator();

export function MainTabs() {
  // A phone on its side has width to spare and no height, so the tabs move to its side.
  const { isShort } = useWindowClass();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} isVertical={isShort} />}
      screenLayout={({ children }) => <TabScreenLayout>{children}</TabScreenLayout>}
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
