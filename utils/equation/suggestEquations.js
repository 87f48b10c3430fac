import { MAX_SUGGESTION_COUNT } from '../../constants/formula';
import { suggestFormulas } from '../formula/suggestFormulas';
import { parseEquation } from './parseEquation';
import { solveCoefficients } from './solveCoefficients';

// Each candidate costs one solution of the equation.
const MAX_CANDIDATE_COUNT = 12;

/** Replaces from the right, so that the indexes of the species to the left stay valid. */
function replaceFormulas(text, species, replacements) {
  return species.reduceRight(
    (result, { index, formula }, speciesIndex) =>
      result.slice(0, index) + replacements[speciesIndex] + result.slice(index + formula.length),
    text,
  );
}

function canBalance(text) {
  const { species } = parseEquation(text);
  return Boolean(species?.every(({ parsed }) => parsed.ok) && !solveCoefficients(species).error);
}

/**
 * Returns the normalized equation `text` with all of its invalid `species` corrected at once:
 * the readings that balance or, if none does, the likeliest one.
 */
export function suggestEquations(text, species) {
  const invalidSpecies = species.filter(({ parsed }) => parsed.error);
  const readings = invalidSpecies.map(({ formula, parsed }) =>
    suggestFormulas(formula, parsed.error),
  );
  if (readings.some((formulas) => formulas.length === 0)) return [];

  const likeliest = readings.map((formulas) => formulas[0]);
  // Each alternative differs from the likeliest reading in one species.
  const alternatives = readings.flatMap((formulas, changedIndex) =>
    formulas
      .slice(1)
      .map((changed) =>
        likeliest.map((formula, index) => (index === changedIndex ? changed : formula)),
      ),
  );
  const candidates = [likeliest, ...alternatives]
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((replacements) => replaceFormulas(text, invalidSpecies, replacements));
  const balanceable = candidates.filter(canBalance).slice(0, MAX_SUGGESTION_COUNT);
  return balanceable.length > 0 ? balanceable : [candidates[0]];
}
