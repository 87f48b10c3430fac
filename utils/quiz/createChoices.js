import { CHOICE_COUNT } from '../../constants/quiz';
import { foldText } from '../search/foldText';
import { shuffleItems } from './shuffleItems';

/** Rates from 0 to 3 how easily `candidate` is mistaken for the element that has `symbol`. */
function getSimilarity(symbol, candidate, language) {
  const letters = symbol.toLowerCase();
  const name = foldText(candidate.names[language]);
  if (name.startsWith(letters)) return 3;
  if (name.startsWith(letters[0])) return name.includes(letters[1], 1) ? 2 : 1;
  // Symbols also look alike where names are not written in Latin letters.
  return candidate.symbol[0] === symbol[0] ? 1 : 0;
}

/**
 * Returns the atomic numbers of `element` and its distractors, in random order. The distractors are
 * the elements of `pool` that are most easily mistaken for it in `language`.
 */
export function createChoices(element, pool, { language, random }) {
  const distractors = pool
    .filter(({ z }) => z !== element.z)
    // The random part is below 1, so it only breaks ties.
    .map((candidate) => ({
      z: candidate.z,
      rank: getSimilarity(element.symbol, candidate, language) + random(),
    }))
    .sort((first, second) => second.rank - first.rank)
    .slice(0, CHOICE_COUNT - 1)
    .map(({ z }) => z);
  return shuffleItems([element.z, ...distractors], random);
}
