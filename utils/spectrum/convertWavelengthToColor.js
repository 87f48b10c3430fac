// Spectral colours lie outside the sRGB gamut, so each stop is a saturated sRGB colour chosen for
// the hue at that wavelength. The ends dim, as they do to the eye, but keep a contrast of 3:1 on
// black.
const COLOR_STOPS = [
  { wavelengthNm: 380, rgb: [134, 48, 196] },
  { wavelengthNm: 410, rgb: [138, 43, 255] },
  { wavelengthNm: 435, rgb: [88, 56, 255] },
  { wavelengthNm: 455, rgb: [24, 88, 255] },
  { wavelengthNm: 472, rgb: [0, 148, 255] },
  { wavelengthNm: 486, rgb: [0, 208, 255] },
  { wavelengthNm: 497, rgb: [0, 244, 208] },
  { wavelengthNm: 510, rgb: [0, 255, 112] },
  { wavelengthNm: 530, rgb: [16, 255, 16] },
  { wavelengthNm: 550, rgb: [112, 255, 0] },
  { wavelengthNm: 576, rgb: [255, 244, 0] },
  { wavelengthNm: 589, rgb: [255, 196, 0] },
  { wavelengthNm: 605, rgb: [255, 128, 0] },
  { wavelengthNm: 625, rgb: [255, 56, 0] },
  { wavelengthNm: 650, rgb: [255, 0, 0] },
  { wavelengthNm: 700, rgb: [228, 0, 0] },
  { wavelengthNm: 750, rgb: [188, 0, 0] },
];

function getRgb(wavelengthNm) {
  const upperIndex = COLOR_STOPS.findIndex((stop) => stop.wavelengthNm >= wavelengthNm);
  if (upperIndex === 0) return COLOR_STOPS[0].rgb;
  if (upperIndex === -1) return COLOR_STOPS[COLOR_STOPS.length - 1].rgb;

  const lower = COLOR_STOPS[upperIndex - 1];
  const upper = COLOR_STOPS[upperIndex];
  const fraction = (wavelengthNm - lower.wavelengthNm) / (upper.wavelengthNm - lower.wavelengthNm);
  return lower.rgb.map((channel, index) => channel + fraction * (upper.rgb[index] - channel));
}

/**
 * Returns the colour of light of `wavelengthNm` as '#rrggbb'. A wavelength outside the visible
 * band takes the colour of the nearer end.
 */
export function convertWavelengthToColor(wavelengthNm) {
  const hexChannels = getRgb(wavelengthNm).map((channel) =>
    Math.round(channel).toString(16).padStart(2, '0'),
  );
  return `#${hexChannels.join('')}`;
}
