import dataset from '../../assets/dataset.json';

/**
 * Returns the 88 cells at 25 °C, by cation and then by anion: `{cation, anion, cationCount,
 * anionCount, formula, class, classBasis, ksp, kspText, kspSource, gramsPer100gWater,
 * molarSolubility, note}`. kspText has the published digits; molarSolubility is in mol/L.
 * A null ksp does not imply a soluble salt.
 */
export function getSolubilityCells() {
  return dataset.solubility;
}

/** Returns the cell of two ASCII ion formulas, such as "Ag^+" and "Cl^-". */
export function getSolubilityCell(cation, anion) {
  return dataset.solubility.find((cell) => cell.cation === cation && cell.anion === anion);
}
