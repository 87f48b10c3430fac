// A double holds 15 decimal digits; the digits after them are noise from binary arithmetic.
const RELIABLE_DIGIT_COUNT = 15;

/**
 * Rounds on the decimal value, with halves away from zero: 55.845 gives 55.85, where `toFixed`
 * rounds the binary value and gives 55.84. A negative `decimalCount` rounds to tens, hundreds….
 */
export function roundHalfUp(value, decimalCount) {
  const [mantissa, exponent] = Math.abs(value)
    .toExponential(RELIABLE_DIGIT_COUNT - 1)
    .split('e');
  const scaledValue = Math.round(Number(`${mantissa}e${Number(exponent) + decimalCount}`));
  if (scaledValue === 0) return 0;
  if (!Number.isSafeInteger(scaledValue)) return value;
  return Math.sign(value) * Number(`${scaledValue}e${-decimalCount}`);
}

/** Returns the power of ten of the first significant digit: 2 for 453.6, and 0 for 0. */
export function getDecimalExponent(value) {
  return Number(value.toExponential().split('e')[1]);
}

/** Rounds to `digitCount` significant digits, with halves away from zero. */
export function roundToSignificantDigits(value, digitCount) {
  return roundHalfUp(value, digitCount - 1 - getDecimalExponent(value));
}
