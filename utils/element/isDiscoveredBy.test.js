import { getElementBySymbol } from '../dataset/elements';
import { isDiscoveredBy } from './isDiscoveredBy';

test.each([
  ['Ga', 1874, false],
  ['Ga', 1875, true],
  ['Fe', 1600, true],
  ['Fe', -500, true],
])('%s by the year %d is %s', (symbol, year, expected) => {
  expect(isDiscoveredBy(getElementBySymbol(symbol), year)).toBe(expected);
});
