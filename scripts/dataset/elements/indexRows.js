import { ELEMENT_COUNT } from '../../../constants/periodicTable';
import { createRowReader, createTableError } from '../createRowReader';

/**
 * Returns one row reader for each element, in order of z. Throws unless `rows` has every z exactly
 * once.
 */
export function indexRows(fileName, rows) {
  const readers = new Array(ELEMENT_COUNT).fill(null);
  for (const row of rows) {
    const reader = createRowReader(fileName, `z=${row.z}`, row);
    const z = reader.readNumber('z', { min: 1, max: ELEMENT_COUNT, isInteger: true });
    if (readers[z - 1]) reader.throwFieldError('z', `${z} is repeated`);
    readers[z - 1] = reader;
  }
  const missingIndex = readers.indexOf(null);
  if (missingIndex !== -1) {
    throw createTableError(fileName, `z=${missingIndex + 1}`, 'z', 'the row is missing');
  }
  return readers;
}
