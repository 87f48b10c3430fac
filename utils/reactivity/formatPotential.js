import { addPlusSign, formatDecimalText, formatFixed } from '../format/formatNumber';

const CELL_POTENTIAL_DECIMAL_COUNT = 2;

/** Formats the entry's E° with its sign and published digits: "+0.34 V". */
export function formatReductionPotential({ e0V, e0Text }, language) {
  return `${addPlusSign(e0V, formatDecimalText(e0Text, language))}\u00A0V`;
}

/** Formats a cell potential to the precision of the least precise E°: "1.10 V". */
export function formatCellPotential(cellPotentialV, language) {
  return `${formatFixed(cellPotentialV, CELL_POTENTIAL_DECIMAL_COUNT, language)}\u00A0V`;
}
