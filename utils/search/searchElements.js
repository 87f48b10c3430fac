import { DEFAULT_LANGUAGE } from '../../constants/languages';
import { getElements } from '../dataset/elements';
import { foldText } from './foldText';
import { getAcceptedNames } from './getAcceptedNames';

// Best match first.
const MATCHERS = [
  ({ symbol }, query) => symbol === query,
  ({ names }, query) => names.includes(query),
  ({ symbol, names }, query) =>
    symbol.startsWith(query) || names.some((name) => name.startsWith(query)),
  ({ names }, query) => names.some((name) => name.includes(query)),
];

const searchIndexesByLanguage = {};

function getSearchIndex(language) {
  searchIndexesByLanguage[language] ??= getElements().map((element) => ({
    element,
    symbol: element.symbol.toLowerCase(),
    names: getAcceptedNames(element, language),
  }));
  return searchIndexesByLanguage[language];
}

function findMatches(foldedQuery, language) {
  if (foldedQuery === '') return getElements();
  if (/^\d+$/.test(foldedQuery)) return getElements().filter(({ z }) => z === Number(foldedQuery));

  const matchesByRank = MATCHERS.map(() => []);
  for (const entry of getSearchIndex(language)) {
    const rank = MATCHERS.findIndex((isMatch) => isMatch(entry, foldedQuery));
    if (rank !== -1) matchesByRank[rank].push(entry.element);
  }
  return matchesByRank.flat();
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
