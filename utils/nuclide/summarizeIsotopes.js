import { getIsotopes } from '../dataset/nuclides';

const LONGEST_LIVED_COUNT = 3;

function findLongestLived(isotopes) {
  return isotopes
    .filter(({ halfLife }) => halfLife !== null)
    .sort((first, second) => second.halfLife - first.halfLife)
    .slice(0, LONGEST_LIVED_COUNT)
    .sort((first, second) => first.massNumber - second.massNumber);
}

/**
 * Returns `{knownCount, stableCount, natural, longestLived}` for element `z`. `natural` holds the
 * isotopes with an abundance, and `longestLived` the three radioactive ones with the longest
 * half-lives, both by mass number. An isomer does not add to `knownCount`.
 */
export function summarizeIsotopes(z) {
  const isotopes = getIsotopes(z);
  return {
    knownCount: isotopes.filter(({ isIsomer }) => !isIsomer).length,
    stableCount: isotopes.filter(({ halfLifeKind }) => halfLifeKind === 'stable').length,
    natural: isotopes.filter(({ abundancePct }) => abundancePct !== null),
    longestLived: findLongestLived(isotopes),
  };
}
