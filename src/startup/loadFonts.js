import { loadAsync } from 'expo-font';

import { ELEMENT_NAME_FONT_FAMILY, FONT_FAMILY, FONT_WEIGHTS } from '../../constants/typography';
import { IconSet } from '../components/Icon';

const INTER = {
  fontFamily: FONT_FAMILY,
  fontDefinitions: [
    { path: require('../../assets/fonts/Inter-Regular.otf'), weight: FONT_WEIGHTS.regular },
    { path: require('../../assets/fonts/Inter-SemiBold.otf'), weight: FONT_WEIGHTS.semiBold },
    { path: require('../../assets/fonts/Inter-Bold.otf'), weight: FONT_WEIGHTS.bold },
  ],
};

/** Loads the bundled fonts. It never rejects: without a font, text shows in the system's. */
export function loadFonts() {
  return Promise.allSettled([
    loadAsync([INTER]),
    loadAsync(
      ELEMENT_NAME_FONT_FAMILY,
      require('../../assets/fonts/NotoSansCJKtc-ElementNames.otf'),
    ),
    IconSet.loadFont(),
  ]);
}
