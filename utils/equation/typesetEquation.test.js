import { typesetEquation } from './typesetEquation';

test('writes charges, states and coefficients other than 1', () => {
  expect(
    typesetEquation({
      reactants: [
        { coefficient: 1, formula: 'Cu^2+', state: 'aq' },
        { coefficient: 2, formula: 'e^-' },
      ],
      products: [{ coefficient: 1, formula: 'Cu(s)' }],
    }),
  ).toBe('Cu²⁺(aq) + 2e⁻ → Cu(s)');
});

test('writes the given arrow', () => {
  expect(
    typesetEquation({
      reactants: [{ coefficient: 2, formula: 'NO2' }],
      products: [{ coefficient: 1, formula: 'N2O4' }],
      arrow: '⇌',
    }),
  ).toBe('2NO₂ ⇌ N₂O₄');
});

test('keeps a coefficient apart from a formula that starts with a number', () => {
  expect(
    typesetEquation({
      reactants: [{ coefficient: 1, formula: '2CaSO4·H2O' }],
      products: [
        { coefficient: 2, formula: 'CaSO4' },
        { coefficient: 1, formula: 'H2O' },
      ],
    }),
  ).toBe('1 2CaSO₄·H₂O → 2CaSO₄ + H₂O');
});
