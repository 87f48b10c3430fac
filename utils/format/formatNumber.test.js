import { formatAtomicMass } from './formatAtomicMass';
import { formatDecimalText, formatFixed, formatNumber } from './formatNumber';

describe('formatFixed', () => {
  test.each([
    [55.845, 2, '55.85'],
    [50.9415, 3, '50.942'],
    [1.005, 2, '1.01'],
    [120.11, 3, '120.110'],
    [-0.765, 2, '−0.77'],
    [-0.001, 2, '0.00'],
  ])('rounds %p half up to %p decimals', (value, decimalCount, expected) => {
    expect(formatFixed(value, decimalCount, 'en')).toBe(expected);
  });

  test('uses the decimal mark of the language and no digit grouping', () => {
    expect(formatFixed(12345.678, 2, 'de')).toBe('12345,68');
  });
});

describe('formatNumber', () => {
  test.each([
    [0, '0'],
    [0.001429, '0.001429'],
    [0.00008988, '0.00008988'],
    [0.1 + 0.2, '0.3'],
    [461000, '461000'],
    [1.77e-10, '1.77\u00A0×\u00A010⁻¹⁰'],
    [4.463e9, '4.463\u00A0×\u00A010⁹'],
  ])('formats %p as %p', (value, expected) => {
    expect(formatNumber(value, 'en')).toBe(expected);
  });

  test('cuts to maxDigitCount significant digits', () => {
    expect(formatNumber(1312.05, 'en', 4)).toBe('1312');
  });
});

test('formatDecimalText keeps trailing zeros', () => {
  expect(formatDecimalText('-1.80e-10', 'fr')).toBe('−1,80\u00A0×\u00A010⁻¹⁰');
});

describe('formatAtomicMass', () => {
  test.each([
    ['72.630', 5, '72.630'],
    ['6.94', 5, '6.94'],
    ['55.845', 4, '55.85'],
    ['22.98976928', 5, '22.990'],
  ])('shows %p with at most %p digits as %p', (atomicMassText, maxDigitCount, expected) => {
    const element = { atomicMassText, atomicMass: Number(atomicMassText) };
    expect(formatAtomicMass(element, 'en', maxDigitCount)).toBe(expected);
  });

  test('puts a mass number in brackets', () => {
    expect(formatAtomicMass({ atomicMassText: '97', massIsBracketed: true }, 'en')).toBe('[97]');
  });
});
