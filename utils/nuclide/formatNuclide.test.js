import { getIsotopes, getNuclide, getNuclides } from '../dataset/nuclides';
import { getTranslator } from '../dataset/translations';
import { formatBranch, formatHalfLife, formatNuclideSymbol } from './formatNuclide';

const t = getTranslator('en');
const findByKind = (kind) => getNuclides().find(({ halfLifeKind }) => halfLifeKind === kind);

test.each([
  [92, 238, 'en', '4.463\u00A0×\u00A010⁹ years'],
  [6, 14, 'de', '5700 Jahre'],
  [73, 180, 'fr', '8,154\u00A0h'],
  [26, 56, 'en', 'stable'],
])('the half-life of z=%p, A=%p reads in %p as %p', (z, massNumber, language, expected) => {
  expect(formatHalfLife(getNuclide(z, massNumber), getTranslator(language), language)).toBe(
    expected,
  );
});

test.each([
  ['lowerLimit', /^>/],
  ['upperLimit', /^</],
  ['approximate', /^≈/],
  ['estimated', /\(estimated\)$/],
])('a half-life of kind %p is marked', (kind, expectedPattern) => {
  expect(formatHalfLife(findByKind(kind), t, 'en')).toMatch(expectedPattern);
});

test('an unknown half-life does not read as stable', () => {
  expect(formatHalfLife(findByKind('unknown'), t, 'en')).toBeNull();
});

test('a rare branch keeps its exponent', () => {
  expect(formatBranch(getNuclide(92, 238).branches[1], t, 'en')).toBe(
    'SF\u00A05.44\u00A0×\u00A010⁻⁵%',
  );
});

test('an isomer is marked in its symbol', () => {
  expect(formatNuclideSymbol(getIsotopes(73).find(({ isIsomer }) => isIsomer))).toBe('¹⁸⁰ᵐTa');
});
