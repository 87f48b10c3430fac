// The most precise standard atomic weights (F, P) have 9 decimals.
const DECIMAL_COUNT = 9;

const scaledMassByElement = new Map();

function getScaledMass(element) {
  if (!scaledMassByElement.has(element)) {
    const digits = element.atomicMass.toFixed(DECIMAL_COUNT).replace('.', '');
    scaledMassByElement.set(element, BigInt(digits));
  }
  return scaledMassByElement.get(element);
}

/**
 * Returns Σ count × atomicMass in g/mol for `[{element, count}]`, as the number nearest the exact
 * decimal sum. It adds integers, because a floating-point sum can land on the wrong side of a
 * rounding tie.
 */
export function sumAtomicMasses(atoms) {
  let scaledSum = BigInt(0);
  for (const { element, count } of atoms) scaledSum += getScaledMass(element) * BigInt(count);
  return Number(`${scaledSum}e-${DECIMAL_COUNT}`);
}
