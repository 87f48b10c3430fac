import { formatNumber } from '../format/formatNumber';

const INTENSITY_DIGIT_COUNT = 2;

/** Formats the line's wavelength with the digits that it has: "588.995 nm". */
export function formatWavelength(line, language) {
  return `${formatNumber(line.wavelengthNm, language)}\u00A0nm`;
}

/** Formats the line's relIntensity as a percentage with two significant digits: "8.3%". */
export function formatIntensity(line, t, language) {
  const value = formatNumber(line.relIntensity * 100, language, INTENSITY_DIGIT_COUNT);
  return t('common.percent', { value });
}

/** Returns what a screen reader says for a line: its wavelength, intensity and ionisation. */
export function describeLine(line, t, language) {
  return t(line.isIonized ? 'spectra.ionizedLineLabel' : 'spectra.lineLabel', {
    wavelength: formatWavelength(line, language),
    intensity: formatIntensity(line, t, language),
  });
}
