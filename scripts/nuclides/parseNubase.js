import { parseNubaseDecays } from './parseNubaseDecays';
import { parseNubaseHalfLife } from './parseNubaseHalfLife';

// First and last column of each field, counted from 1 as in the file's header.
const COLUMNS = {
  massNumber: [1, 3],
  z: [5, 7],
  stateIndex: [8, 8],
  name: [12, 17],
  halfLife: [70, 78],
  halfLifeUnit: [79, 80],
  halfLifeUncertainty: [81, 88],
  discoveryYear: [115, 118],
  decays: [120, 209],
};

// Replacements in the decay field, as [published, corrected].
const DECAY_CORRECTIONS = {
  // A separator is missing.
  '90Pd': ['B+p ? 2p ?', 'B+p ?;2p ?'],
  // The record is stable with a half-life limit, so the capture has not been observed.
  '123Te': ['EC=100', 'EC ?'],
  // The branches total 110%: the only other branch is A=22.
  '151Ho': ['B+=88', 'B+=78'],
  // The sign is wrong: B+ would include EC, and NUBASE2003 has EC=60;B-=40.
  '164Ho': ['B+=39', 'B-=39'],
  // The leading digits are missing: the only other branch is A=0.038.
  '182Pt': ['B+=0.962', 'B+=99.962'],
};

function splitRecord(line) {
  return Object.fromEntries(
    Object.entries(COLUMNS).map(([field, [first, last]]) => [
      field,
      line.slice(first - 1, last).trim(),
    ]),
  );
}

function isIncluded(record) {
  const isDiscovered = Number(record.z) >= 1 && record.discoveryYear !== '';
  const hasAbundance = record.decays.startsWith('IS=');
  return isDiscovered && (record.stateIndex === '0' || hasAbundance);
}

function convertRecord(record) {
  const correction = DECAY_CORRECTIONS[record.name];
  return {
    z: String(Number(record.z)),
    massNumber: String(Number(record.massNumber)),
    isIsomer: String(record.stateIndex !== '0'),
    ...parseNubaseHalfLife(record),
    ...parseNubaseDecays(correction ? record.decays.replace(...correction) : record.decays),
  };
}

/**
 * Returns the rows of data/nuclides.csv, by atomic number and then mass number: every discovered
 * ground state of an element, and every isomer that has a natural abundance.
 */
export function parseNubase(text) {
  return text
    .split('\n')
    .filter((line) => !line.startsWith('#'))
    .map(splitRecord)
    .filter(isIncluded)
    .map(convertRecord)
    .sort((first, second) => first.z - second.z || first.massNumber - second.massNumber);
}
