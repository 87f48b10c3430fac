import {
  ELECTRONS_PER_ORBITAL,
  NOBLE_GAS_CORES,
  ORBITAL_COUNTS,
} from '../../../constants/subshells';
import { parseElectronConfig } from '../../../utils/element/parseElectronConfig';

const FIELD = 'electronConfig';
const SUBSHELL_LETTERS = Object.keys(ORBITAL_COUNTS);

function expandSubshells({ coreSymbol, subshells }) {
  if (coreSymbol === null) return subshells;
  return [...expandSubshells(parseElectronConfig(NOBLE_GAS_CORES[coreSymbol])), ...subshells];
}

function getSortKey({ n, letter }) {
  return n * SUBSHELL_LETTERS.length + SUBSHELL_LETTERS.indexOf(letter);
}

function validateSubshells(reader, subshells) {
  subshells.forEach((subshell, index) => {
    const { n, letter, electronCount } = subshell;
    const capacity = ORBITAL_COUNTS[letter] * ELECTRONS_PER_ORBITAL;
    if (electronCount < 1 || electronCount > capacity) {
      reader.throwFieldError(FIELD, `${n}${letter}${electronCount} is outside 1 to ${capacity}`);
    }
    if (index > 0 && getSortKey(subshell) <= getSortKey(subshells[index - 1])) {
      reader.throwFieldError(FIELD, `${n}${letter} is not in order of n, then l`);
    }
  });
}

function countShellElectrons(subshells) {
  const shells = new Array(Math.max(...subshells.map(({ n }) => n))).fill(0);
  for (const { n, electronCount } of subshells) shells[n - 1] += electronCount;
  return shells;
}

/** Reads a row of configurations.csv and derives the electron count of each shell. */
export function readConfiguration(reader, z) {
  const electronConfig = reader.readText(FIELD);
  const config = parseElectronConfig(electronConfig);
  if (!config) reader.throwFieldError(FIELD, `"${electronConfig}" is not a configuration`);
  if (config.coreSymbol !== null && !NOBLE_GAS_CORES[config.coreSymbol]) {
    reader.throwFieldError(FIELD, `[${config.coreSymbol}] is not a noble-gas core`);
  }
  validateSubshells(reader, config.subshells);

  const shells = countShellElectrons(expandSubshells(config));
  const electronCount = shells.reduce((sum, count) => sum + count);
  if (electronCount !== z) {
    reader.throwFieldError(FIELD, `the electrons sum to ${electronCount}, not ${z}`);
  }
  return { electronConfig, isConfigPredicted: reader.readBoolean('isConfigPredicted'), shells };
}
