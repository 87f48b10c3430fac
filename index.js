import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import datasetChecksum from './assets/datasetChecksum.json';
import { App } from './src/App';

function Root() {
  return <App storage={AsyncStorage} expectedChecksum={datasetChecksum.sha256} />;
}

registerRootComponent(Root);
