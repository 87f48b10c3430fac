import { getNuclide, getNuclides } from '../dataset/nuclides';
import { applyCamera, createChartLayout, getCellCenter } from './chartLayout';
import {
  findAdjacentNuclide,
  findNuclideNearPoint,
  findNuclidesInRange,
  findPrincipalIsotope,
} from './findNuclides';

const FITTED_LAYOUT = createChartLayout(350, 300);
const ZOOMED_LAYOUT = applyCamera(FITTED_LAYOUT, { scale: 30, x: -5000, y: -2000 });

test('findNuclidesInRange leaves out the isomer Ta-180m', () => {
  expect(findNuclidesInRange({ minZ: 73, maxZ: 73, minN: 107, maxN: 108 })).toEqual([
    getNuclide(73, 180),
    getNuclide(73, 181),
  ]);
});

describe('findNuclideNearPoint', () => {
  const findAtCell = (cell, layout) => findNuclideNearPoint(getCellCenter(cell, layout), layout);

  test('finds every nuclide from a point near a corner of its cell', () => {
    const missedNuclides = getNuclides().filter(
      (nuclide) =>
        findAtCell({ z: nuclide.z + 0.45, n: nuclide.n - 0.45 }, ZOOMED_LAYOUT) !== nuclide,
    );
    expect(missedNuclides).toEqual([]);
  });

  test('takes the nearest nuclide when a tap just misses the fitted chart', () => {
    expect(findAtCell({ z: 120, n: 182 }, FITTED_LAYOUT)).toBe(getNuclide(118, 295));
  });

  test('finds nothing far from the nuclides', () => {
    expect(findAtCell({ z: 100, n: 20 }, FITTED_LAYOUT)).toBeNull();
  });

  test('finds nothing in the middle of a large empty cell', () => {
    expect(findAtCell({ z: 6, n: 15 }, ZOOMED_LAYOUT)).toBeNull();
  });
});

describe('findAdjacentNuclide', () => {
  test.each([
    ['adds a neutron', [92, 238], 'n', 1, [92, 239]],
    ['removes a proton', [92, 238], 'z', -1, [91, 237]],
    ['skips the undiscovered C-21', [6, 20], 'n', 1, [6, 22]],
    ['skips the isomer Ta-180m', [73, 180], 'n', 1, [73, 181]],
    ['takes the nearest isotope when the next cell is empty', [1, 1], 'z', 1, [2, 3]],
  ])('%s', (_, start, axis, direction, expected) => {
    expect(findAdjacentNuclide(getNuclide(...start), axis, direction)).toBe(
      getNuclide(...expected),
    );
  });

  test.each([
    ['below hydrogen', [1, 1], 'z', -1],
    ['left of H-1', [1, 1], 'n', -1],
    ['above oganesson', [118, 294], 'z', 1],
  ])('finds nothing %s', (_, start, axis, direction) => {
    expect(findAdjacentNuclide(getNuclide(...start), axis, direction)).toBeNull();
  });
});

test.each([
  ['copper is its most abundant', 29, 63],
  ['plutonium is its longest-lived', 94, 244],
])('the principal isotope of %s', (_, z, massNumber) => {
  expect(findPrincipalIsotope(z)).toBe(getNuclide(z, massNumber));
});
