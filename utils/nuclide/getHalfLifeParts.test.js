import { SECONDS_PER_DISPLAY_UNIT } from '../../constants/nuclides';
import { getNuclide, getNuclides } from '../dataset/nuclides';
import { getHalfLifeParts } from './getHalfLifeParts';

describe('getHalfLifeParts, against NUBASE2020', () => {
  test.each([
    ['H-5', '8.6e-23', 's', 1, 5],
    ['Be-6', '5.0e-21', 's', 4, 6],
    ['B-18', '26', 'ns', 5, 18],
    ['Po-214', '163.47', 'µs', 84, 214],
    ['He-6', '806.92', 'ms', 2, 6],
    ['Ne-24', '3.38', 'min', 10, 24],
    ['Ta-180', '8.154', 'h', 73, 180],
    ['Pa-234', '6.70', 'h', 91, 234],
    ['Be-7', '53.22', 'd', 4, 7],
    ['H-3', '12.32', 'years', 1, 3],
    ['C-14', '5700', 'years', 6, 14],
    ['U-234', '245500', 'years', 92, 234],
    ['U-238', '4.463e9', 'years', 92, 238],
    ['Th-232', '1.40e10', 'years', 90, 232],
    ['Te-128', '2.25e24', 'years', 52, 128],
  ])('%s reads %s %s', (_, valueText, unit, z, massNumber) => {
    expect(getHalfLifeParts(getNuclide(z, massNumber))).toEqual({ valueText, unit });
  });

  test.each([
    ['the stable Fe-56', 26, 56],
    ['the unmeasured Li-12', 3, 12],
  ])('returns null for %s', (_, z, massNumber) => {
    expect(getHalfLifeParts(getNuclide(z, massNumber))).toBeNull();
  });

  test('agrees with the half-life in seconds for every nuclide', () => {
    for (const nuclide of getNuclides().filter(({ halfLife }) => halfLife !== null)) {
      const { valueText, unit } = getHalfLifeParts(nuclide);
      const seconds = Number(valueText) * SECONDS_PER_DISPLAY_UNIT[unit];
      expect(seconds / nuclide.halfLife).toBeCloseTo(1, 12);
    }
  });
});
