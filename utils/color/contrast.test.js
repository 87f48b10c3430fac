import { CATEGORIES } from '../../constants/categories';
import { PALETTES } from '../../constants/palette';
import { getContrastRatio } from './contrast';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_COLORS = ['text', 'textSecondary', 'accent', 'success', 'danger'];
const SURFACE_COLORS = ['background', 'surface', 'surfaceMuted', 'accentMuted'];
const COLOR_PAIRS = TEXT_COLORS.flatMap((text) => SURFACE_COLORS.map((surface) => [text, surface]));

test('black on white has the ratio 21', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.entries(PALETTES))('the %s palette', (_name, palette) => {
  test.each([...COLOR_PAIRS, ['onAccent', 'accent']])('%s on %s reaches 4.5:1', (text, surface) => {
    expect(getContrastRatio(palette[text], palette[surface])).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });

  test.each(CATEGORIES)('text on the %s fill reaches 4.5:1', (category) => {
    const { fill, text } = palette.category[category];
    expect(getContrastRatio(text, fill)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });
});
