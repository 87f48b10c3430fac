import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES } from '../../constants/palette';

export const ThemeContext = createContext(PALETTES.light);

/** Returns the palette in force. */
export function useTheme() {
  return use(ThemeContext);
}

/** Returns the `light` or the `dark` entry of `variants`, by the theme in force. */
export function useThemeVariant(variants) {
  return useTheme().isDark ? variants.dark : variants.light;
}

/** Returns a hook that gives the styles of `createStyles(theme)`, built once for each theme. */
export function createThemedStyles(createStyles) {
  const stylesByTheme = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, StyleSheet.create(createStyles(theme)));
    return stylesByTheme.get(theme);
  };
}
