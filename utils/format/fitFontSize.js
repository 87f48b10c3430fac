// Advance widths in em, rounded up from Inter SemiBold. CJK characters are square.
const CHARACTER_WIDTHS = [
  [/[iíjlI.,'[\] ]/, 0.28],
  [/[frt1()-]/, 0.42],
  [/[mwMW]/, 0.92],
  [/[A-Z]/, 0.72],
  [/[\u0020-\u2E7F]/, 0.62],
];
const CJK_WIDTH = 1;

const widthsByCharacter = {};

function getCharacterWidth(character) {
  widthsByCharacter[character] ??=
    CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? CJK_WIDTH;
  return widthsByCharacter[character];
}

/** Returns about how wide `text` is at `fontSize` (points), erring on the wide side. */
export function estimateTextWidth(text, fontSize) {
  let emWidth = 0;
  for (const character of text) emWidth += getCharacterWidth(character);
  return emWidth * fontSize;
}

/** Returns the largest font size up to `maxFontSize` at which `text` fits `maxWidth` (points). */
export function fitFontSize(text, maxWidth, maxFontSize) {
  return Math.min(maxFontSize, maxWidth / estimateTextWidth(text, 1));
}
