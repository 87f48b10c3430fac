// Expected values: NIST Handbook of Basic Atomic Spectroscopic Data, wavelengths in air.
import { getSpectralLines, getVisibleLines } from './spectralLines';

const ATOMIC_NUMBERS = Array.from({ length: 118 }, (_, index) => index + 1);

function getStrongestLines(z, lineCount) {
  return [...getVisibleLines(z)]
    .sort((a, b) => b.relIntensity - a.relIntensity)
    .slice(0, lineCount);
}

function formatWavelengths(lines) {
  return lines.map((line) => line.wavelengthNm.toFixed(1));
}

test('the strongest visible lines of hydrogen are the first four of the Balmer series', () => {
  expect(formatWavelengths(getStrongestLines(1, 4))).toEqual(['656.3', '486.1', '434.0', '410.2']);
});

test('the strongest visible lines of sodium are the two D lines', () => {
  expect(getStrongestLines(11, 2)).toEqual([
    { wavelengthNm: 588.995, relIntensity: 1, band: 'visible', isIonized: false },
    { wavelengthNm: 589.592, relIntensity: 0.5, band: 'visible', isIonized: false },
  ]);
});

test.each([
  ['helium', 2, '587.6'],
  ['lithium', 3, '670.8'],
  ['calcium', 20, '422.7'],
  ['strontium', 38, '460.7'],
  ['mercury', 80, '435.8'],
  ['thallium', 81, '535.0'],
])('the strongest visible line of %s (z=%i) is at %s nm', (_, z, expectedWavelength) => {
  expect(formatWavelengths(getStrongestLines(z, 1))).toEqual([expectedWavelength]);
});

test('Lyman alpha is the strongest ultraviolet line of hydrogen', () => {
  expect(getSpectralLines(1)).toContainEqual({
    wavelengthNm: 121.567,
    relIntensity: 1,
    band: 'ultraviolet',
    isIonized: false,
  });
});

test('only B, Ge, As, Sb and Te have ionized lines', () => {
  const hasIonizedLine = (z) => getSpectralLines(z).some((line) => line.isIonized);
  expect(ATOMIC_NUMBERS.filter(hasIonizedLine)).toEqual([5, 32, 33, 51, 52]);
});

test('only astatine has data but no visible line', () => {
  const hasOnlyInvisibleLines = (z) =>
    getSpectralLines(z).length > 0 && getVisibleLines(z).length === 0;
  expect(ATOMIC_NUMBERS.filter(hasOnlyInvisibleLines)).toEqual([85]);
});

test('only francium and the elements from fermium on have no data', () => {
  const expected = ATOMIC_NUMBERS.filter((z) => z === 87 || z >= 100);
  expect(ATOMIC_NUMBERS.filter((z) => getSpectralLines(z).length === 0)).toEqual(expected);
});

test.each([26, 118])('repeated calls for z=%i return the same arrays', (z) => {
  expect(getSpectralLines(z)).toBe(getSpectralLines(z));
  expect(getVisibleLines(z)).toBe(getVisibleLines(z));
});
