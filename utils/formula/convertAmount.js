import { AMOUNT_UNIT } from '../../constants/formula';

/**
 * Returns `{grams, moles}` for `amount` in `unit` (an AMOUNT_UNIT) of a substance with `molarMass`
 * in g/mol. Returns null if `amount` is not a number of at least 0 or a result is not finite.
 */
export function convertAmount(amount, unit, molarMass) {
  if (!Object.values(AMOUNT_UNIT).includes(unit)) {
    throw new RangeError(`unit must be "grams" or "moles", received "${unit}"`);
  }
  const grams = unit === AMOUNT_UNIT.grams ? amount : amount * molarMass;
  const moles = unit === AMOUNT_UNIT.moles ? amount : amount / molarMass;
  return amount >= 0 && Number.isFinite(grams) && Number.isFinite(moles) ? { grams, moles } : null;
}
