import { SOLUBILITY_ANIONS, SOLUBILITY_CATIONS } from '../../constants/solubility';
import { getSolubilityCell } from '../dataset/solubility';

/**
 * Returns `{rowIons, columnIons, rows}`: ASCII ion formulas and the cells row by row. The rows are
 * the anions or, with `isTransposed`, the cations.
 */
export function getSolubilityGrid(isTransposed) {
  const cations = SOLUBILITY_CATIONS.map(({ formula }) => formula);
  const anions = SOLUBILITY_ANIONS.map(({ formula }) => formula);
  if (isTransposed) {
    const rows = cations.map((cation) => anions.map((anion) => getSolubilityCell(cation, anion)));
    return { rowIons: cations, columnIons: anions, rows };
  }
  const rows = anions.map((anion) => cations.map((cation) => getSolubilityCell(cation, anion)));
  return { rowIons: anions, columnIons: cations, rows };
}
