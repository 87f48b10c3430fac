import { VISIBLE_MAX_NM, VISIBLE_MIN_NM } from '../../constants/spectrum';

/** Returns 'ultraviolet', 'visible' or 'infrared'. The visible band includes both its limits. */
export function getSpectralBand(wavelengthNm) {
  if (wavelengthNm < VISIBLE_MIN_NM) return 'ultraviolet';
  if (wavelengthNm > VISIBLE_MAX_NM) return 'infrared';
  return 'visible';
}
