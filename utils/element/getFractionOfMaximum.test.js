import { getElementBySymbol } from '../dataset/elements';
import { getFractionOfMaximum } from './getFractionOfMaximum';

test.each([
  ['F', 'electronegativity', 1],
  ['H', 'electronegativity', 2.2 / 3.98],
  ['He', 'ionizationEnergy', 1],
])('%s has an %s of %d times the maximum', (symbol, property, expectedFraction) => {
  expect(getFractionOfMaximum(getElementBySymbol(symbol), property)).toBeCloseTo(expectedFraction);
});
