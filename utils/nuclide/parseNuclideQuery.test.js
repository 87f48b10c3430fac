import * as fc from 'fast-check';

import { LANGUAGES } from '../../constants/languages';
import { getElement, getElements } from '../dataset/elements';
import { getIsotopes, getNuclide, getNuclides } from '../dataset/nuclides';
import { toSuperscript } from '../format/scripts';
import { parseNuclideQuery } from './parseNuclideQuery';

const PROPERTY_OPTIONS = { seed: 238, numRuns: 500 };

describe('parseNuclideQuery', () => {
  test.each([
    'U-238',
    '238U',
    'u238',
    'U 238',
    '  238 - u ',
    '²³⁸U',
    '^238U',
    'Ｕ－２３８',
    'U–238',
    'U—238',
    'U−238',
    'U\u2011238',
    'uranium-238',
    'Uran 238',
    'ウラン238',
    'うらんー２３８',
    'ｳﾗﾝ238',
    '鈾-238',
    '우라늄-238',
  ])('reads %j as uranium-238', (text) => {
    expect(parseNuclideQuery(text)).toEqual({ z: 92, massNumber: 238 });
  });

  test.each([
    ['carbon-14', 6, 14],
    ['hidrogeno 3', 1, 3],
    ['99mo', 42, 99],
    ['24mg', 12, 24],
    ['D', 1, 2],
    ['Deutérium', 1, 2],
    ['tritium', 1, 3],
  ])('reads %j as z=%i, massNumber=%i', (text, z, massNumber) => {
    expect(parseNuclideQuery(text)).toEqual({ z, massNumber });
  });

  test.each(LANGUAGES)('reads the name of every element in %s', (language) => {
    for (const { z, names } of getElements()) {
      const { massNumber } = getIsotopes(z)[0];
      expect(parseNuclideQuery(`${names[language]}-${massNumber}`)).toEqual({ z, massNumber });
    }
  });

  test.each([
    ['', { code: 'empty' }],
    [' \u3000', { code: 'empty' }],
    ['U'.repeat(41), { code: 'tooLong', maxLength: 40 }],
    ['U-23-8', { code: 'malformed' }],
    ['U-238.5', { code: 'malformed' }],
    ['U238Pu', { code: 'malformed' }],
    ['238', { code: 'missingElement' }],
    ['Xx-12', { code: 'unknownElement' }],
    ['constructor-1', { code: 'unknownElement' }],
    ['uranium', { code: 'missingMassNumber', z: 92 }],
    ['C-99', { code: 'unknownNuclide', z: 6, minMassNumber: 8, maxMassNumber: 22 }],
    ['Tc-99m', { code: 'isomer', z: 43, massNumber: 99 }],
    ['⁹⁹ᵐTc', { code: 'isomer', z: 43, massNumber: 99 }],
  ])('refuses %j with %j', (text, error) => {
    expect(parseNuclideQuery(text)).toEqual({ error });
  });

  test('reads any nuclide in any order, case and separator', () => {
    const property = fc.property(
      fc.constantFrom(...getNuclides()),
      fc.constantFrom('', ' ', '-', ' – ', '－'),
      fc.constantFrom('toString', 'toLowerCase', 'toUpperCase'),
      fc.constantFrom(String, toSuperscript),
      fc.boolean(),
      ({ z, massNumber }, separator, caseMethod, formatDigits, isMassNumberFirst) => {
        const parts = [getElement(z).symbol[caseMethod](), formatDigits(massNumber)];
        const text = (isMassNumberFirst ? parts.reverse() : parts).join(separator);
        expect(parseNuclideQuery(text)).toEqual({ z, massNumber });
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('returns a known nuclide or an error code for arbitrary text', () => {
    const unit = fc.oneof(
      fc.constantFrom('U', 'c', 'm', '1', '14', '238', '-', ' '),
      fc.string({ unit: 'binary', maxLength: 1 }),
    );
    const property = fc.property(fc.string({ unit, maxLength: 5 }), (text) => {
      const { z, massNumber, error } = parseNuclideQuery(text);
      expect(error ? error.code : getNuclide(z, massNumber)).toBeDefined();
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
