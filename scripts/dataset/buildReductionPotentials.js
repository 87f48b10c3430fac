import { ELEMENT_COUNT } from '../../constants/periodicTable';
import { REACTIVITY_SERIES } from '../../constants/reactivity';
import { getReactivity } from '../../utils/reactivity/getReactivity';
import { createRowReader, createTableError } from './createRowReader';
import { readTable } from './readTable';

const FILE_NAME = 'reduction-potentials.csv';
const STATES = ['s', 'l', 'g', 'aq'];
const REFERENCE_SPECIES = 'H2';

function formatCount(count) {
  return count === 1 ? '' : String(count);
}

function readHalfReaction(reader, series) {
  const species = reader.readText('species');
  const electronCount = reader.readNumber('electronCount', { min: 1, max: 3, isInteger: true });
  const symbol = species.replace(/2$/, '');
  const ionCount = species === symbol ? 1 : 2;
  const charge = `${formatCount(electronCount / ionCount)}${series === 'halogen' ? '-' : '+'}`;
  const ion = reader.readEnum('ion', [`${symbol}^${charge}`]);

  const ions = `${formatCount(ionCount)}${ion}`;
  const electrons = `${formatCount(electronCount)}e^-`;
  const halfReaction =
    series === 'halogen'
      ? `${species} + ${electrons} → ${ions}`
      : `${ions} + ${electrons} → ${species}`;
  return { species, ion, ionCount, electronCount, halfReaction };
}

function readEntry(row) {
  const reader = createRowReader(FILE_NAME, row.species, row);
  const series = reader.readEnum('series', REACTIVITY_SERIES);
  const isReference = row.species === REFERENCE_SPECIES;
  const e0V = reader.readNumber('e0V', { min: -3.5, max: 3.5 });
  if (isReference && e0V !== 0) reader.throwFieldError('e0V', 'the reference must be 0');
  return {
    series,
    z: reader.readNumber('z', { min: 1, max: ELEMENT_COUNT, isInteger: true }),
    ...readHalfReaction(reader, series),
    state: reader.readEnum('state', STATES),
    e0V,
    e0Text: row.e0V,
    isReference,
    reactsWithWater: reader.readBoolean('reactsWithWater'),
  };
}

function validateUniqueness(entries, field) {
  const values = new Set();
  for (const entry of entries) {
    if (values.has(entry[field])) {
      throw createTableError(FILE_NAME, entry.species, field, `${entry[field]} is a duplicate`);
    }
    values.add(entry[field]);
  }
}

function rankSeries(entries, series) {
  const seriesEntries = entries.filter((entry) => entry.series === series);
  validateUniqueness(seriesEntries, 'z');
  // Equal potentials would leave the rank, and the direction of a displacement, undefined.
  validateUniqueness(seriesEntries, 'e0V');
  return seriesEntries
    .sort((a, b) => getReactivity(b) - getReactivity(a))
    .map((entry, index) => ({ ...entry, rank: index + 1 }));
}

/** Returns `{metal, halogen}`, each ranked by E° from the most reactive entry. */
export function buildReductionPotentials(rows = readTable(FILE_NAME)) {
  const entries = rows.map(readEntry);
  return Object.fromEntries(
    REACTIVITY_SERIES.map((series) => [series, rankSeries(entries, series)]),
  );
}
