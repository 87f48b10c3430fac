import { EQUATION_ERROR } from '../../constants/formula';
import { createFailure } from '../formula/createFailure';
import { findNullSpace } from './findNullSpace';

function getSideSign({ side }) {
  return side === 'reactants' ? 1 : -1;
}

function rejectSpecies(code, { index, formula }, params) {
  return createFailure(code, index, formula.length, params);
}

/** Returns a Map from each element to its count in every species, negative in the products. */
function buildAtomRows(species) {
  const rowByElement = new Map();
  species.forEach((item, column) => {
    for (const { element, count } of item.parsed.atoms) {
      if (!rowByElement.has(element)) rowByElement.set(element, Array(species.length).fill(0));
      rowByElement.get(element)[column] = getSideSign(item) * count;
    }
  });
  return rowByElement;
}

function validateElements(rowByElement, species) {
  for (const [{ symbol, z }, row] of rowByElement) {
    if (row.every((count) => count >= 0) || row.every((count) => count <= 0)) {
      const item = species[row.findIndex((count) => count !== 0)];
      return rejectSpecies(EQUATION_ERROR.elementOnOneSide, item, { symbol, z, side: item.side });
    }
  }
  return null;
}

/** A solution and its negation are equivalent. This returns the one with fewer negative entries. */
function orientSolution(solution) {
  const positiveCount = solution.filter((entry) => entry > 0).length;
  const negativeCount = solution.filter((entry) => entry < 0).length;
  return negativeCount > positiveCount ? solution.map((entry) => -entry) : solution;
}

function validateCoefficients(coefficients, species, matrix) {
  const unused = species.find((_item, index) => coefficients[index] === 0);
  if (unused) {
    return rejectSpecies(EQUATION_ERROR.zeroCoefficient, unused, { formula: unused.formula });
  }
  const misplaced = species.find((_item, index) => coefficients[index] < 0);
  if (misplaced) {
    return rejectSpecies(EQUATION_ERROR.negativeCoefficient, misplaced, {
      formula: misplaced.formula,
    });
  }
  // Every species has an entry in some row, so this bounds the coefficients as well as the totals.
  const isExact = matrix.every((row) =>
    Number.isSafeInteger(
      row.reduce((sum, count, index) => sum + Math.abs(count) * coefficients[index], 0),
    ),
  );
  return isExact ? null : createFailure(EQUATION_ERROR.coefficientTooLarge, 0, 0);
}

/**
 * Finds the smallest positive integers that conserve atoms and charge among valid `species` from
 * `parseEquation`. Returns a failure or `{coefficients}`.
 */
export function solveCoefficients(species) {
  const rowByElement = buildAtomRows(species);
  const elementFailure = validateElements(rowByElement, species);
  if (elementFailure) return elementFailure;

  const atomRows = Array.from(rowByElement.values());
  const matrix = [...atomRows, species.map((item) => getSideSign(item) * item.parsed.charge)];
  const solutions = findNullSpace(matrix);
  if (solutions.length === 0) {
    const canAtomsBalance = findNullSpace(atomRows).length > 0;
    const code = canAtomsBalance ? EQUATION_ERROR.chargeNotConserved : EQUATION_ERROR.noSolution;
    return createFailure(code, 0, 0);
  }
  if (solutions.length > 1) {
    return createFailure(EQUATION_ERROR.multipleSolutions, 0, 0, {
      solutionCount: solutions.length,
    });
  }

  const coefficients = orientSolution(solutions[0].map(Number));
  return validateCoefficients(coefficients, species, matrix) ?? { coefficients };
}
