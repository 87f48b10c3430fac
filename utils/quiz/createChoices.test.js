import { createSeededRandom } from '../../dev/testing/createSeededRandom';
import { getElement, getElementBySymbol } from '../dataset/elements';
import { createChoices } from './createChoices';
import { getLevelPool } from './getLevelPool';

function createChoiceSymbols(symbol, { language = 'en', seed = 1 } = {}) {
  const options = { language, random: createSeededRandom(seed) };
  return createChoices(getElementBySymbol(symbol), getLevelPool('medium'), options).map(
    (z) => getElement(z).symbol,
  );
}

test('gives four different elements', () => {
  for (const { symbol } of getLevelPool('medium')) {
    expect(new Set(createChoiceSymbols(symbol)).size).toBe(4);
  }
});

test('includes the correct element', () => {
  for (const { symbol } of getLevelPool('medium')) {
    expect(createChoiceSymbols(symbol)).toContain(symbol);
  }
});

test('puts the correct element at every index', () => {
  const indexes = Array.from({ length: 40 }, (_, index) =>
    createChoiceSymbols('Fe', { seed: index + 1 }).indexOf('Fe'),
  );
  expect(new Set(indexes)).toEqual(new Set([0, 1, 2, 3]));
});

test.each([
  ['Si', 'en', 'Ag'],
  ['Ca', 'en', 'C'],
  ['Co', 'en', 'Cu'],
  ['P', 'en', 'K'],
  ['K', 'de', 'C'],
  ['Ar', 'fr', 'Ag'],
  ['Mg', 'ja', 'Mn'],
])('%s in %s gets the distractor %s', (symbol, language, expectedSymbol) => {
  expect(createChoiceSymbols(symbol, { language })).toContain(expectedSymbol);
});
