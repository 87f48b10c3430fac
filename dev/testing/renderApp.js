import { act, render } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { Profiler } from 'react';
import { Dimensions } from 'react-native';

import datasetChecksum from '../../assets/datasetChecksum.json';
import { App } from '../../src/App';
import { createMemoryStorage } from '../createMemoryStorage';
import { encodeRecords } from '../storedRecords';

/** Runs the timers, animation frames and promises of the next `durationMs`. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Starts the whole app, with the real navigator and dataset, on an in-memory storage that holds
 * `records`. Returns the storage and `onCommit`, a mock that is called at every React commit.
 */
export async function renderApp({
  records = {},
  storage = createMemoryStorage(encodeRecords(records)),
  locale = 'en-GB',
  windowSize,
  expectedChecksum = datasetChecksum.sha256,
} = {}) {
  getLocales.mockReturnValue([{ languageTag: locale }]);
  if (windowSize) Dimensions.set({ window: { ...Dimensions.get('window'), ...windowSize } });
  const onCommit = jest.fn();
  await render(
    <Profiler id="app" onRender={onCommit}>
      <App storage={storage} expectedChecksum={expectedChecksum} />
    </Profiler>,
  );
  await advanceTime(50);
  return { storage, onCommit };
}
