// Converts the NUBASE2020 table to data/nuclides.csv.
import { stringify } from 'csv-stringify/sync';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { DATA_DIRECTORY } from './dataset/readTable';
import { parseNubase } from './nuclides/parseNubase';

const sourcePath = process.argv[2];
if (!sourcePath) {
  console.error('Usage: npm run import:nuclides -- <path to nubase_4.mas20.txt>');
  process.exit(1);
}

const rows = parseNubase(readFileSync(sourcePath, 'utf8'));
if (rows.length === 0) {
  console.error(`${sourcePath} contains no NUBASE records`);
  process.exit(1);
}

writeFileSync(path.join(DATA_DIRECTORY, 'nuclides.csv'), stringify(rows, { header: true }));
console.log(`Wrote data/nuclides.csv (${rows.length} rows)`);
