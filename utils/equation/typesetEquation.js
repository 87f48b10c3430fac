import { ARROW } from '../../constants/formula';
import { formatState } from '../formula/formatSuffix';
import { typesetFormula } from '../formula/typesetFormula';

function typesetCoefficient(coefficient, species) {
  // The space keeps the coefficient apart from the formula's own, as in 2 3CdSO₄·8H₂O.
  if (/^\d/.test(species)) return `${coefficient} `;
  return coefficient === 1 ? '' : String(coefficient);
}

function typesetSide(side, firstOperator) {
  return side.map(({ coefficient = 1, formula, state }, index) => {
    const species = typesetFormula(formula) + formatState(state);
    const operator = index === 0 ? firstOperator : ' + ';
    return { operator, coefficient: typesetCoefficient(coefficient, species), species };
  });
}

/** Returns the texts of `typesetEquation` as `[{operator, coefficient, species}]`, in that order. */
export function typesetTerms({ reactants, products, arrow = ARROW.forward }) {
  return [...typesetSide(reactants, ''), ...typesetSide(products, ` ${arrow} `)];
}

/**
 * Writes an equation as "2H₂(g) + O₂(g) → 2H₂O(l)". Each side is `[{coefficient, formula, state}]`,
 * where `state` ('aq') is for a formula that has none of its own.
 */
export function typesetEquation(equation) {
  return typesetTerms(equation)
    .map(({ operator, coefficient, species }) => operator + coefficient + species)
    .join('');
}
