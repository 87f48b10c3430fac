import { interpolateColor } from './interpolateColor';

test.each([
  [0, '#000000'],
  [0.25, '#80000A'],
  [0.5, '#FF0014'],
  [1, '#FFFFFF'],
])('the colour at fraction %d is %s', (fraction, expectedColor) => {
  expect(interpolateColor(['#000000', '#FF0014', '#FFFFFF'], fraction)).toBe(expectedColor);
});
