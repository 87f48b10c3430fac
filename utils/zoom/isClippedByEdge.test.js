import { isClippedByEdge } from './isClippedByEdge';

test.each([
  ['before the viewport', -10, false],
  ['across the start', 4, true],
  ['touching the start', 10, false],
  ['across the end', 104, true],
  ['after the viewport', 110, false],
])('a span %s, centred on %d, gives %s', (_description, center, expected) => {
  expect(isClippedByEdge(center, 20, 100)).toBe(expected);
});
