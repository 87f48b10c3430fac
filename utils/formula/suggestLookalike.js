const LOOKALIKES = [
  // H20 as a whole part or group. After another symbol it is ordinary, as in C9H20.
  { cause: 'zero', pattern: /((?:^|·)\d*|[([])H20(?=$|[·)\]^]|\([a-z])/g, replacement: '$1H2O' },
  { cause: 'capitalI', pattern: /CI(?![a-z])/g, replacement: 'Cl' },
];
const CARBON_TETRAIODIDE_PATTERN = /^CI4(?:\([a-z]+\))?$/;

/**
 * Finds the typos that leave `canonicalFormula` valid: a zero for the O of water (CuSO4·5H20) and a
 * capital I for the l of chlorine (NaCI). Returns `{formula, causes}`, with the corrected formula and
 * 'zero' or 'capitalI' for each kind found, or else null.
 */
export function suggestLookalike(canonicalFormula) {
  if (CARBON_TETRAIODIDE_PATTERN.test(canonicalFormula)) return null;
  let formula = canonicalFormula;
  const causes = [];
  for (const { cause, pattern, replacement } of LOOKALIKES) {
    const correctedFormula = formula.replace(pattern, replacement);
    if (correctedFormula !== formula) causes.push(cause);
    formula = correctedFormula;
  }
  return causes.length > 0 ? { formula, causes } : null;
}
