import dataset from '../../assets/dataset.json';
import { getSpectralBand } from '../spectrum/getSpectralBand';

const linesByZ = new Map();
const visibleLinesByZ = new Map();

function decodeLines(z) {
  const spectrum = dataset.spectralLines[z];
  if (!spectrum) return [];
  return spectrum.wavelengthsNm.map((wavelengthNm, index) => ({
    wavelengthNm,
    relIntensity: spectrum.relIntensities[index],
    band: getSpectralBand(wavelengthNm),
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
