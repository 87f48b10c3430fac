import { getElementBySymbol, getElements } from '../dataset/elements';
import { getOuterSubshells } from './getOuterSubshells';

test('returns the subshells after the noble-gas core', () => {
  expect(getOuterSubshells(getElementBySymbol('Fe'))).toEqual([
    { n: 3, letter: 'd', electronCount: 6, orbitals: [2, 1, 1, 1, 1] },
    { n: 4, letter: 's', electronCount: 2, orbitals: [2] },
  ]);
});

test.each([
  ['H', [[1]]],
  ['He', [[2]]],
  ['C', [[2], [1, 1, 0]]],
  ['O', [[2], [2, 1, 1]]],
  ['Cr', [[1, 1, 1, 1, 1], [1]]],
  ['Pd', [[2, 2, 2, 2, 2]]],
  ['Gd', [[1, 1, 1, 1, 1, 1, 1], [1, 0, 0, 0, 0], [2]]],
])('fills the orbitals of %s by Hund’s rule', (symbol, expectedOrbitals) => {
  const subshells = getOuterSubshells(getElementBySymbol(symbol));
  expect(subshells.map(({ orbitals }) => orbitals)).toEqual(expectedOrbitals);
});

test('the orbitals of every subshell hold all of its electrons', () => {
  const subshells = getElements().flatMap(getOuterSubshells);
  const orbitalTotals = subshells.map(({ orbitals }) => orbitals.reduce((sum, n) => sum + n));
  expect(orbitalTotals).toEqual(subshells.map(({ electronCount }) => electronCount));
});
