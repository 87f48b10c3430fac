import { createTrendPath } from './createTrendPath';

const createPath = (property) =>
  createTrendPath(
    property,
    (z) => z,
    (value) => value,
  );

test('joins the values of consecutive elements', () => {
  expect(createPath('atomicRadius')).toMatch(/^M1\.0 53\.0h0L2\.0 31\.0L3\.0 167\.0/);
});

test('breaks the line at helium, which has no electronegativity', () => {
  expect(createPath('electronegativity')).toMatch(/^M1\.0 2\.2h0M3\.0 /);
});
