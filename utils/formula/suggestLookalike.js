// H20 as a whole part or group. After another symbol it is ordinary, as in C9H20.
const WATER_WITH_ZERO_PATTERN = /((?:^|·)\d*|[([])H20(?=$|[·)\]^]|\([a-z])/g;
const CARBON_TETRAIODIDE_PATTERN = /^CI4(?:\([a-z]+\))?$/;

/**
 * Returns the formula that a valid `canonicalFormula` probably stands for when it has a zero for the
 * O of water (CuSO4·5H20) or a capital I for the l of chlorine (NaCI), or else null.
 */
export function suggestLookalike(canonicalFormula) {
  if (CARBON_TETRAIODIDE_PATTERN.test(canonicalFormula)) return null;
  const corrected = canonicalFormula
    .replace(WATER_WITH_ZERO_PATTERN, '$1H2O')
    .replace(/CI(?![a-z])/g, 'Cl');
  return corrected === canonicalFormula ? null : corrected;
}
