import { BRANCH_MODES } from '../../constants/decayBranches';
import { getDominantBranch } from './getDominantBranch';

/**
 * Returns `{z, massNumber}` of the product of the dominant branch, which may be undiscovered.
 * Returns null for a stable nuclide and for fission, which has no single product.
 */
export function getDaughter(nuclide) {
  const branch = getDominantBranch(nuclide);
  if (!branch) return null;
  const { zChange, massNumberChange } = BRANCH_MODES[branch.mode];
  if (massNumberChange === null) return null;
  return { z: nuclide.z + zChange, massNumber: nuclide.massNumber + massNumberChange };
}
