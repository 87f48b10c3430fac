export const VISIBLE_MIN_NM = 380;
export const VISIBLE_MAX_NM = 750;

export const SPECTRAL_BANDS = ['ultraviolet', 'visible', 'infrared'];
