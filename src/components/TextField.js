import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/spacing';
import { FONT_FAMILY, MAX_FONT_SCALE } from '../../constants/typography';
import { createThemedStyles, useTheme } from '../hooks/useTheme';

/**
 * A one-line field with autocorrect and automatic capitals off. `leading` and `trailing` sit inside
 * its frame; other props, `ref` included, go to the TextInput.
 */
export function TextField({
  label,
  hasError = false,
  leading,
  trailing,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...props
}) {
  const styles = useStyles();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid, style]}>
      {leading}
      <TextInput
        aria-label={label}
        aria-invalid={hasError}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        disableFullscreenUI
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={theme.textSecondary}
        cursorColor={theme.accent}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, inputStyle]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: theme.outline,
    backgroundColor: theme.surface,
  },
  focused: {
    borderColor: theme.accent,
    outlineColor: theme.accent,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -2,
  },
  invalid: { borderColor: theme.danger, outlineColor: theme.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    color: theme.text,
    fontFamily: FONT_FAMILY,
    fontSize: 17,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
