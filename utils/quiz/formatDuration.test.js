import { getTranslator } from '../dataset/translations';
import { formatDuration } from './formatDuration';

test.each([
  [59, 'en', '59\u00A0s'],
  [60, 'en', '1\u00A0min\u00A00\u00A0s'],
  [67, 'ja', '1分7秒'],
])('formats %i seconds in %s', (durationSec, language, expectedText) => {
  expect(formatDuration(durationSec, getTranslator(language))).toBe(expectedText);
});
