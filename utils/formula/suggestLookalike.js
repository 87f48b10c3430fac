const LOOKALIKES = [
  // H20 as a whole part or group. After another symbol it is ordinary, as in C9H20.
  { cause: 'zero', pattern: /((?:^|·)\d*|[([])H20(?=$|[·)\]^]|\([a-z])/g, replacement: '$1H2O' },
  { cause: 'capitalI', pattern: /CI(?![a-z])/g, replacement: 'Cl' },
  // One element with a count such as 203. Carbon is excluded: C20 is a fullerene.
  {
    cause: 'zeroInOxide',
    pattern: /^(?!C\d)([A-Z][a-z]?[2-4])0(?=[1-9]?(?:$|[·^(]))/,
    replacement: '$1O',
  },
  // Cu, Ni, Pb and Si typed in capitals. NI3 is nitrogen triiodide.
  {
    cause: 'twoCapitals',
    pattern: /(?:CU|NI(?!3)|PB|SI)(?![a-z])/g,
    replacement: (letters) => letters[0] + letters[1].toLowerCase(),
  },
];
const CARBON_TETRAIODIDE_PATTERN = /^CI4(?:\([a-z]+\))?$/;

/**
 * Finds the typos that leave `canonicalFormula` valid: a zero for an O (CuSO4·5H20, Fe203), a capital
 * I for the l of chlorine (NaCI) and a symbol in capitals (CUSO4). Returns `{formula, causes}`, with
 * the corrected formula and the `cause` of each kind found, or else null.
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
