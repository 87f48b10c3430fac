// The most precise standard atomic weights (F, P) have 9 decimals.
const DECIMAL_COUNT = 9;
const SCALE = 10 ** DECIMAL_COUNT;

function getScaledMass(element) {
  return Math.round(element.atomicMass * SCALE);
}

/**
 * Returns Σ count × atomicMass in g/mol for `[{element, count}]`, as the number nearest the exact
 * decimal sum. It adds integers, because a floating-point sum can land on the wrong side of a
 * rounding tie.
 */
export function sumAtomicMasses(atoms) {
  const scaledSum = atoms.reduce((sum, atom) => sum + getScaledMass(atom.element) * atom.count, 0);
  if (Number.isSafeInteger(scaledSum)) return scaledSum / SCALE;

  // Above about 9 million g/mol, only the slower BigInt holds every digit.
  const largeSum = atoms.reduce(
    (sum, atom) => sum + BigInt(getScaledMass(atom.element)) * BigInt(atom.count),
    0n,
  );
  return Number(`${largeSum}e-${DECIMAL_COUNT}`);
}
