import { CRYSTAL_STRUCTURES } from '../../../constants/crystalStructures';
import { PHASE_NOTES } from '../../../constants/phaseNotes';
import { readAscendingNumbers } from './readList';

// Each range is a little wider than the known values, so that a wrong unit falls outside it.
const RANGES = {
  temperature: { min: 1, max: 6500 },
  density: { min: 0.00005, max: 23 },
  specificHeat: { min: 0.05, max: 15 },
  thermalConductivity: { min: 0.001, max: 450 },
  crustAbundance: { min: 1e-15, max: 500_000 },
  electronegativity: { min: 0.7, max: 4 },
  electronAffinity: { min: 1, max: 350 },
  radius: { min: 25, max: 300 },
  ionizationEnergy: { min: 350, max: 100_000 },
  oxidationState: { min: -5, max: 9, isInteger: true },
};

function readOptionalNumber(reader, field, range = RANGES[field]) {
  return reader.readNumber(field, { ...range, isOptional: true });
}

/** Reads a row of phase-transitions.csv. Temperatures are in kelvin. */
export function readPhaseTransitions(reader) {
  const meltK = readOptionalNumber(reader, 'meltK', RANGES.temperature);
  const boilK = readOptionalNumber(reader, 'boilK', RANGES.temperature);
  if (meltK !== null && boilK !== null && boilK <= meltK) {
    reader.throwFieldError('boilK', `${boilK} is not greater than meltK, ${meltK}`);
  }
  return {
    meltK,
    boilK,
    sublimationK: readOptionalNumber(reader, 'sublimationK', RANGES.temperature),
    phaseNote: reader.readEnum('phaseNote', PHASE_NOTES, { isOptional: true }),
  };
}

/** Reads a row of bulk-properties.csv. */
export function readBulkProperties(reader) {
  return {
    density: readOptionalNumber(reader, 'density'),
    specificHeat: readOptionalNumber(reader, 'specificHeat'),
    thermalConductivity: readOptionalNumber(reader, 'thermalConductivity'),
    crystalStructure: reader.readEnum('crystalStructure', CRYSTAL_STRUCTURES, { isOptional: true }),
    crustAbundance: readOptionalNumber(reader, 'crustAbundance'),
    casNumber: reader.readText('casNumber'),
  };
}

/** Reads a row of atomic-properties.csv. */
export function readAtomicProperties(reader) {
  const isAnionKnown = reader.readText('hasStableAnion', { isOptional: true }) !== null;
  return {
    electronegativity: readOptionalNumber(reader, 'electronegativity'),
    electronAffinity: readOptionalNumber(reader, 'electronAffinity'),
    hasStableAnion: isAnionKnown ? reader.readBoolean('hasStableAnion') : null,
    atomicRadius: readOptionalNumber(reader, 'atomicRadius', RANGES.radius),
    covalentRadius: readOptionalNumber(reader, 'covalentRadius', RANGES.radius),
  };
}

/** Reads a row of ionization-energies.csv. Energies are in kJ/mol. */
export function readIonizationEnergies(reader) {
  const energies = readAscendingNumbers(reader, 'ionizationEnergies', RANGES.ionizationEnergy);
  return { ionizationEnergy: energies[0] ?? null, ionizationEnergies: energies };
}

/** Reads a row of oxidation-states.csv. */
export function readOxidationStates(reader) {
  const states = readAscendingNumbers(reader, 'oxidationStates', RANGES.oxidationState);
  const commonStates = readAscendingNumbers(reader, 'commonOxidationStates', RANGES.oxidationState);
  for (const state of commonStates) {
    if (!states.includes(state)) {
      reader.throwFieldError('commonOxidationStates', `${state} is not in oxidationStates`);
    }
  }
  return { oxidationStates: states, commonOxidationStates: commonStates };
}
