import { SOLUBILITY_ANIONS, SOLUBILITY_CATIONS } from '../../constants/solubility';
import { createRowReader, createTableError } from './createRowReader';
import { readSolubilityCell } from './readSolubilityCell';
import { readTable } from './readTable';

const FILE_NAME = 'solubility.csv';

function createReader(row) {
  return createRowReader(FILE_NAME, `${row.cation} ${row.anion}`, row);
}

function validateIons(row) {
  const getFormula = (ion) => ion.formula;
  createReader(row).readEnum('cation', SOLUBILITY_CATIONS.map(getFormula));
  createReader(row).readEnum('anion', SOLUBILITY_ANIONS.map(getFormula));
}

function buildCell(rows, cation, anion) {
  const pairRows = rows.filter(
    (row) => row.cation === cation.formula && row.anion === anion.formula,
  );
  if (pairRows.length !== 1) {
    const problem = `expected 1 row for the ion pair, found ${pairRows.length}`;
    throw createTableError(FILE_NAME, `${cation.formula} ${anion.formula}`, 'anion', problem);
  }
  return readSolubilityCell(createReader(pairRows[0]), cation, anion);
}

/** Returns one cell for each ion pair, by cation and then by anion. */
export function buildSolubility(rows = readTable(FILE_NAME)) {
  rows.forEach(validateIons);
  return SOLUBILITY_CATIONS.flatMap((cation) =>
    SOLUBILITY_ANIONS.map((anion) => buildCell(rows, cation, anion)),
  );
}
