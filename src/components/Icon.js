import createIconSet from '@expo/vector-icons/createIconSet';

import { ICON_CODE_POINTS } from '../../constants/icons';
import { useTheme } from '../hooks/useTheme';

export const IconSet = createIconSet(
  ICON_CODE_POINTS,
  'IoniconsSubset',
  require('../../assets/fonts/Ionicons-Subset.ttf'),
);

/** A decorative Ionicons glyph. `color` is a colour value, and defaults to the text colour. */
export function Icon({ name, size = 22, color, style }) {
  const theme = useTheme();
  if (__DEV__ && !(name in ICON_CODE_POINTS)) {
    throw new Error(`Icon name "${name}" is not in constants/icons.js`);
  }
  return <IconSet aria-hidden name={name} size={size} color={color ?? theme.text} style={style} />;
}
