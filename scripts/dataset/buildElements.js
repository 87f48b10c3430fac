import { LANGUAGES } from '../../constants/languages';
import { createTableError } from './createRowReader';
import { indexRows } from './elements/indexRows';
import { readClassification } from './elements/readClassification';
import { readConfiguration } from './elements/readConfiguration';
import { readDiscovery } from './elements/readDiscovery';
import { readMass } from './elements/readMass';
import { readAliases, readNames } from './elements/readNames';
import {
  readAtomicProperties,
  readBulkProperties,
  readIonizationEnergies,
  readOxidationStates,
  readPhaseTransitions,
} from './elements/readProperties';
import { readTable } from './readTable';

const CLASSIFICATION_FILE = 'elements/classification.csv';

// Each function takes a row reader and z, and returns that table's fields of the element.
const FIELD_READERS = {
  'elements/names.csv': readNames,
  'elements/aliases.csv': readAliases,
  [CLASSIFICATION_FILE]: readClassification,
  'elements/masses.csv': readMass,
  'elements/configurations.csv': readConfiguration,
  'elements/phase-transitions.csv': readPhaseTransitions,
  'elements/bulk-properties.csv': readBulkProperties,
  'elements/atomic-properties.csv': readAtomicProperties,
  'elements/ionization-energies.csv': readIonizationEnergies,
  'elements/oxidation-states.csv': readOxidationStates,
  'elements/discoveries.csv': readDiscovery,
};

function getTextFileName(language) {
  return `element-texts/${language}.csv`;
}

/** Returns the rows of every element table, keyed by its file name in data/. */
export function readElementTables() {
  const fileNames = [...Object.keys(FIELD_READERS), ...LANGUAGES.map(getTextFileName)];
  return Object.fromEntries(fileNames.map((fileName) => [fileName, readTable(fileName)]));
}

// The symbol in every row guards against values that slipped into a neighbour's row.
function forEachRow(tables, fileName, elements, visitRow) {
  indexRows(fileName, tables[fileName]).forEach((reader, index) => {
    const element = elements[index];
    reader.readEnum('symbol', [element.symbol]);
    visitRow(reader, element);
  });
}

function validateUniqueness(elements, field, getDescription) {
  const zByDescription = new Map();
  for (const element of elements) {
    const description = getDescription(element);
    if (zByDescription.has(description)) {
      const problem = `${description} is also used by z=${zByDescription.get(description)}`;
      throw createTableError(CLASSIFICATION_FILE, `z=${element.z}`, field, problem);
    }
    zByDescription.set(description, element.z);
  }
}

/** Validates the tables from `readElementTables` and joins them into 118 elements, ordered by z. */
export function buildElements(tables) {
  const elements = indexRows(CLASSIFICATION_FILE, tables[CLASSIFICATION_FILE]).map(
    (reader, index) => ({ z: index + 1, symbol: reader.readText('symbol') }),
  );
  validateUniqueness(elements, 'symbol', ({ symbol }) => symbol);

  for (const [fileName, readFields] of Object.entries(FIELD_READERS)) {
    forEachRow(tables, fileName, elements, (reader, element) => {
      Object.assign(element, readFields(reader, element.z));
    });
  }
  validateUniqueness(
    elements,
    'gridCol',
    ({ gridRow, gridCol }) => `grid row ${gridRow}, column ${gridCol}`,
  );

  for (const element of elements) Object.assign(element, { nameOrigin: {}, use: {} });
  for (const language of LANGUAGES) {
    forEachRow(tables, getTextFileName(language), elements, (reader, element) => {
      element.nameOrigin[language] = reader.readText('nameOrigin');
      element.use[language] = reader.readText('use');
    });
  }
  return elements;
}
