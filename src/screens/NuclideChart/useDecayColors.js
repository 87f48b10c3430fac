import { DECAY_COLORS } from '../../../constants/decayColors';
import { useTheme } from '../../hooks/useTheme';

/** Returns `{[decayMode]: {fill, text}}` for the theme in force. */
export function useDecayColors() {
  return DECAY_COLORS[useTheme().isDark ? 'dark' : 'light'];
}
