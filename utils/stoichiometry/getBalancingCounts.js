import { Fraction } from 'fraction.js';

/**
 * Returns the smallest integers `[firstCount, secondCount]` for which
 * firstCount × |firstCharge| equals secondCount × |secondCharge|.
 */
export function getBalancingCounts(firstCharge, secondCharge) {
  const ratio = new Fraction(secondCharge, firstCharge);
  return [Number(ratio.n), Number(ratio.d)];
}
