import { typesetFormula } from './typesetFormula';

test.each([
  ['CuSO4*5H2O', 'CuSO₄·5H₂O'],
  ['3CdSO4.8H2O', '3CdSO₄·8H₂O'],
  ['[Cu(NH3)4]^2+(aq)', '[Cu(NH₃)₄]²⁺(aq)'],
  ['SO4^2-', 'SO₄²⁻'],
  ['NH4+', 'NH₄⁺'],
  ['CH3COO^-', 'CH₃COO⁻'],
  ['e^-', 'e⁻'],
  ['H20', 'H₂₀'],
  ['NaC1', 'NaC₁'],
])('writes %s as %s', (formula, expectedText) => {
  expect(typesetFormula(formula)).toBe(expectedText);
});

test('returns an invalid formula unchanged', () => {
  expect(typesetFormula('Fe3+')).toBe('Fe3+');
});
