import * as fc from 'fast-check';

import { parseTypedNumber } from './parseTypedNumber';

test.each([
  ['2.5', 'en', 2.5],
  ['2,5', 'de', 2.5],
  ['2.5', 'de', 2.5],
  ['2,5', 'en', 2.5],
  ['0,125', 'en', 0.125],
  ['1,250', 'de', 1.25],
  [' ２．５ ', 'ja', 2.5],
  ['1\u202F250,5', 'fr', 1250.5],
  ['.5', 'en', 0.5],
  ['5.', 'en', 5],
  ['1e-3', 'en', 0.001],
  ['0', 'en', 0],
])('reads %p in %p as %p', (typedText, language, value) => {
  expect(parseTypedNumber(typedText, language)).toEqual({ value });
});

test.each([
  [' ', 'en', 'empty'],
  ['−2', 'en', 'negative'],
  ['1,250', 'en', 'ambiguousMark'],
  ['1.250', 'de', 'ambiguousMark'],
  ['1.2.3', 'en', 'notANumber'],
  ['1 2', 'en', 'notANumber'],
  ['0x10', 'en', 'notANumber'],
  ['1e999', 'en', 'outOfRange'],
  ['1e-999', 'en', 'outOfRange'],
])('refuses %p in %p as %p', (typedText, language, error) => {
  expect(parseTypedNumber(typedText, language)).toEqual({ error });
});

test('any text gives a finite value or an error', () => {
  const typedTexts = fc.string({ unit: fc.constantFrom(...'0159.,e+- x') });
  const hasValueOrError = (typedText) => {
    const { value, error } = parseTypedNumber(typedText, 'de');
    expect(Number.isFinite(value)).toBe(error === undefined);
  };
  fc.assert(fc.property(typedTexts, hasValueOrError), { seed: 1869, numRuns: 500 });
});
