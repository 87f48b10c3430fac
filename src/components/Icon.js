import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../hooks/useTheme';

/** A decorative Ionicons glyph. `color` is a colour value, and defaults to the text colour. */
export function Icon({ name, size = 22, color, style }) {
  const theme = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? theme.text} style={style} />;
}
