import { getContrastRatio } from '../utils/color/contrast';
import { MAX_COMPARED_COUNT, SERIES_COLORS } from './compare';
import { PALETTES } from './palette';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

describe.each(Object.entries(SERIES_COLORS))('the %s series colours', (themeName, colors) => {
  const { surface, surfaceMuted } = PALETTES[themeName];

  test('differ for every compared element', () => {
    expect(new Set(colors).size).toBe(MAX_COMPARED_COUNT);
  });

  test.each(colors)('%s reaches 4.5:1 as a symbol on a card', (color) => {
    expect(getContrastRatio(color, surface)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });

  test.each(colors)('%s reaches 3:1 on the track of a bar', (color) => {
    expect(getContrastRatio(color, surfaceMuted)).toBeGreaterThan(MIN_GRAPHIC_CONTRAST);
  });
});
