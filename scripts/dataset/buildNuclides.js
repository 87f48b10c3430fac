import { BRANCH_MODES } from '../../constants/decayBranches';
import {
  DECAY_MODES,
  HALF_LIFE_KINDS,
  HALF_LIFE_UNITS,
  MAX_MASS_NUMBER,
} from '../../constants/nuclides';
import { ELEMENT_COUNT } from '../../constants/periodicTable';
import { getDominantBranch } from '../../utils/nuclide/getDominantBranch';
import { parseBranches } from '../../utils/nuclide/parseBranches';
import { createRowReader, createTableError } from './createRowReader';
import { readTable } from './readTable';

const FILE_NAME = 'nuclides.csv';
// The published abundances are rounded one by one: those of sulfur total 99.9938%.
const ABUNDANCE_TOLERANCE_PCT = 0.01;

function getRowName({ z, massNumber, isIsomer }) {
  return `z=${z} massNumber=${massNumber}${String(isIsomer) === 'true' ? 'm' : ''}`;
}

/** Validates a positive number, and returns its text to keep the published digits. */
function readPositiveNumberText(reader, field, { max, isOptional }) {
  if (reader.readNumber(field, { min: 0, max, isOptional }) === 0) {
    reader.throwFieldError(field, 'the value must be greater than 0');
  }
  return reader.readText(field, { isOptional });
}

function readHalfLife(reader) {
  const halfLifeKind = reader.readEnum('halfLifeKind', HALF_LIFE_KINDS);
  if (halfLifeKind !== 'stable' && halfLifeKind !== 'unknown') {
    return {
      halfLifeKind,
      halfLifeValue: readPositiveNumberText(reader, 'halfLifeValue', { max: 10_000 }),
      halfLifeUnit: reader.readEnum('halfLifeUnit', Object.keys(HALF_LIFE_UNITS)),
    };
  }
  for (const field of ['halfLifeValue', 'halfLifeUnit']) {
    if (reader.readText(field, { isOptional: true }) !== null) {
      reader.throwFieldError(field, `must be empty when halfLifeKind is ${halfLifeKind}`);
    }
  }
  return { halfLifeKind, halfLifeValue: '', halfLifeUnit: '' };
}

function readBranches(reader) {
  const branchesText = reader.readText('branches', { isOptional: true }) ?? '';
  let branches;
  try {
    branches = parseBranches(branchesText);
  } catch (error) {
    reader.throwFieldError('branches', error.message);
  }
  for (const { mode, ratioPct } of branches) {
    if (ratioPct > 100) reader.throwFieldError('branches', `${mode} is ${ratioPct}%, over 100%`);
  }
  return { branchesText, branches };
}

function readNuclide(row) {
  const reader = createRowReader(FILE_NAME, getRowName(row), row);
  const z = reader.readNumber('z', { min: 1, max: ELEMENT_COUNT, isInteger: true });
  return {
    z,
    massNumber: reader.readNumber('massNumber', { min: z, max: MAX_MASS_NUMBER, isInteger: true }),
    isIsomer: reader.readBoolean('isIsomer'),
    abundanceText: readPositiveNumberText(reader, 'abundancePct', { max: 100, isOptional: true }),
    ...readHalfLife(reader),
    ...readBranches(reader),
  };
}

function assertUnique(isotopes) {
  const rowNames = isotopes.map(getRowName);
  const repeatedName = rowNames.find((rowName, index) => rowNames.indexOf(rowName) !== index);
  if (repeatedName) {
    throw createTableError(FILE_NAME, repeatedName, 'massNumber', 'the nuclide is repeated');
  }
}

function assertAbundanceTotal(z, isotopes) {
  const totalPct = isotopes.reduce((sum, isotope) => sum + Number(isotope.abundanceText), 0);
  const isNatural = totalPct > 0 || isotopes.some(({ halfLifeKind }) => halfLifeKind === 'stable');
  if (isNatural && Math.abs(totalPct - 100) > ABUNDANCE_TOLERANCE_PCT) {
    const problem = `the abundances total ${totalPct.toFixed(3)}%, not 100%`;
    throw createTableError(FILE_NAME, `z=${z}`, 'abundancePct', problem);
  }
}

function getDecayMode(nuclide) {
  if (nuclide.halfLifeKind === 'stable') return 'stable';
  const branch = getDominantBranch(nuclide);
  return branch ? BRANCH_MODES[branch.mode].decayMode : 'other';
}

/** The inverse of decodeNuclide in utils/dataset/nuclides.js. */
function encodeNuclide(nuclide) {
  const tuple = [
    nuclide.massNumber,
    DECAY_MODES.indexOf(getDecayMode(nuclide)),
    HALF_LIFE_KINDS.indexOf(nuclide.halfLifeKind),
    nuclide.halfLifeValue,
    nuclide.halfLifeUnit,
    nuclide.branchesText,
  ];
  // Few nuclides have the last two fields, so the others leave them out.
  if (nuclide.isIsomer) return [...tuple, nuclide.abundanceText, true];
  return nuclide.abundanceText === null ? tuple : [...tuple, nuclide.abundanceText];
}

/** Validates the nuclide table, and returns `{[z]: tuples by mass number}`. */
export function buildNuclides(rows = readTable(FILE_NAME)) {
  const nuclides = rows.map(readNuclide);
  const tuplesByZ = {};
  for (const z of new Set(nuclides.map((nuclide) => nuclide.z))) {
    const isotopes = nuclides
      .filter((nuclide) => nuclide.z === z)
      .sort(
        (first, second) => first.massNumber - second.massNumber || first.isIsomer - second.isIsomer,
      );
    assertUnique(isotopes);
    assertAbundanceTotal(z, isotopes);
    tuplesByZ[z] = isotopes.map(encodeNuclide);
  }
  return tuplesByZ;
}
