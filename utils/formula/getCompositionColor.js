import { COMPOSITION_COLORS } from '../../constants/compositionColors';

/** Returns the colour of the breakdown row at `rowIndex`. The colours repeat in a long formula. */
export function getCompositionColor(rowIndex, isDark) {
  const colors = isDark ? COMPOSITION_COLORS.dark : COMPOSITION_COLORS.light;
  return colors[rowIndex % colors.length];
}
