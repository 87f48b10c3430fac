import {
  formatCelsius,
  formatElectronConfig,
  formatOxidationState,
  formatProperty,
} from './formatProperty';

test.each([
  ['density', 0.001429, 'de', '0,001429\u00A0g/cm³'],
  ['electronegativity', 2.2, 'en', '2.20'],
  ['meltK', null, 'en', null],
])('formats %s %p in %p as %p', (property, value, language, expected) => {
  expect(formatProperty(property, value, language)).toBe(expected);
});

test.each([
  [1811, '1538\u00A0°C'],
  [453.65, '180.50\u00A0°C'],
  [20.271, '−252.879\u00A0°C'],
])('converts %p K with no added digits', (temperatureK, expected) => {
  expect(formatCelsius(temperatureK, 'en')).toBe(expected);
});

test('raises the electron counts of a configuration', () => {
  expect(formatElectronConfig('[Xe] 4f14 5d9 6s1')).toBe('[Xe] 4f¹⁴ 5d⁹ 6s¹');
});

test('signs oxidation states', () => {
  expect([-1, 0, 3].map((state) => formatOxidationState(state, 'en'))).toEqual(['−1', '0', '+3']);
});
