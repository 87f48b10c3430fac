import dataset from '../../assets/dataset.json';
import { INTENSITY_SCALE, PICOMETERS_PER_NM } from '../../constants/spectrum';
import { getSpectralBand } from '../spectrum/getSpectralBand';

const linesByZ = new Map();
const visibleLinesByZ = new Map();

function decodeLines(z) {
  const spectrum = dataset.spectralLines[z];
  if (!spectrum) return [];
  return spectrum.wavelengthsPm.map((wavelengthPm, index) => ({
    wavelengthNm: wavelengthPm / PICOMETERS_PER_NM,
    relIntensity: spectrum.intensities[index] / INTENSITY_SCALE,
    band: getSpectralBand(wavelengthPm / PICOMETERS_PER_NM),
    isIonized: spectrum.ionizedIndexes.includes(index),
  }));
}

/**
 * Returns the element's `[{wavelengthNm, relIntensity, band, isIonized}]` by wavelength, or []
 * when it has no data. relIntensity is 1 for the strongest line of each band. Every call returns
 * the same array.
 */
export function getSpectralLines(z) {
  if (!linesByZ.has(z)) linesByZ.set(z, decodeLines(z));
  return linesByZ.get(z);
}

/** Returns the element's lines from 380 to 750 nm. Every call returns the same array. */
export function getVisibleLines(z) {
  if (!visibleLinesByZ.has(z)) {
    const visibleLines = getSpectralLines(z).filter((line) => line.band === 'visible');
    visibleLinesByZ.set(z, visibleLines);
  }
  return visibleLinesByZ.get(z);
}
