import { FIRST_YEAR, LAST_YEAR } from '../../constants/timeline';
import { getKnownElements, getLatestDiscoveries } from './discoveries';

test.each([
  [FIRST_YEAR, 11],
  [1869, 63],
  [LAST_YEAR - 1, 117],
  [LAST_YEAR, 118],
])('by %d, %d elements are known', (year, expectedCount) => {
  expect(getKnownElements(year)).toHaveLength(expectedCount);
});

test.each([
  [FIRST_YEAR, []],
  [1700, ['P']],
  [1898, ['Ne', 'Kr', 'Xe', 'Po', 'Ra']],
])('the latest discoveries in %d are %j', (year, expectedSymbols) => {
  expect(getLatestDiscoveries(year).map(({ symbol }) => symbol)).toEqual(expectedSymbols);
});
