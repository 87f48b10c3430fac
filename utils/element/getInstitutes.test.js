import { getElementBySymbol, getElements } from '../dataset/elements';
import { getInstitutes } from './getInstitutes';

const getAbbreviations = (element) =>
  getInstitutes(element).map(({ abbreviation }) => abbreviation);

test.each([
  ['Og', ['JINR', 'LLNL']],
  ['H', []],
  ['Fe', []],
])('finds the institutes of %s', (symbol, expectedAbbreviations) => {
  expect(getAbbreviations(getElementBySymbol(symbol))).toEqual(expectedAbbreviations);
});

test('knows every abbreviation among the discoverers', () => {
  const abbreviations = getElements().flatMap(
    ({ discoverer }) => discoverer?.match(/\b[A-Z]{3,}\b/g) ?? [],
  );
  expect(getElements().flatMap(getAbbreviations)).toEqual(abbreviations);
});
