// Writes data/spectral-lines.csv from spectra.data.NIST.tex of the pgf-spectra package.
// Usage: npm run import:spectra -- <path to spectra.data.NIST.tex>
import { stringify } from 'csv-stringify/sync';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { getElementBySymbol } from '../utils/dataset/elements';
import { DATA_DIRECTORY } from './dataset/readTable';
import { parseNistSpectra } from './spectra/parseNistSpectra';
import { reduceSpectrum } from './spectra/reduceSpectrum';

const WAVELENGTH_DECIMAL_COUNT = 3;
const INTENSITY_SIGNIFICANT_DIGITS = 3;

function createRows(sourceText) {
  return parseNistSpectra(sourceText).flatMap(({ symbol, lines }) => {
    const element = getElementBySymbol(symbol);
    if (!element) throw new Error(`"${symbol}" is not an element symbol`);
    return reduceSpectrum(lines).map((line) => ({
      z: element.z,
      wavelengthNm: Number(line.wavelengthNm.toFixed(WAVELENGTH_DECIMAL_COUNT)),
      relIntensity: Number(line.relIntensity.toPrecision(INTENSITY_SIGNIFICANT_DIGITS)),
      isIonized: String(line.isIonized),
    }));
  });
}

const [sourcePath] = process.argv.slice(2);

if (sourcePath) {
  const rows = createRows(readFileSync(sourcePath, 'utf8'));
  writeFileSync(path.join(DATA_DIRECTORY, 'spectral-lines.csv'), stringify(rows, { header: true }));
  console.log(`Wrote data/spectral-lines.csv (${rows.length} lines)`);
} else {
  console.error('Usage: npm run import:spectra -- <path to spectra.data.NIST.tex>');
  process.exitCode = 1;
}
