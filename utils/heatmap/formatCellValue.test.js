import { getElements } from '../dataset/elements';
import { formatCellValue } from './formatCellValue';

test.each([
  ['electronegativity', 3, 'en', 4, '3.00'],
  ['ionizationEnergy', 762.5, 'en', 4, '763'],
  ['density', 22.5872, 'de', 4, '22,6'],
  ['density', 22.5872, 'en', 5, '22.59'],
  ['density', 0.001429, 'en', 4, '0.001'],
  ['density', 0.001429, 'en', 5, '0.0014'],
  ['density', 0.00008988, 'en', 4, '0.00009'],
])('%s %d in %s with %d digits is %s', (property, value, language, digitCount, expectedText) => {
  expect(formatCellValue(property, value, language, digitCount)).toBe(expectedText);
});

test('no density shows as 0', () => {
  const shownDensities = getElements()
    .filter(({ density }) => density !== null)
    .map(({ density }) => Number(formatCellValue('density', density, 'en')));
  expect(Math.min(...shownDensities)).toBeGreaterThan(0);
});
