import { DEFAULT_LANGUAGE } from '../../constants/languages';
import { getElements } from '../dataset/elements';
import { foldText } from './foldText';
import { getAcceptedNames } from './getAcceptedNames';
import { getKeystrokes } from './getKeystrokes';

// Best match first.
const MATCHERS = [
  ({ symbol }, query) => symbol === query,
  ({ names }, query) => names.includes(query),
  ({ symbol, names }, query) =>
    symbol.startsWith(query) || names.some((name) => name.startsWith(query)),
  ({ names }, query) => names.some((name) => name.includes(query)),
];

const HANGUL = /[\u1100-\u11FF가-힣]/;
const KATAKANA = /[ァ-ヶ]/;

const searchIndexesByLanguage = {};

function getSearchIndex(language) {
  searchIndexesByLanguage[language] ??= getElements().map((element) => ({
    element,
    symbol: element.symbol.toLowerCase(),
    names: getAcceptedNames(element, language),
  }));
  return searchIndexesByLanguage[language];
}

/** Reads `foldedQuery` as Korean or Japanese text that an input method is still composing. */
function findCompositionMatches(foldedQuery, language) {
  const queryKeystrokes = getKeystrokes(foldedQuery);
  return getSearchIndex(language)
    .filter(({ names }) => names.some((name) => getKeystrokes(name).startsWith(queryKeystrokes)))
    .map(({ element }) => element);
}

function findMatches(foldedQuery, language) {
  if (foldedQuery === '') return getElements();
  if (/^\d+$/.test(foldedQuery)) return getElements().filter(({ z }) => z === Number(foldedQuery));

  const matchesByRank = MATCHERS.map(() => []);
  for (const entry of getSearchIndex(language)) {
    const rank = MATCHERS.findIndex((isMatch) => isMatch(entry, foldedQuery));
    if (rank !== -1) matchesByRank[rank].push(entry.element);
  }
  const matches = matchesByRank.flat();
  // Kana count as unfinished only when nothing matches, or else ハ would find every バ.
  const isComposing =
    HANGUL.test(foldedQuery) || (KATAKANA.test(foldedQuery) && matches.length === 0);
  if (!isComposing) return matches;
  return [...new Set([...matches, ...findCompositionMatches(foldedQuery, language)])];
}

/**
 * Returns the elements that match `query` by symbol, name, alias or exact atomic number, best
 * match first and then by z. An empty `categories` or `blocks` list allows every value.
 */
export function searchElements({
  query = '',
  language = DEFAULT_LANGUAGE,
  categories = [],
  blocks = [],
}) {
  return findMatches(foldText(query), language).filter(
    ({ category, block }) =>
      (categories.length === 0 || categories.includes(category)) &&
      (blocks.length === 0 || blocks.includes(block)),
  );
}
