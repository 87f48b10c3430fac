import { VISIBLE_MAX_NM, VISIBLE_MIN_NM } from '../../constants/spectrum';

/** Returns the position of `wavelengthNm` in the visible band: 0 at 380 nm and 1 at 750 nm. */
export function getBandFraction(wavelengthNm) {
  return (wavelengthNm - VISIBLE_MIN_NM) / (VISIBLE_MAX_NM - VISIBLE_MIN_NM);
}

/** Returns the wavelength in nm at `bandFraction` (0 to 1) of the visible band. */
export function getWavelengthAtFraction(bandFraction) {
  return VISIBLE_MIN_NM + bandFraction * (VISIBLE_MAX_NM - VISIBLE_MIN_NM);
}
