import { MAX_FONT_SCALE } from '../../constants/typography';
import { estimateTextWidth } from './fitFontSize';

// Only Latin words count: a line of CJK text may break between any two characters.
const LATIN_WORD_PATTERN = /[A-Za-zÀ-ÿ]+/g;

/**
 * Returns the largest font scale, from 1 to MAX_FONT_SCALE, at which every word of `text` at
 * `fontSize` fits `maxWidth` (points).
 */
export function fitFontScale(text, maxWidth, fontSize) {
  const words = text.match(LATIN_WORD_PATTERN) ?? [];
  const fontScales = words.map((word) => maxWidth / estimateTextWidth(word, fontSize));
  return Math.max(1, Math.min(MAX_FONT_SCALE, ...fontScales));
}
