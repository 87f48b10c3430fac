import { SLIGHT_MIN_MOL_PER_L, SOLUBLE_MIN_MOL_PER_L } from '../../constants/solubility';

/** Returns 'soluble', 'slight' or 'insoluble' for `molarSolubility` in mol/L. */
export function classifySolubility(molarSolubility) {
  if (molarSolubility >= SOLUBLE_MIN_MOL_PER_L) return 'soluble';
  if (molarSolubility >= SLIGHT_MIN_MOL_PER_L) return 'slight';
  return 'insoluble';
}
