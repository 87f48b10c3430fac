import { buildSpectralLines } from './buildSpectralLines';

const ROW = { z: '11', wavelengthNm: '588.995', relIntensity: '1', isIonized: 'false' };

test('groups rows by z into parallel arrays', () => {
  const ionizedRow = { ...ROW, wavelengthNm: '589.592', relIntensity: '0.5', isIonized: 'true' };
  expect(buildSpectralLines([ROW, ionizedRow])).toEqual({
    11: { wavelengthsPm: [588995, 589592], intensities: [1000000, 500000], ionizedIndexes: [1] },
  });
});

test.each([
  [{ z: '119' }, 'row z=119 588.995 nm, field z'],
  [{ wavelengthNm: 'yellow' }, 'row z=11 yellow nm, field wavelengthNm'],
  [{ relIntensity: '1000' }, 'row z=11 588.995 nm, field relIntensity'],
  [{ relIntensity: '0' }, 'row z=11 588.995 nm, field relIntensity'],
  [{ isIonized: '1' }, 'row z=11 588.995 nm, field isIonized'],
])('rejects a row with %j', (fields, expectedMessage) => {
  expect(() => buildSpectralLines([{ ...ROW, ...fields }])).toThrow(expectedMessage);
});

test('rejects a duplicate wavelength', () => {
  expect(() => buildSpectralLines([ROW, ROW])).toThrow('588.995 must exceed the previous 588.995');
});

test('rejects a band that is not normalized', () => {
  const infraredRow = { ...ROW, wavelengthNm: '819.482', relIntensity: '0.5' };
  expect(() => buildSpectralLines([ROW, infraredRow])).toThrow(
    'row z=11, field relIntensity: the strongest infrared line must be 1',
  );
});
