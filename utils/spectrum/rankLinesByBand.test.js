import { rankLinesByBand } from './rankLinesByBand';

test.each([
  [1, ['visible', 'ultraviolet', 'infrared']],
  [85, ['ultraviolet']],
  [118, []],
])('gives z=%d the bands %j', (z, expectedBands) => {
  expect(rankLinesByBand(z).map(({ band }) => band)).toEqual(expectedBands);
});

test('puts the strongest line first', () => {
  const [{ lines }] = rankLinesByBand(1);
  expect(lines.slice(0, 3).map(({ wavelengthNm }) => wavelengthNm)).toEqual([
    656.28, 486.133, 434.046,
  ]);
});
