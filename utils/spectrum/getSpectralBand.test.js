import { getSpectralBand } from './getSpectralBand';

test.each([
  [379.999, 'ultraviolet'],
  [380, 'visible'],
  [750, 'visible'],
  [750.001, 'infrared'],
])('%d nm is %s', (wavelengthNm, expectedBand) => {
  expect(getSpectralBand(wavelengthNm)).toBe(expectedBand);
});
