import { useWindowDimensions } from 'react-native';

import { useWindowClass } from '../../hooks/useWindowClass';

// In points at the default text size; larger text needs proportionally more.
const MIN_WINDOW_HEIGHT_FOR_FULL_HEADER = { top: 660, side: 380 };

/**
 * Chooses the screen's arrangement. A phone on its side has the header beside the content; a
 * tablet has two columns; a small phone, or large text, has a lower header.
 */
export function useDetailLayout() {
  const { height, fontScale } = useWindowDimensions();
  const { isLandscape, isShort, isWide } = useWindowClass();
  const hasSideHeader = isLandscape && isShort;
  const minWindowHeight = MIN_WINDOW_HEIGHT_FOR_FULL_HEADER[hasSideHeader ? 'side' : 'top'];
  return {
    hasSideHeader,
    hasTwoColumns: isWide && !hasSideHeader,
    hasCompactHeader: height / fontScale < minWindowHeight,
  };
}
