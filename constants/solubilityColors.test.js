import { getContrastRatio } from '../utils/color/contrast';
import { SOLUBILITY_CLASSES } from './solubility';
import { SOLUBILITY_COLORS } from './solubilityColors';

describe.each(['light', 'dark'])('the %s theme', (themeName) => {
  test.each(SOLUBILITY_CLASSES)('text reaches 4.5:1 on the fill of class %s', (solubilityClass) => {
    const { fill, text } = SOLUBILITY_COLORS[themeName][solubilityClass];
    expect(getContrastRatio(fill, text)).toBeGreaterThanOrEqual(4.5);
  });
});
