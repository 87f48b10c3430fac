import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// The preset's mock of expo-crypto returns empty strings.
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
    randomUUID,
  };
});

// The preset has no app config.
jest.mock('expo-constants', () => ({ expoConfig: require('../../app.json').expo }));

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
}));

// Jest has no layout engine, so a measured view takes the size of the window.
jest.mock('../../src/hooks/useLayoutSize', () => {
  const { useWindowDimensions } = require('react-native');
  return { useLayoutSize: () => [useWindowDimensions(), undefined] };
});

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
});
