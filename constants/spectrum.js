export const VISIBLE_MIN_NM = 380;
export const VISIBLE_MAX_NM = 750;

export const SPECTRAL_BANDS = ['ultraviolet', 'visible', 'infrared'];

/** The dataset stores a wavelength and an intensity as integers, multiplied by these. */
export const PICOMETERS_PER_NM = 1000;
export const INTENSITY_SCALE = 1_000_000;
