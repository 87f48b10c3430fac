import { hasLongestHalfLife } from './hasLongestHalfLife';

test.each([
  [43, 97, true],
  [43, 99, false],
  [118, 294, false],
  [43, 10, false],
])('for z=%d and massNumber=%d is %s', (z, massNumber, expected) => {
  expect(hasLongestHalfLife(z, massNumber)).toBe(expected);
});
