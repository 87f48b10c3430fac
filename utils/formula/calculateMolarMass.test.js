import { getElements } from '../dataset/elements';
import { roundHalfUp } from '../format/roundHalfUp';
import { calculateMolarMass } from './calculateMolarMass';

test.each([
  ['Ca(OH)2', 74.092],
  ['CuSO4·5H2O', 249.677],
  ['Al2(SO4)3', 342.131],
  ['[Cu(H2O)4]SO4*H2O', 249.677],
  ['(BiO)2(CO3)', 509.967],
  ['C10', 120.11],
  ['H₂SO₄', 98.072],
  ['Ｈ２ＳＯ４', 98.072],
  ...Array.from('*•⋅∙・ㆍ', (separator) => [`MgCl2 ${separator} 6 H2O`, 203.295]),
  ['H2O(ℓ)', 18.015],
  ['Zn(NO3)2.6H2O', 297.478],
  ['3CdSO4·8H2O', 769.53],
  ['H20', 20.16],
  ['V', 50.942],
])('%s is %d g/mol', (formula, expectedTotal) => {
  expect(roundHalfUp(calculateMolarMass(formula).total, 3)).toBe(expectedTotal);
});

test.each([
  ['NaCl(aq)', 'NaCl'],
  ['Cl-', 'Cl'],
  ['NH4+', 'NH4'],
  ['SO4^2-', 'SO4'],
  ['SO₄²⁻', 'SO4'],
  ['SO4-2', 'SO4'],
])('%s has the mass of %s', (formula, neutralFormula) => {
  expect(calculateMolarMass(formula).total).toBe(calculateMolarMass(neutralFormula).total);
});

test.each([
  ['V2O5', 181.878],
  ['VCl3', 157.2915],
  ['NaF', 41.988172442],
  ['(((H999)999)999)', 1004979022.992],
])('%s is the exact decimal sum %d', (formula, expectedTotal) => {
  expect(calculateMolarMass(formula).total).toBe(expectedTotal);
});

test('keeps every decimal of every atomic mass', () => {
  const elements = getElements();
  expect(elements.map(({ symbol }) => calculateMolarMass(symbol).total)).toEqual(
    elements.map(({ atomicMass }) => atomicMass),
  );
});

test('breaks the total down by element, in order of appearance', () => {
  expect(calculateMolarMass('Ca(OH)2').rows).toEqual([
    { z: 20, symbol: 'Ca', count: 1, mass: 40.078, massPct: expect.closeTo(54.092, 3) },
    { z: 8, symbol: 'O', count: 2, mass: 31.998, massPct: expect.closeTo(43.187, 3) },
    { z: 1, symbol: 'H', count: 2, mass: 2.016, massPct: expect.closeTo(2.721, 3) },
  ]);
});

test.each([
  ['NaTcO4', true],
  ['UO2', false],
])('%s includes an estimated mass: %s', (formula, isEstimated) => {
  expect(calculateMolarMass(formula).estimated).toBe(isEstimated);
});

test('returns the error of an invalid formula', () => {
  expect(calculateMolarMass('Ca(OH2')).toEqual({
    error: { code: 'unbalancedBrackets', index: 2, length: 1 },
  });
});

test('rejects an electron', () => {
  expect(calculateMolarMass('e-').error.code).toBe('noAtoms');
});
