import datasetChecksum from '../assets/datasetChecksum.json';
import { MAX_HISTORY_ENTRIES } from '../constants/storage';
import { createMemoryStorage } from './createMemoryStorage';
import {
  createAlkaneFormulas,
  createAttempts,
  createMissedElements,
  createHistory,
  createSampleRecords,
} from './sampleRecords';
import { encodeRecords } from './storedRecords';

function createAppProps(records, storageOptions) {
  return {
    storage: Object.assign(createMemoryStorage(encodeRecords(records)), storageOptions),
    expectedChecksum: datasetChecksum.sha256,
  };
}

/** Each scenario's name, and a function that returns the props for App. */
export const SCENARIOS = {
  'Fresh install': () => createAppProps({}),
  'Sample records': () => createAppProps(createSampleRecords()),
  'Full history': () =>
    createAppProps({ history: createHistory(createAlkaneFormulas(MAX_HISTORY_ENTRIES)) }),
  'Many quiz attempts': () =>
    createAppProps({
      attempts: createAttempts(5000),
      missedElements: createMissedElements([104, 59, 51, 19, 74, 80, 82, 50, 47, 110, 11, 26]),
    }),
  'Rejected writes': () => createAppProps(createSampleRecords(), { shouldRejectWrites: true }),
  'Rejected reads': () => createAppProps(createSampleRecords(), { shouldRejectReads: true }),
  'Wrong checksum': () => ({ ...createAppProps({}), expectedChecksum: 'wrong' }),
};
