import { useWindowDimensions } from 'react-native';

import { MIN_WIDE_LAYOUT_WIDTH } from '../../constants/spacing';

const MAX_SHORT_HEIGHT = 500;

/**
 * Classifies the window: `isWide` has room for two columns; `isShort` is a phone on its side;
 * `isTablet` is wide and not short.
 */
export function useWindowClass() {
  const { width, height } = useWindowDimensions();
  const isWide = width >= MIN_WIDE_LAYOUT_WIDTH;
  const isShort = height <= MAX_SHORT_HEIGHT;
  return { isLandscape: width > height, isWide, isShort, isTablet: isWide && !isShort };
}
