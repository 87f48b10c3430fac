import { ARROW } from '../../constants/formula';
import { formatState } from '../formula/formatSuffix';
import { typesetFormula } from '../formula/typesetFormula';

function typesetSpecies({ coefficient = 1, formula, state }) {
  const species = typesetFormula(formula) + formatState(state);
  // The space keeps the coefficient apart from the formula's own, as in 2 3CdSO₄·8H₂O.
  if (/^\d/.test(species)) return `${coefficient} ${species}`;
  return coefficient === 1 ? species : coefficient + species;
}

/**
 * Writes an equation as "2H₂(g) + O₂(g) → 2H₂O(l)". Each side is `[{coefficient, formula, state}]`,
 * where `state` ('aq') is for a formula that has none of its own.
 */
export function typesetEquation({ reactants, products, arrow = ARROW.forward }) {
  const typesetSide = (side) => side.map(typesetSpecies).join(' + ');
  return `${typesetSide(reactants)} ${arrow} ${typesetSide(products)}`;
}
