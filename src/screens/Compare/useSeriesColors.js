import { SERIES_COLORS } from '../../../constants/compare';
import { useTheme } from '../../hooks/useTheme';

/** Returns the colours of the compared elements, by index, in the current theme. */
export function useSeriesColors() {
  return SERIES_COLORS[useTheme().isDark ? 'dark' : 'light'];
}
