import { getSpectralLines, getVisibleLines } from '../dataset/spectralLines';
import { formatFixed } from '../format/formatNumber';
import { getStrongestLines } from './selectLines';

const DESCRIBED_LINE_COUNT = 4;

/** Returns why element `z` has nothing in the visible band, or null if it has lines there. */
export function getEmptySpectrumMessage(z, t) {
  if (getVisibleLines(z).length > 0) return null;
  return t(getSpectralLines(z).length > 0 ? 'spectrum.noVisibleLines' : 'spectrum.noData');
}

/** Returns the text alternative of an element's visible spectrum, with its strongest lines. */
export function describeSpectrum(element, t, language, isAbsorption = false) {
  const wavelengths = getStrongestLines(getVisibleLines(element.z), DESCRIBED_LINE_COUNT)
    .map(({ wavelengthNm }) => formatFixed(wavelengthNm, 1, language))
    .join('; ');
  const key = isAbsorption ? 'spectrum.absorptionLabel' : 'spectrum.emissionLabel';
  return (
    getEmptySpectrumMessage(element.z, t) ?? t(key, { name: element.names[language], wavelengths })
  );
}
