import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCRIM_COLOR } from '../../constants/palette';
import { SPACING } from '../../constants/spacing';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { createThemedStyles } from '../hooks/useTheme';

// Without this list iOS turns a modal to portrait.
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/**
 * A panel over the screen that holds the focus while it is mounted. Android back, the Escape key,
 * VoiceOver's escape gesture and a tap outside call `onDismiss`.
 */
export function Dialog({ label, onDismiss, style, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const marginStyle = {
    marginTop: insets.top + SPACING.sm,
    marginBottom: insets.bottom + SPACING.sm,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View onAccessibilityEscape={onDismiss} style={[styles.panel, marginStyle, style]}>
          {children}
        </View>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={styles.outside}
        />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((theme) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    backgroundColor: SCRIM_COLOR,
  },
  outside: StyleSheet.absoluteFill,
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    overflow: 'hidden',
    borderRadius: 24,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: theme.outline,
    backgroundColor: theme.surface,
  },
}));
