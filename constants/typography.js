export const FONT_FAMILY = 'Inter';

/** Holds the Traditional Chinese element names, several of which phone fonts lack. */
export const ELEMENT_NAME_FONT_FAMILY = 'NotoSansCJKtcElementNames';

export const FONT_WEIGHTS = { regular: '400', semiBold: '600', bold: '700' };

const { regular, semiBold, bold } = FONT_WEIGHTS;

export const TEXT_PRESETS = {
  display: { fontWeight: bold, fontSize: 42, lineHeight: 50, letterSpacing: -0.8 },
  largeTitle: { fontWeight: bold, fontSize: 30, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontWeight: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  headline: { fontWeight: semiBold, fontSize: 17, lineHeight: 23 },
  body: { fontWeight: regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontWeight: semiBold, fontSize: 15, lineHeight: 21 },
  label: { fontWeight: semiBold, fontSize: 14, lineHeight: 19 },
  chip: { fontWeight: regular, fontSize: 14, lineHeight: 19 },
  caption: { fontWeight: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontWeight: semiBold, fontSize: 13, lineHeight: 18 },
  micro: { fontWeight: regular, fontSize: 11, lineHeight: 15 },
};

export const MAX_FONT_SCALE = 2;
