import { balanceEquation } from './balanceEquation';
import { calculateStoichiometry } from './calculateStoichiometry';

const COMBUSTION = 'H2 + O2 = H2O';
const REDUCTION = 'Cu^2+ + e- = Cu';

function createAmounts(grams, moles) {
  return { grams: expect.closeTo(grams, 9), moles: expect.closeTo(moles, 9) };
}

test('derives every amount from the moles of a reactant', () => {
  expect(calculateStoichiometry(balanceEquation(COMBUSTION), 1, 3, 'moles')).toEqual([
    createAmounts(12.096, 6),
    createAmounts(95.994, 3),
    createAmounts(108.09, 6),
  ]);
});

test('derives every amount from the grams of a product', () => {
  expect(calculateStoichiometry(balanceEquation(COMBUSTION), 2, 18.015, 'grams')).toEqual([
    createAmounts(2.016, 1),
    createAmounts(15.999, 0.5),
    createAmounts(18.015, 1),
  ]);
});

test('gives electrons moles but no mass', () => {
  const [, electrons] = calculateStoichiometry(balanceEquation(REDUCTION), 2, 1, 'moles');
  expect(electrons).toEqual({ grams: 0, moles: 2 });
});

test('returns null for a mass of electrons', () => {
  expect(calculateStoichiometry(balanceEquation(REDUCTION), 1, 1, 'grams')).toBeNull();
});

test.each([-1, NaN, 5e307])('returns null for %d moles', (amount) => {
  expect(calculateStoichiometry(balanceEquation(COMBUSTION), 0, amount, 'moles')).toBeNull();
});
