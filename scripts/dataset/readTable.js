import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const DATA_DIRECTORY = path.join(__dirname, '../../data');

/** Returns the rows of data/<fileName> as objects of strings, keyed by the header row. */
export function readTable(fileName) {
  const text = readFileSync(path.join(DATA_DIRECTORY, fileName), 'utf8');
  const rows = parse(text, { columns: true, bom: true, skip_empty_lines: true, trim: true });
  if (rows.length === 0) throw new Error(`${fileName} has no rows`);
  if (Object.keys(rows[0]).length === 1) throw new Error(`${fileName} is not comma-separated`);
  return rows;
}

/** Returns the parsed content of data/<fileName>. */
export function readJson(fileName) {
  return JSON.parse(readFileSync(path.join(DATA_DIRECTORY, fileName), 'utf8'));
}
