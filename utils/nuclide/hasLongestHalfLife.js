import { getIsotopes, getNuclide } from '../dataset/nuclides';

/** Returns whether no radioactive isotope of element `z` outlives the one with `massNumber`. */
export function hasLongestHalfLife(z, massNumber) {
  const halfLives = getIsotopes(z).map(({ halfLife }) => halfLife ?? 0);
  return getNuclide(z, massNumber)?.halfLife === Math.max(...halfLives);
}
