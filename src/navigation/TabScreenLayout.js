import { useIsFocused } from '@react-navigation/native';
import { use, useDeferredValue, useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeContext } from '../hooks/useTheme';
import { LanguageContext } from '../hooks/useTranslation';
import { useWindowClass } from '../hooks/useWindowClass';

/** Reads `context`. While the screen is hidden, a new value arrives after the next frame. */
function useDeferredWhileHidden(context) {
  const value = use(context);
  const deferredValue = useDeferredValue(value);
  return useIsFocused() ? value : deferredValue;
}

/**
 * Wraps each tab. It removes the inset that the tab bar covers, and keeps the hidden tabs, with the
 * table's 118 cells, from delaying a change of theme or language on the visible one.
 */
export function TabScreenLayout({ children }) {
  const theme = useDeferredWhileHidden(ThemeContext);
  const language = useDeferredWhileHidden(LanguageContext);
  const insets = useSafeAreaInsets();
  const { isShort } = useWindowClass();
  const contentInsets = useMemo(
    () => ({ ...insets, [isShort ? 'left' : 'bottom']: 0 }),
    [insets, isShort],
  );

  return (
    <ThemeContext value={theme}>
      <LanguageContext value={language}>
        <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      </LanguageContext>
    </ThemeContext>
  );
}
