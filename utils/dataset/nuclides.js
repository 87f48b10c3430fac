import dataset from '../../assets/dataset.json';
import { MAX_PROTON_COUNT } from '../../constants/nuclideChart';
import {
  DECAY_MODES,
  HALF_LIFE_KINDS,
  HALF_LIFE_UNITS,
  SECONDS_PER_DISPLAY_UNIT,
} from '../../constants/nuclides';
import { parseBranches } from '../nuclide/parseBranches';

/**
 * @typedef {object} Nuclide
 * @property {number} z
 * @property {number} n
 * @property {number} massNumber
 * @property {boolean} isIsomer
 * @property {?number} halfLife In seconds; null when `halfLifeKind` is `stable` or `unknown`.
 * @property {string} halfLifeKind One of HALF_LIFE_KINDS.
 * @property {?{valueText: string, unit: string}} publishedHalfLife In a unit of HALF_LIFE_UNITS.
 * @property {string} decayMode One of DECAY_MODES, from the dominant branch.
 * @property {{mode: string, relation: string, ratioPct: ?number, ratioText: ?string}[]} branches
 * @property {?number} abundancePct Percentage of the element's atoms in nature.
 * @property {?string} abundanceText `abundancePct` with its published digits.
 */

// Indexes into the tuple that decodeNuclide reads.
const MASS_NUMBER_INDEX = 0;
const DECAY_MODE_INDEX = 1;
const IS_ISOMER_INDEX = 7;

const isotopesByZ = new Map();
let groundStates;

function convertToSeconds({ valueText, unit }) {
  const { displayUnit, exponent } = HALF_LIFE_UNITS[unit];
  return Number(`${valueText}e${exponent}`) * SECONDS_PER_DISPLAY_UNIT[displayUnit];
}

function decodeNuclide(z, tuple) {
  const [
    massNumber,
    decayModeIndex,
    halfLifeKindIndex,
    valueText,
    unit,
    branchesText,
    abundanceText = null,
    isIsomer = false,
  ] = tuple;
  const publishedHalfLife = valueText === '' ? null : { valueText, unit };
  return {
    z,
    n: massNumber - z,
    massNumber,
    isIsomer,
    halfLife: publishedHalfLife && convertToSeconds(publishedHalfLife),
    halfLifeKind: HALF_LIFE_KINDS[halfLifeKindIndex],
    publishedHalfLife,
    decayMode: DECAY_MODES[decayModeIndex],
    branches: parseBranches(branchesText),
    abundancePct: abundanceText === null ? null : Number(abundanceText),
    abundanceText,
  };
}

/** Returns the Nuclides of element `z` by mass number. Ta-180m follows its ground state. */
export function getIsotopes(z) {
  if (!isotopesByZ.has(z)) {
    const isotopes = (dataset.nuclides[z] ?? []).map((tuple) => decodeNuclide(z, tuple));
    isotopesByZ.set(z, isotopes);
  }
  return isotopesByZ.get(z);
}

/** Returns the ground state of a Nuclide, or undefined if it has not been discovered. */
export function getNuclide(z, massNumber) {
  return getIsotopes(z).find((nuclide) => nuclide.massNumber === massNumber && !nuclide.isIsomer);
}

/** Returns every ground state, by atomic number and then mass number. */
export function getNuclides() {
  groundStates ??= Object.keys(dataset.nuclides)
    .flatMap((z) => getIsotopes(Number(z)))
    .filter((nuclide) => !nuclide.isIsomer);
  return groundStates;
}

/** Returns whether element `z` has no stable isotope. */
export function isRadioactiveElement(z) {
  return getIsotopes(z).every((nuclide) => nuclide.halfLifeKind !== 'stable');
}

/**
 * Returns the ground states as runs `{z, n, length, decayMode}`: `length` isotopes of one decay
 * mode, with consecutive neutron counts from `n`. It reads the tuples, and decodes no Nuclide.
 */
export function getDecayModeRuns() {
  const runs = [];
  for (let z = 1; z <= MAX_PROTON_COUNT; z += 1) {
    let run = null;
    for (const tuple of dataset.nuclides[z]) {
      if (tuple[IS_ISOMER_INDEX]) continue;
      const n = tuple[MASS_NUMBER_INDEX] - z;
      const decayMode = DECAY_MODES[tuple[DECAY_MODE_INDEX]];
      if (run !== null && run.decayMode === decayMode && run.n + run.length === n) {
        run.length += 1;
      } else {
        run = { z, n, length: 1, decayMode };
        runs.push(run);
      }
    }
  }
  return runs;
}
