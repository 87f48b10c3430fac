import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useState } from 'react';
import { Button, StyleSheet, View } from 'react-native';

import { App } from '../src/App';
import { SCENARIOS } from './scenarios';

/** Starts the app with the stand-ins of one scenario. Reload to choose another. */
export function ScenarioPicker() {
  const [appProps, setAppProps] = useState(null);
  if (appProps) return <App {...appProps} />;
  return (
    <View style={styles.list} onLayout={hideSplashScreen}>
      {Object.entries(SCENARIOS).map(([name, createAppProps]) => (
        <Button key={name} title={name} onPress={() => setAppProps(createAppProps())} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, justifyContent: 'center', gap: 12, padding: 32, backgroundColor: 'white' },
});
