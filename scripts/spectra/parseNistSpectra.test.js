import * as fc from 'fast-check';

import { parseNistSpectra } from './parseNistSpectra';

function createEntry(symbol, linesText) {
  return `\\wl@elt@search{#1}{${symbol}}{${linesText}}{1000}%\n`;
}

test('parses one spectrum an entry and skips comments', () => {
  const text = `% [1 2 3]\n${createEntry('H', '[410.174 15 0]')}${createEntry('Rn', '[745 70 -1]')}`;
  expect(parseNistSpectra(text)).toEqual([
    { symbol: 'H', lines: [{ wavelengthNm: 410.174, intensity: 15, charge: 0 }] },
    { symbol: 'Rn', lines: [{ wavelengthNm: 745, intensity: 70, charge: -1 }] },
  ]);
});

test('parses any serialized list of lines back to its values', () => {
  const lineArbitrary = fc.record({
    wavelengthNm: fc.double({ min: 10, max: 10_000, noNaN: true }),
    intensity: fc.integer({ min: 1, max: 1000 }),
    charge: fc.constantFrom(-1, 0, 1),
  });
  const property = fc.property(fc.array(lineArbitrary, { minLength: 1 }), (lines) => {
    const lineTexts = lines.map(
      (line) => `[${line.wavelengthNm} ${line.intensity} ${line.charge}]`,
    );
    expect(parseNistSpectra(createEntry('H', lineTexts.join(',')))[0].lines).toEqual(lines);
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});

test('rejects a malformed line, naming the element', () => {
  expect(() => parseNistSpectra(createEntry('He', '[587.6 500]'))).toThrow('He: "[587.6 500]"');
});

test('rejects input without an entry', () => {
  expect(() => parseNistSpectra('\\endinput')).toThrow('no \\wl@elt@search entry');
});
