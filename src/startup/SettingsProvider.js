import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance, StyleSheet, useColorScheme, View } from 'react-native';

import { PALETTES } from '../../constants/palette';
import { ReducedMotionContext } from '../hooks/useReducedMotion';
import { useSystemReducedMotion } from '../hooks/useSystemReducedMotion';
import { ThemeContext } from '../hooks/useTheme';
import { LanguageContext } from '../hooks/useTranslation';
import { useAppStore } from '../store/useAppStore';

/** Provides the theme, language and reduced motion that follow from the settings and the system. */
export function SettingsProvider({ children }) {
  const { language, theme, reducedMotion } = useAppStore((state) => state.settings);
  const systemScheme = useColorScheme();
  const isSystemMotionReduced = useSystemReducedMotion();

  const scheme = theme === 'system' ? systemScheme : theme;
  const palette = scheme === 'dark' ? PALETTES.dark : PALETTES.light;
  const isMotionReduced =
    reducedMotion === 'system' ? isSystemMotionReduced : reducedMotion === 'on';

  // The keyboard and the system bars follow the native appearance.
  useEffect(() => {
    Appearance.setColorScheme(theme === 'system' ? 'auto' : theme);
  }, [theme]);

  // The root view shows during a rotation.
  useEffect(() => {
    setBackgroundColorAsync(palette.background);
  }, [palette]);

  return (
    <ThemeContext value={palette}>
      <LanguageContext value={language}>
        <ReducedMotionContext value={isMotionReduced}>
          <StatusBar style={palette.isDark ? 'light' : 'dark'} />
          <View lang={language} style={styles.root}>
            {children}
          </View>
        </ReducedMotionContext>
      </LanguageContext>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
