import { getBalancingCounts } from './getBalancingCounts';

test.each([
  [1, -1, [1, 1]],
  [2, -2, [1, 1]],
  [2, -3, [3, 2]],
  [3, 1, [1, 3]],
])('charges %i and %i balance at %j', (firstCharge, secondCharge, expectedCounts) => {
  expect(getBalancingCounts(firstCharge, secondCharge)).toEqual(expectedCounts);
});
