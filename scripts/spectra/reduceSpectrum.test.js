import { reduceSpectrum } from './reduceSpectrum';

/** Reduces `[wavelengthNm, intensity, charge]` tuples to `[wavelengthNm, relIntensity, isIonized]`. */
function reduceTuples(...tuples) {
  const lines = tuples.map(([wavelengthNm, intensity, charge]) => ({
    wavelengthNm,
    intensity,
    charge,
  }));
  return reduceSpectrum(lines).map((line) => [
    line.wavelengthNm,
    line.relIntensity,
    line.isIonized,
  ]);
}

test('drops ionized lines when a neutral line is visible', () => {
  expect(reduceTuples([400, 1000, 1], [589, 10, 0])).toEqual([[589, 1, false]]);
});

test('keeps the visible ionized lines when no neutral line is visible', () => {
  expect(reduceTuples([250, 800, 0], [345, 500, 1], [412, 300, 1])).toEqual([
    [250, 1, false],
    [412, 1, true],
  ]);
});

test('drops lines that have no ion stage', () => {
  expect(reduceTuples([400, 1000, -1], [500, 10, 0])).toEqual([[500, 1, false]]);
});

test('merges lines closer than 0.05 nm at their weighted mean, with the maximum intensity', () => {
  expect(reduceTuples([500, 30, 0], [500.04, 10, 0], [600, 60, 0])).toEqual([
    [expect.closeTo(500.01, 6), 0.5, false],
    [600, 1, false],
  ]);
});

test('keeps lines 0.06 nm apart separate', () => {
  expect(reduceTuples([500, 10, 0], [500.06, 10, 0])).toHaveLength(2);
});

test('counts a duplicate entry once', () => {
  expect(reduceTuples([500, 10, 0], [500, 10, 0], [600, 20, 0])[0]).toEqual([500, 0.5, false]);
});

test('normalizes each band separately', () => {
  expect(reduceTuples([120, 1000, 0], [486, 50, 0], [656, 200, 0], [1875, 40, 0])).toEqual([
    [120, 1, false],
    [486, 0.25, false],
    [656, 1, false],
    [1875, 1, false],
  ]);
});
