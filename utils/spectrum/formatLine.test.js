import { getTranslator } from '../dataset/translations';
import { describeLine, formatIntensity, formatWavelength } from './formatLine';

const t = getTranslator('en');
const LINE = { wavelengthNm: 410.174, relIntensity: 0.0833, isIonized: false };

test("formatWavelength keeps every digit, with the language's decimal mark", () => {
  expect(formatWavelength(LINE, 'de')).toBe('410,174\u00A0nm');
});

test.each([
  [1, '100%'],
  [0.0833, '8.3%'],
  [0.001, '0.1%'],
])('formatIntensity writes %d as %s', (relIntensity, expected) => {
  expect(formatIntensity({ relIntensity }, t, 'en')).toBe(expected);
});

test('describeLine marks an ionised line', () => {
  expect(describeLine({ ...LINE, isIonized: true }, t, 'en')).toContain('singly ionised');
});
