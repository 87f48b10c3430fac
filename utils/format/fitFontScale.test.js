import { MAX_FONT_SCALE } from '../../constants/typography';
import { fitFontScale } from './fitFontScale';
import { estimateTextWidth } from './fitFontSize';

const FONT_SIZE = 15;
const LONG_WORD = 'Elektronenkonfiguration';

test('limits the scale to that at which the longest word fits', () => {
  const maxWidth = 1.5 * estimateTextWidth(LONG_WORD, FONT_SIZE);
  expect(fitFontScale(`Die ${LONG_WORD}`, maxWidth, FONT_SIZE)).toBeCloseTo(1.5);
});

test.each([
  ['short words', 'Share of the mass of the crust'],
  ['Japanese', 'すべての同位体の半減期と壊変'],
])('allows the maximum scale for %s', (_description, text) => {
  expect(fitFontScale(text, 256, FONT_SIZE)).toBe(MAX_FONT_SCALE);
});

test('never returns a scale below 1', () => {
  expect(fitFontScale(LONG_WORD, 50, FONT_SIZE)).toBe(1);
});
