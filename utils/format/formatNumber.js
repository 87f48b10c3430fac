import { DECIMAL_MARKS } from '../../constants/languages';
import { getDecimalExponent, roundHalfUp, roundToSignificantDigits } from './roundHalfUp';
import { toSuperscript } from './scripts';

const MIN_POSITIONAL_EXPONENT = -5;
const MAX_POSITIONAL_EXPONENT = 5;

/**
 * Typesets an ASCII decimal with its digits unchanged: the language's decimal mark, a true minus
 * sign and no digit grouping. "-1.80e-10" gives "−1,80 × 10⁻¹⁰" in German.
 */
export function formatDecimalText(decimalText, language) {
  const [mantissa, exponent] = decimalText.split('e');
  const typesetMantissa = mantissa.replace('.', DECIMAL_MARKS[language]).replace('-', '−');
  if (exponent === undefined) return typesetMantissa;
  return `${typesetMantissa}\u00A0×\u00A010${toSuperscript(Number(exponent))}`;
}

/** Formats `value` with exactly `decimalCount` decimals, rounded half up. */
export function formatFixed(value, decimalCount, language) {
  return formatDecimalText(roundHalfUp(value, decimalCount).toFixed(decimalCount), language);
}

/** Formats `value` in scientific notation with the digits that it has: 1.77 × 10⁻¹⁰. */
export function formatScientific(value, language) {
  return formatDecimalText(value.toExponential(), language);
}

/**
 * Formats `value` with at most `maxDigitCount` significant digits and no trailing zeros, in
 * scientific notation when it is very small or very large.
 */
export function formatNumber(value, language, maxDigitCount = 10) {
  const roundedValue = roundToSignificantDigits(value, maxDigitCount);
  const exponent = getDecimalExponent(roundedValue);
  if (exponent < MIN_POSITIONAL_EXPONENT || exponent > MAX_POSITIONAL_EXPONENT) {
    return formatScientific(roundedValue, language);
  }
  return formatDecimalText(String(roundedValue), language);
}

/** Puts a plus sign before the formatted text of a positive `value`: "+3", "0", "−1". */
export function addPlusSign(value, formattedText) {
  return value > 0 ? `+${formattedText}` : formattedText;
}
