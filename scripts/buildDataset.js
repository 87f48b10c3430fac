// Validates the tables in data/ and writes assets/dataset.json with its checksum.
// With --check it writes nothing and fails when the committed files are out of date.
import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { assembleDataset } from './dataset/assembleDataset';
import { serializeDataset } from './dataset/serializeDataset';

const MAX_DATASET_BYTES = 1_000_000;
const ASSETS_DIRECTORY = path.join(__dirname, '../assets');

function createOutputFiles() {
  const dataset = assembleDataset();
  const datasetText = serializeDataset(dataset);
  const byteCount = Buffer.byteLength(datasetText);
  if (byteCount > MAX_DATASET_BYTES) {
    throw new Error(`dataset.json is ${byteCount} bytes; the limit is ${MAX_DATASET_BYTES}`);
  }
  // The app hashes JSON.stringify of the parsed file, so the checksum ignores the file's layout.
  const sha256 = createHash('sha256').update(JSON.stringify(dataset)).digest('hex');
  return {
    'dataset.json': datasetText,
    'datasetChecksum.json': `${JSON.stringify({ sha256 })}\n`,
  };
}

const isCheckOnly = process.argv.includes('--check');

for (const [fileName, text] of Object.entries(createOutputFiles())) {
  const filePath = path.join(ASSETS_DIRECTORY, fileName);
  if (!isCheckOnly) {
    writeFileSync(filePath, text);
    console.log(`Wrote assets/${fileName} (${Buffer.byteLength(text)} bytes)`);
  } else if (readFileSync(filePath, 'utf8') !== text) {
    console.error(`assets/${fileName} is out of date: run "npm run build:data"`);
    process.exitCode = 1;
  }
}
