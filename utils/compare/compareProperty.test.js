import { ATOM_PROPERTIES, BULK_PROPERTIES } from '../../constants/compare';
import { getElementBySymbol, getElements } from '../dataset/elements';
import { compareProperty } from './compareProperty';

const compareSymbols = (symbols, property, language = 'en') =>
  compareProperty(symbols.map(getElementBySymbol), property, language);
const getFractions = (entries) => entries.map(({ fraction }) => fraction);

test('scales the values to the largest', () => {
  expect(getFractions(compareSymbols(['H', 'Fe'], 'atomicRadius'))).toEqual([53 / 156, 1]);
});

test('gives a missing value no fraction', () => {
  expect(getFractions(compareSymbols(['He', 'F'], 'electronegativity'))).toEqual([null, 1]);
});

test.each([...ATOM_PROPERTIES, ...BULK_PROPERTIES])('keeps every %s within the bar', (property) => {
  const fractions = getFractions(compareProperty(getElements(), property, 'en'));
  const isInRange = (fraction) => fraction === null || (fraction > 0 && fraction <= 1);
  expect(fractions.filter((fraction) => !isInRange(fraction))).toEqual([]);
});

test.each([
  ['Fe', 'atomicMass', 'de', '55,845'],
  ['Tc', 'atomicMass', 'en', '[97]'],
  ['Fe', 'atomicRadius', 'en', '156\u00A0pm'],
  ['C', 'boilK', 'en', '4098\u00A0K (3825\u00A0°C)'],
  ['C', 'meltK', 'en', null],
])('formats %s %s in %s', (symbol, property, language, expectedText) => {
  expect(compareSymbols([symbol], property, language)[0].text).toBe(expectedText);
});

test.each([
  ['Fe', 'density', null],
  ['O', 'density', 'compare.gasDensity'],
  ['Ds', 'density', 'common.notDetermined'],
  ['Tc', 'atomicMass', 'compare.massNumber'],
  ['Og', 'atomicMass', 'detail.overview.conventionalMass'],
  ['He', 'electronAffinity', 'compare.noStableAnion'],
  ['Ds', 'electronAffinity', 'common.notDetermined'],
  ['As', 'meltK', 'property.phaseNote.sublimes'],
  ['As', 'boilK', 'property.sublimationK'],
  ['He', 'meltK', 'property.phaseNote.noSolidAtOneAtmosphere'],
  ['He', 'boilK', null],
  ['P', 'boilK', 'property.phaseNote.whitePhosphorus'],
])('%s %s has the note %s', (symbol, property, expectedKey) => {
  expect(compareSymbols([symbol], property)[0].noteKey).toBe(expectedKey);
});
