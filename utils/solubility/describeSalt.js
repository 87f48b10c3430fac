import { formatDecimalText, formatNumber } from '../format/formatNumber';
import { typesetFormula } from '../formula/typesetFormula';

function removeCharge(ionFormula) {
  return ionFormula.split('^')[0];
}

/** Returns the salt's name: "Silver chloride". Each anion's string places the cation's name. */
export function getSaltName(cell, t) {
  const cation = t(`solubility.cation.${removeCharge(cell.cation)}`);
  return t(`solubility.salt.${removeCharge(cell.anion)}`, { cation });
}

/** Returns what a screen reader says for a cell: "Silver chloride, Ag⁺ and Cl⁻: Insoluble". */
export function getSaltLabel(cell, t) {
  return t('solubility.cellLabel', {
    name: getSaltName(cell, t),
    cation: typesetFormula(cell.cation),
    anion: typesetFormula(cell.anion),
    className: t(`solubility.class.${cell.class}`),
  });
}

/** Formats Ksp with its published digits. Returns null for a cell without one. */
export function formatKsp(cell, language) {
  return cell.kspText === null ? null : formatDecimalText(cell.kspText, language);
}

/** Returns the known solubilities as text: the measured one first, and then the molar one. */
export function formatSolubilities({ gramsPer100gWater, molarSolubility }, t, language) {
  return [
    gramsPer100gWater !== null &&
      t('solubility.gramsPer100gWater', { value: formatNumber(gramsPer100gWater, language) }),
    molarSolubility !== null && `≈\u00A0${formatNumber(molarSolubility, language)}\u00A0mol/L`,
  ].filter(Boolean);
}
