import { formatMassPercent, formatMolarMass } from './formatMass';

test.each([
  [50.9415, 'en', '50.942 g/mol'],
  [120.11, 'de', '120,110 g/mol'],
])('a molar mass of %f in %s is "%s"', (molarMass, language, expectedText) => {
  expect(formatMolarMass(molarMass, language)).toBe(expectedText);
});

test.each([
  [100, 'en', '100.00'],
  [25.4513, 'fr', '25,45'],
  [0.0004, 'en', '<0.01'],
])('a mass share of %f in %s is "%s"', (massPct, language, expectedText) => {
  expect(formatMassPercent(massPct, language)).toBe(expectedText);
});
