import { EQUATION_ERROR } from '../../constants/formula';
import { createFailure } from '../formula/createFailure';
import { getTypedRange, normalizeText } from '../formula/normalizeText';
import { sumAtomicMasses } from '../formula/sumAtomicMasses';
import { getAlternativeEquation } from './getAlternativeEquation';
import { parseEquation } from './parseEquation';
import { solveCoefficients } from './solveCoefficients';
import { suggestEquations } from './suggestEquations';

function validateFormulas(text, species) {
  const invalid = species.find(({ parsed }) => parsed.error);
  if (!invalid) return null;
  const cause = invalid.parsed.error;
  const suggestions = suggestEquations(text, species);
  return createFailure(EQUATION_ERROR.invalidFormula, invalid.index + cause.index, cause.length, {
    formula: invalid.formula,
    cause,
    ...(suggestions.length > 0 && { suggestions }),
  });
}

function describeSpecies({ atoms, canonicalFormula, charge }, coefficient) {
  return {
    coefficient,
    formula: canonicalFormula,
    charge,
    molarMass: sumAtomicMasses(atoms),
    estimated: atoms.some(({ element }) => element.massIsBracketed),
  };
}

function createResult(text, { arrow, species }, coefficients) {
  const sides = { reactants: [], products: [] };
  const charges = { reactants: 0, products: 0 };
  const atomCountByZ = new Map();
  species.forEach(({ side, parsed }, index) => {
    const coefficient = coefficients[index];
    sides[side].push(describeSpecies(parsed, coefficient));
    charges[side] += coefficient * parsed.charge;
    for (const { element, count } of parsed.atoms) {
      const { z, symbol } = element;
      if (!atomCountByZ.has(z)) atomCountByZ.set(z, { z, symbol, reactants: 0, products: 0 });
      atomCountByZ.get(z)[side] += coefficient * count;
    }
  });
  const atomCounts = Array.from(atomCountByZ.values());
  const alternativeEquation = getAlternativeEquation(text, species);
  return { ok: true, coefficients, ...sides, arrow, atomCounts, charges, alternativeEquation };
}

function balanceNormalizedEquation(text) {
  const equation = parseEquation(text);
  if (equation.error) return equation;
  const solution = validateFormulas(text, equation.species) ?? solveCoefficients(equation.species);
  return solution.error ? solution : createResult(text, equation, solution.coefficients);
}

/**
 * Balances an equation as typed, replacing the coefficients in it.
 * Returns `{error}`, described at EQUATION_ERROR, or `{ok: true}` with:
 * - `coefficients`: the smallest positive integers, reactants first
 * - `reactants` and `products`: `[{coefficient, formula, charge, molarMass, estimated}]`, where
 *   `formula` is canonical and includes the state, and `molarMass` is in g/mol (0 for an electron)
 * - `arrow`: an ARROW
 * - `atomCounts`: `[{z, symbol, reactants, products}]`, and `charges`: `{reactants, products}`
 * - `alternativeEquation`: null, or the other reading of a number typed before a hydrate
 */
export function balanceEquation(equation) {
  const result = balanceNormalizedEquation(normalizeText(equation));
  if (result.ok) return result;
  return { error: { ...result.error, ...getTypedRange(equation, result.error) } };
}
