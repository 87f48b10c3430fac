import { getVisibleLines } from '../dataset/spectralLines';
import { findNearestLine, getStrongestLines } from './selectLines';

const HYDROGEN_LINES = getVisibleLines(1);

test('getStrongestLines returns the strongest line first', () => {
  const wavelengths = getStrongestLines(HYDROGEN_LINES, 2).map((line) => line.wavelengthNm);
  expect(wavelengths).toEqual([656.28, 486.133]);
});

test.each([
  [380, 383.538],
  [570, 486.133],
  [572, 656.28],
  [750, 656.28],
])('findNearestLine maps %d nm to the hydrogen line at %d nm', (wavelengthNm, expectedNm) => {
  expect(findNearestLine(HYDROGEN_LINES, wavelengthNm).wavelengthNm).toBe(expectedNm);
});

test('findNearestLine returns null for no lines', () => {
  expect(findNearestLine([], 500)).toBeNull();
});
