import { formatDecimalText, formatNumber, formatScientific } from '../format/formatNumber';
import { typesetFormula } from '../formula/typesetFormula';

const MIN_POSITIONAL_MOL_PER_L = 0.001;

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

function formatMolarSolubility(molarSolubility, language) {
  const format = molarSolubility < MIN_POSITIONAL_MOL_PER_L ? formatScientific : formatNumber;
  return `≈\u00A0${format(molarSolubility, language)}\u00A0mol/L`;
}

/** Returns the known solubilities as text: the measured one first, and then the molar one. */
export function formatSolubilities({ gramsPer100gWater, molarSolubility }, t, language) {
  return [
    gramsPer100gWater !== null &&
      t('solubility.gramsPer100gWater', { value: formatNumber(gramsPer100gWater, language) }),
    molarSolubility !== null && formatMolarSolubility(molarSolubility, language),
  ].filter(Boolean);
}
