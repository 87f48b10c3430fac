import { use, useState } from 'react';
import { Pressable } from 'react-native';

import { PressGuardContext } from '../hooks/usePressGuard';
import { createThemedStyles } from '../hooks/useTheme';
import { LanguageContext } from '../hooks/useTranslation';

// A phone focuses a control only from a keyboard; a browser also does on a click.
function isKeyboardFocus(event) {
  return event?.target?.matches?.(':focus-visible') ?? true;
}

/**
 * The base of every control: pressed, focused and disabled states, a role and a required `label`.
 * `onKeyboardFocus` runs when a keyboard moves the focus here.
 */
export function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  onPress,
  onKeyboardFocus,
  style,
  ...props
}) {
  const styles = useStyles();
  const language = use(LanguageContext);
  const pressGuard = use(PressGuardContext);
  const [hasKeyboardFocus, setHasKeyboardFocus] = useState(false);
  if (!label) throw new Error('Touchable requires a non-empty label prop');

  function handlePress() {
    if (!pressGuard?.isPressBlocked()) onPress();
  }

  function handleFocus(event) {
    if (!isKeyboardFocus(event)) return;
    setHasKeyboardFocus(true);
    onKeyboardFocus?.();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      accessibilityLanguage={language}
      disabled={isDisabled}
      onPress={handlePress}
      onFocus={handleFocus}
      onBlur={() => setHasKeyboardFocus(false)}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        hasKeyboardFocus && styles.focused,
      ]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((theme) => ({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.38 },
  // Two tones, so that the ring shows on any fill; inside the bounds, so that nothing clips it.
  focused: {
    outlineColor: theme.text,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -2,
    boxShadow: `inset 0 0 0 4px ${theme.background}`,
  },
}));
