import { getContrastRatio } from '../utils/color/contrast';
import { DECAY_COLORS } from './decayColors';
import { DECAY_MODES } from './nuclides';

describe.each(['light', 'dark'])('the %s decay colours', (themeName) => {
  test.each(DECAY_MODES)('give %s text a contrast of 4.5:1', (decayMode) => {
    const { fill, text } = DECAY_COLORS[themeName][decayMode];
    expect(getContrastRatio(fill, text)).toBeGreaterThanOrEqual(4.5);
  });
});
