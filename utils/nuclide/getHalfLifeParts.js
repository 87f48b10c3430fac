import { HALF_LIFE_UNITS } from '../../constants/nuclides';

// Thousands of years are written out (5700); every other prefix becomes scientific notation.
const EXPANDED_EXPONENT = 3;

function countSignificantDigits(valueText) {
  return valueText.replace('.', '').replace(/^0+/, '').length;
}

function scaleValueText(valueText, exponent) {
  if (exponent === 0) return valueText;
  const value = Number(`${valueText}e${exponent}`);
  if (exponent === EXPANDED_EXPONENT) return String(value);
  return value.toExponential(countSignificantDigits(valueText) - 1).replace('e+', 'e');
}

/**
 * Returns `{valueText, unit}` for display, or null if the half-life is stable or unknown.
 * `valueText` is an ASCII decimal with the published digits ("8.154", "4.463e9"), and `unit` is
 * one of ns, µs, ms, s, min, h, d and years. `halfLifeKind` says whether the value is a limit.
 */
export function getHalfLifeParts({ publishedHalfLife }) {
  if (!publishedHalfLife) return null;
  const { displayUnit, exponent } = HALF_LIFE_UNITS[publishedHalfLife.unit];
  return { valueText: scaleValueText(publishedHalfLife.valueText, exponent), unit: displayUnit };
}
