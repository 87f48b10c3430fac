import { EQUATION_ERROR, MAX_EQUATION_LENGTH, MAX_SPECIES_COUNT } from '../../constants/formula';
import { createFailure } from '../formula/createFailure';
import { parseNormalizedFormula } from '../formula/parseNormalizedFormula';
import { findArrow } from './findArrow';
import { splitSide } from './splitSide';

function validateLength(text) {
  if (text === '') return createFailure(EQUATION_ERROR.empty, 0, 0);
  if (text.length <= MAX_EQUATION_LENGTH) return null;
  const excessLength = text.length - MAX_EQUATION_LENGTH;
  return createFailure(EQUATION_ERROR.tooLong, MAX_EQUATION_LENGTH, excessLength, {
    max: MAX_EQUATION_LENGTH,
  });
}

function validateSide(terms, side, arrowRange) {
  const emptyIndex = terms.findIndex(({ formula }) => formula === '');
  if (emptyIndex === -1) return null;
  if (terms.length === 1) {
    return createFailure(EQUATION_ERROR.emptySide, arrowRange.index, arrowRange.length, { side });
  }
  return createFailure(EQUATION_ERROR.emptySpecies, terms[emptyIndex].plusIndex, 1);
}

function validateSpeciesCount(terms) {
  if (terms.length <= MAX_SPECIES_COUNT) return null;
  const { index, formula } = terms[MAX_SPECIES_COUNT];
  return createFailure(EQUATION_ERROR.tooManySpecies, index, formula.length, {
    max: MAX_SPECIES_COUNT,
  });
}

/**
 * Splits a normalized equation. Returns a failure or `{arrow, species}`, reactants first. Each
 * species is `{side, formula, index, coefficientText, parsed}`, and `parsed` holds an error if its
 * formula is invalid.
 */
export function parseEquation(text) {
  const arrowRange = validateLength(text) ?? findArrow(text);
  if (arrowRange.error) return arrowRange;

  const productsIndex = arrowRange.index + arrowRange.length;
  const reactants = splitSide(text.slice(0, arrowRange.index), 0);
  const products = splitSide(text.slice(productsIndex), productsIndex);
  const terms = [...reactants, ...products];
  const failure =
    validateSide(reactants, 'reactants', arrowRange) ??
    validateSide(products, 'products', arrowRange) ??
    validateSpeciesCount(terms);
  if (failure) return failure;

  const species = terms.map(({ formula, index, coefficientText }, termIndex) => ({
    side: termIndex < reactants.length ? 'reactants' : 'products',
    formula,
    index,
    coefficientText,
    parsed: parseNormalizedFormula(formula),
  }));
  return { arrow: arrowRange.arrow, species };
}
