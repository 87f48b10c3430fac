import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../../constants/typography';

/** Returns the factor by which Text is enlarged: the system's, up to the app's limit. */
export function useTextScale() {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
