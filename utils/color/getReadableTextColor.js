import { getContrastRatio } from './contrast';

const BLACK = '#000000';
const WHITE = '#FFFFFF';

/** Returns black or white, whichever contrasts more with the #rrggbb `fill`: 4.58:1 at worst. */
export function getReadableTextColor(fill) {
  return getContrastRatio(fill, BLACK) >= getContrastRatio(fill, WHITE) ? BLACK : WHITE;
}
