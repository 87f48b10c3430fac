import { preventAutoHideAsync } from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Toast } from './components/Toast';
import { RootStack } from './navigation/RootStack';
import { DatasetErrorScreen } from './screens/DatasetError/DatasetErrorScreen';
import { SettingsProvider } from './startup/SettingsProvider';
import { useStartup } from './startup/useStartup';
import { AppStoreContext } from './store/useAppStore';

preventAutoHideAsync();

/** `storage` has AsyncStorage's getItem, setItem and removeItem. */
export function App({ storage, expectedChecksum }) {
  const startup = useStartup(storage, expectedChecksum);
  if (!startup) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppStoreContext value={startup.store}>
          <SettingsProvider>
            {startup.isIntact ? <RootStack /> : <DatasetErrorScreen />}
            <Toast />
          </SettingsProvider>
        </AppStoreContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
