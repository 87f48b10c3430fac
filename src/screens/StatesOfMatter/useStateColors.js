import { STATE_COLORS } from '../../../constants/stateColors';
import { useTheme } from '../../hooks/useTheme';

/** Returns the `{fill, text}` of each state of matter in the theme in force. */
export function useStateColors() {
  return STATE_COLORS[useTheme().isDark ? 'dark' : 'light'];
}
