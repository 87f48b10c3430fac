import { ELEMENT_COUNT } from '../../constants/periodicTable';
import { INTENSITY_SCALE, PICOMETERS_PER_NM, SPECTRAL_BANDS } from '../../constants/spectrum';
import { getSpectralBand } from '../../utils/spectrum/getSpectralBand';
import { createRowReader, createTableError } from './createRowReader';
import { readTable } from './readTable';

const FILE_NAME = 'spectral-lines.csv';

function addLine(spectra, row) {
  const reader = createRowReader(FILE_NAME, `z=${row.z} ${row.wavelengthNm} nm`, row);
  const z = reader.readNumber('z', { min: 1, max: ELEMENT_COUNT, isInteger: true });
  const wavelengthNm = reader.readNumber('wavelengthNm', { min: 10, max: 10_000 });
  const relIntensity = reader.readNumber('relIntensity', { min: 0.0001, max: 1 });

  spectra[z] ??= { wavelengthsNm: [], relIntensities: [], ionizedIndexes: [] };
  const { wavelengthsNm, relIntensities, ionizedIndexes } = spectra[z];
  const previousNm = wavelengthsNm.at(-1) ?? 0;
  if (wavelengthNm <= previousNm) {
    reader.throwFieldError(
      'wavelengthNm',
      `${wavelengthNm} must exceed the previous ${previousNm}`,
    );
  }
  if (reader.readBoolean('isIonized')) ionizedIndexes.push(wavelengthsNm.length);
  wavelengthsNm.push(wavelengthNm);
  relIntensities.push(relIntensity);
}

function validateNormalization(z, { wavelengthsNm, relIntensities }) {
  for (const band of SPECTRAL_BANDS) {
    const bandIntensities = relIntensities.filter(
      (_, index) => getSpectralBand(wavelengthsNm[index]) === band,
    );
    if (bandIntensities.length > 0 && !bandIntensities.includes(1)) {
      const problem = `the strongest ${band} line must be 1`;
      throw createTableError(FILE_NAME, `z=${z}`, 'relIntensity', problem);
    }
  }
}

function encodeSpectrum(z, { wavelengthsNm, relIntensities, ionizedIndexes }) {
  function scaleToInteger(value, scale, field) {
    const integer = Math.round(value * scale);
    if (integer / scale !== value) {
      throw createTableError(FILE_NAME, `z=${z}`, field, `${value} has too many decimals`);
    }
    return integer;
  }
  return {
    wavelengthsPm: wavelengthsNm.map((value) =>
      scaleToInteger(value, PICOMETERS_PER_NM, 'wavelengthNm'),
    ),
    intensities: relIntensities.map((value) =>
      scaleToInteger(value, INTENSITY_SCALE, 'relIntensity'),
    ),
    ionizedIndexes,
  };
}

/**
 * Returns `{[z]: {wavelengthsPm, intensities, ionizedIndexes}}`. Parallel arrays of integers take
 * half the bytecode of decimals, and are quicker to hash at launch.
 */
export function buildSpectralLines(rows = readTable(FILE_NAME)) {
  const spectra = {};
  for (const row of rows) addLine(spectra, row);
  for (const [z, spectrum] of Object.entries(spectra)) validateNormalization(z, spectrum);
  return Object.fromEntries(
    Object.entries(spectra).map(([z, spectrum]) => [z, encodeSpectrum(z, spectrum)]),
  );
}
