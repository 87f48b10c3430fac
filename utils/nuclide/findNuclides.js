import { TAP_TOLERANCE } from '../../constants/nuclideChart';
import { getIsotopes } from '../dataset/nuclides';
import { getCellCenter, getCellRange } from './chartLayout';

function getGroundStates(z) {
  return getIsotopes(z).filter((nuclide) => !nuclide.isIsomer);
}

/** Returns the first item with the smallest `getValue(item)`, or null if there is no item. */
function findMinimum(items, getValue) {
  return items.reduce(
    (minimum, item) => (minimum === null || getValue(item) < getValue(minimum) ? item : minimum),
    null,
  );
}

/** Returns the ground states in a range of getCellRange. */
export function findNuclidesInRange({ minZ, maxZ, minN, maxN }) {
  const nuclides = [];
  for (let z = minZ; z <= maxZ; z += 1) {
    nuclides.push(...getGroundStates(z).filter(({ n }) => n >= minN && n <= maxN));
  }
  return nuclides;
}

/** Returns the nuclide at `point`, or else the nearest within TAP_TOLERANCE, or else null. */
export function findNuclideNearPoint(point, layout) {
  const range = getCellRange(layout, {
    x: point.x - TAP_TOLERANCE,
    y: point.y - TAP_TOLERANCE,
    width: 2 * TAP_TOLERANCE,
    height: 2 * TAP_TOLERANCE,
  });
  return findMinimum(findNuclidesInRange(range), (nuclide) => {
    const center = getCellCenter(nuclide, layout);
    return Math.hypot(center.x - point.x, center.y - point.y);
  });
}

/**
 * Returns the next nuclide in `direction` (1 or −1) along `axis` ('z' or 'n'), or null at the edge
 * of the chart. Where the adjacent cell is empty, a step in N skips it and a step in Z takes that
 * element's nearest isotope, so that steps reach every nuclide.
 */
export function findAdjacentNuclide({ z, n }, axis, direction) {
  const candidates =
    axis === 'z'
      ? getGroundStates(z + direction)
      : getGroundStates(z).filter((isotope) => Math.sign(isotope.n - n) === direction);
  return findMinimum(candidates, (candidate) => Math.abs(candidate.n - n));
}

/** Returns the most abundant isotope of element `z` or, if none is natural, the longest-lived. */
export function findPrincipalIsotope(z) {
  const isotopes = getGroundStates(z);
  const isNatural = isotopes.some((isotope) => isotope.abundancePct !== null);
  return findMinimum(isotopes, (isotope) => -(isNatural ? isotope.abundancePct : isotope.halfLife));
}
