import { parseFormula } from '../../utils/formula/parseFormula';

/** Returns `{charge, atomCounts}` summed over `[{coefficient, formula}]`. */
export function sumTerms(terms) {
  const total = { charge: 0, atomCounts: {} };
  for (const { coefficient, formula } of terms) {
    const { atoms, charge, error } = parseFormula(formula);
    if (error) throw new Error(`"${formula}" does not parse: ${error.code}`);
    total.charge += coefficient * charge;
    for (const { element, count } of atoms) {
      total.atomCounts[element.symbol] =
        (total.atomCounts[element.symbol] ?? 0) + coefficient * count;
    }
  }
  return total;
}

function formatTerm({ coefficient, formula, state }) {
  return `${coefficient === 1 ? '' : coefficient}${formula}(${state})`;
}

/** Returns `{reactants, products}` as ASCII text, such as "Ag^+(aq) + Cl^-(aq) → AgCl(s)". */
export function serializeEquation({ reactants, products }) {
  return [reactants, products].map((terms) => terms.map(formatTerm).join(' + ')).join(' → ');
}
