import { convertWavelengthToColor } from './convertWavelengthToColor';

const VISIBLE_WAVELENGTHS_NM = Array.from({ length: 371 }, (_, index) => 380 + index);

function getChannels(wavelengthNm) {
  const hexChannels = convertWavelengthToColor(wavelengthNm).slice(1).match(/../g);
  return hexChannels.map((hexChannel) => parseInt(hexChannel, 16) / 255);
}

function getHueDegrees(wavelengthNm) {
  const [red, green, blue] = getChannels(wavelengthNm);
  const radians = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  return ((radians * 180) / Math.PI + 360) % 360;
}

// WCAG 2.1 contrast ratio against black.
function getContrastOnBlack(wavelengthNm) {
  const [red, green, blue] = getChannels(wavelengthNm).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return (0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05) / 0.05;
}

test.each([
  [410.2, 'violet', 262, 280],
  [434.0, 'blue-violet', 243, 260],
  [486.1, 'cyan-blue', 185, 200],
  [546.1, 'green', 90, 130],
  [589.0, 'amber-yellow', 42, 52],
  [656.3, 'red', 0, 5],
])('%d nm is %s, with a hue from %i to %i degrees', (wavelengthNm, _, minHue, maxHue) => {
  expect(getHueDegrees(wavelengthNm)).toBeGreaterThanOrEqual(minHue);
  expect(getHueDegrees(wavelengthNm)).toBeLessThanOrEqual(maxHue);
});

test('returns #rrggbb across the visible band', () => {
  for (const wavelengthNm of VISIBLE_WAVELENGTHS_NM) {
    expect(convertWavelengthToColor(wavelengthNm)).toMatch(/^#[0-9a-f]{6}$/);
  }
});

test('every visible wavelength has a contrast of at least 3:1 on black', () => {
  expect(Math.min(...VISIBLE_WAVELENGTHS_NM.map(getContrastOnBlack))).toBeGreaterThanOrEqual(3);
});

test.each([
  [120, 380],
  [1875, 750],
])('%i nm is clamped to %i nm', (wavelengthNm, limitNm) => {
  expect(convertWavelengthToColor(wavelengthNm)).toBe(convertWavelengthToColor(limitNm));
});
