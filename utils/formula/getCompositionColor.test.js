import { COMPOSITION_COLORS } from '../../constants/compositionColors';
import { PALETTES } from '../../constants/palette';
import { getContrastRatio } from '../color/contrast';
import { getCompositionColor } from './getCompositionColor';

test.each(['light', 'dark'])('every %s colour reaches 3:1 on a card', (themeName) => {
  const { surface } = PALETTES[themeName];
  const ratios = COMPOSITION_COLORS[themeName].map((color) => getContrastRatio(color, surface));
  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(3);
});

test('the colours repeat after the last one', () => {
  expect(getCompositionColor(COMPOSITION_COLORS.dark.length, true)).toBe(
    COMPOSITION_COLORS.dark[0],
  );
});
