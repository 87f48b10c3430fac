import * as fc from 'fast-check';
import { FORMULA_ERROR, MAX_FORMULA_LENGTH, MAX_GROUP_DEPTH } from '../../constants/formula';
import { getElements } from '../dataset/elements';
import { calculateMolarMass } from './calculateMolarMass';
import { parseFormula } from './parseFormula';
import { typesetFormula } from './typesetFormula';

const OPTIONS = { seed: 1869, numRuns: 500 };
// In round brackets, I and V are read as Roman numerals, and S as a state.
const EXCLUDED_SYMBOLS = ['I', 'V', 'S'];
const FRAGMENTS = [
  ...['H', 'O', 'Fe', 'H2O', 'co', 'e', '(aq)', '(II)', '0', '2', '999', '₂', '²', '⁻'],
  ...['(', ')', '[', ']', '.', '·', ',', '^', '+', '-', ' ', '\n', '\u200b', 'Ｈ'],
];

// A sample is `{text, terms}`, where `terms` is `[symbol, count]` for each symbol in the text.
function multiplyTerms(terms, factor) {
  return terms.map(([symbol, count]) => [symbol, count * factor]);
}

function joinSamples(samples, separator) {
  return {
    text: samples.map(({ text }) => text).join(separator),
    terms: samples.flatMap(({ terms }) => terms),
  };
}

const countArbitrary = fc.integer({ min: 1, max: 12 });
const symbolArbitrary = fc
  .constantFrom(...getElements().map(({ symbol }) => symbol))
  .filter((symbol) => !EXCLUDED_SYMBOLS.includes(symbol))
  .map((symbol) => ({ text: symbol, terms: [[symbol, 1]] }));

function createGroupArbitrary(depth) {
  return fc
    .tuple(createSequenceArbitrary(depth), fc.constantFrom('()', '[]'))
    .map(([{ text, terms }, [open, close]]) => ({ text: open + text + close, terms }));
}

function createSequenceArbitrary(depth) {
  const operand =
    depth === MAX_GROUP_DEPTH
      ? symbolArbitrary
      : fc.oneof(symbolArbitrary, createGroupArbitrary(depth + 1));
  const term = fc.tuple(operand, countArbitrary).map(([{ text, terms }, count]) => ({
    text: count === 1 ? text : text + count,
    terms: multiplyTerms(terms, count),
  }));
  return fc.array(term, { minLength: 1, maxLength: 3 }).map((samples) => joinSamples(samples, ''));
}

const partArbitrary = fc
  .tuple(countArbitrary, createSequenceArbitrary(0))
  .map(([count, { text, terms }]) => ({ text: count + text, terms: multiplyTerms(terms, count) }));

const formulaArbitrary = fc
  .tuple(
    createSequenceArbitrary(0),
    fc.array(partArbitrary, { maxLength: 2 }),
    fc.constantFrom('·', '*', ' • '),
    fc.constantFrom('', '^2-', '³⁺', '(aq)', '^+(g)'),
  )
  .map(([first, others, separator, suffix]) => {
    const { text, terms } = joinSamples([first, ...others], separator);
    return { text: text + suffix, terms };
  })
  .filter(({ text }) => text.length <= MAX_FORMULA_LENGTH);

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...FRAGMENTS) }),
);

test('a generated formula gives its known counts', () => {
  fc.assert(
    fc.property(formulaArbitrary, ({ text, terms }) => {
      const expectedCounts = {};
      for (const [symbol, count] of terms)
        expectedCounts[symbol] = (expectedCounts[symbol] ?? 0) + count;
      const counts = parseFormula(text).atoms.map(({ element, count }) => [element.symbol, count]);
      expect(counts).toEqual(Object.entries(expectedCounts));
    }),
    OPTIONS,
  );
});

test('the canonical formula gives the same result', () => {
  fc.assert(
    fc.property(formulaArbitrary, ({ text }) => {
      const result = calculateMolarMass(text);
      expect(calculateMolarMass(result.canonicalFormula)).toEqual(result);
    }),
    OPTIONS,
  );
});

test('the typeset formula gives the same result', () => {
  fc.assert(
    fc.property(formulaArbitrary, ({ text }) => {
      expect(calculateMolarMass(typesetFormula(text))).toEqual(calculateMolarMass(text));
    }),
    OPTIONS,
  );
});

test('any string gives a mass, or a known error with a range inside the string', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const { total, error } = calculateMolarMass(text);
      if (!error) return total > 0;
      return (
        error.code in FORMULA_ERROR && error.index >= 0 && error.index + error.length <= text.length
      );
    }),
    OPTIONS,
  );
});

test('every suggestion is a valid formula', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const suggestions = parseFormula(text).error?.suggestions ?? [];
      return suggestions.every((suggestion) => parseFormula(suggestion).ok);
    }),
    OPTIONS,
  );
});
