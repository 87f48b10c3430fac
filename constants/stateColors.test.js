import { getContrastRatio } from '../utils/color/contrast';
import { STATE_COLORS } from './stateColors';

describe.each(Object.entries(STATE_COLORS))('the %s theme', (_themeName, colorsByState) => {
  test.each(Object.entries(colorsByState))('has 4.5:1 text on %s', (_state, { fill, text }) => {
    expect(getContrastRatio(fill, text)).toBeGreaterThanOrEqual(4.5);
  });
});
