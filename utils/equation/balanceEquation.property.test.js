import * as fc from 'fast-check';
import { EQUATION_ERROR } from '../../constants/formula';
import { balanceEquation } from './balanceEquation';
import { typesetEquation } from './typesetEquation';

const OPTIONS = { seed: 1869, numRuns: 1000 };
const SYMBOLS = ['C', 'Fe', 'O'];
const FRAGMENTS = [
  ...['H2', 'O2', 'H2O', 'Fe', 'co', 'e', '(aq)', '2', '0', '(', ')', '.', '^', '²', '½', '↑'],
  ...['+', '+', ' + ', '-', '>', '<', ' ', '\n', '\u200b'],
];

// `quantities` holds the count of each of SYMBOLS, and then the charge.
const speciesArbitrary = fc
  .tuple(...SYMBOLS.map(() => fc.nat(6)), fc.integer({ min: -2, max: 2 }))
  .filter((quantities) => SYMBOLS.some((_symbol, index) => quantities[index] > 0))
  .map((quantities) => ({ quantities, formula: writeFormula(quantities) }));

// Five species and four conserved quantities often leave exactly one solution.
const balancedArbitrary = fc
  .record({
    species: fc.array(speciesArbitrary, { minLength: 5, maxLength: 5 }),
    reactantCount: fc.integer({ min: 2, max: 3 }),
    separator: fc.constantFrom('+', ' + '),
  })
  .map(({ species, reactantCount, separator }) => {
    const formulas = species.map(({ formula }) => formula);
    const sides = [formulas.slice(0, reactantCount), formulas.slice(reactantCount)];
    const result = balanceEquation(sides.map((side) => side.join(separator)).join('='));
    return { species, reactantCount, result };
  })
  .filter(({ result }) => result.ok);

const sideArbitrary = fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 6 });
const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc
    .tuple(sideArbitrary, fc.constantFrom('=', '->', '-->'), sideArbitrary)
    .map((parts) => parts.join('')),
);

function writeFormula(quantities) {
  const charge = quantities[SYMBOLS.length];
  const body = SYMBOLS.map((symbol, index) =>
    quantities[index] ? symbol + quantities[index] : '',
  );
  return body.join('') + (charge ? `^${Math.abs(charge)}${charge > 0 ? '+' : '-'}` : '');
}

function getGreatestCommonDivisor(first, second) {
  return second === 0 ? first : getGreatestCommonDivisor(second, first % second);
}

function assertForBalancedEquations(predicate) {
  fc.assert(fc.property(balancedArbitrary, predicate), { ...OPTIONS, numRuns: 100 });
}

test('every result conserves atoms and charge', () => {
  assertForBalancedEquations(({ species, reactantCount, result }) => {
    const netQuantities = [0, 0, 0, 0];
    species.forEach(({ quantities }, index) => {
      const multiplier = result.coefficients[index] * (index < reactantCount ? 1 : -1);
      quantities.forEach((quantity, row) => (netQuantities[row] += multiplier * quantity));
    });
    expect(netQuantities).toEqual([0, 0, 0, 0]);
  });
});

test('every result has the smallest positive integers', () => {
  assertForBalancedEquations(({ result: { coefficients } }) => {
    expect(Math.min(...coefficients)).toBeGreaterThan(0);
    expect(coefficients.reduce(getGreatestCommonDivisor)).toBe(1);
  });
});

test('a typeset result balances to the same result', () => {
  assertForBalancedEquations(({ result }) => {
    expect(balanceEquation(typesetEquation(result))).toEqual(result);
  });
});

test('any string gives a result, or a known error with a range inside the string', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const { ok, error } = balanceEquation(text);
      const isKnownError = error?.code in EQUATION_ERROR;
      return ok || (isKnownError && error.index >= 0 && error.index + error.length <= text.length);
    }),
    OPTIONS,
  );
});
