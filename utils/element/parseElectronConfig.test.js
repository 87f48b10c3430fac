import * as fc from 'fast-check';

import { parseElectronConfig } from './parseElectronConfig';

test('recovers the core and the subshells of any configuration', () => {
  const subshellArbitrary = fc.record({
    n: fc.integer({ min: 1, max: 7 }),
    letter: fc.constantFrom('s', 'p', 'd', 'f'),
    electronCount: fc.integer({ min: 1, max: 14 }),
  });
  const property = fc.property(
    fc.constantFrom(null, 'He', 'Rn'),
    fc.array(subshellArbitrary, { minLength: 1, maxLength: 4 }),
    (coreSymbol, subshells) => {
      const terms = subshells.map(({ n, letter, electronCount }) => n + letter + electronCount);
      const text = (coreSymbol ? [`[${coreSymbol}]`, ...terms] : terms).join(' ');
      expect(parseElectronConfig(text)).toEqual({ coreSymbol, subshells });
    },
  );
  fc.assert(property, { seed: 118 });
});

test.each(['', '[Ar]', '[Ar] 4s', '[Ar]4s1', '3g2', '1s²'])('returns null for "%s"', (text) => {
  expect(parseElectronConfig(text)).toBeNull();
});
