import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/spacing';
import { ACTION_TOAST_DURATION_MS, TOAST_DURATION_MS } from '../../constants/timing';
import { MAX_FONT_SCALE } from '../../constants/typography';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import { useTranslation } from '../hooks/useTranslation';
import { useWindowClass } from '../hooks/useWindowClass';
import { useActions, useAppStore } from '../store/useAppStore';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const BOTTOM_BAR_CLEARANCE = 72;

/** Clears the tab bar, which grows with the text size and moves to the side in a short window. */
function useBottomOffset() {
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const { isShort } = useWindowClass();
  const barScale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  return insets.bottom + (isShort ? SPACING.sm : BOTTOM_BAR_CLEARANCE * barScale);
}

function ToastMessage({ toast, onHide }) {
  const styles = useStyles();
  const theme = useTheme();
  const { t } = useTranslation();
  const actionRef = useRef(null);
  const [hasKeyboardFocus, setHasKeyboardFocus] = useState(false);
  const message = t(toast.messageKey, toast.params);
  useAnnouncement(message);

  useEffect(() => {
    // On a phone focus() acts only on a text field, and this moves the screen reader's focus.
    if (toast.shouldFocusAction)
      AccessibilityInfo.sendAccessibilityEvent(actionRef.current, 'focus');
  }, [toast]);

  useEffect(() => {
    if (hasKeyboardFocus) return undefined;
    const timer = setTimeout(onHide, toast.onAction ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hasKeyboardFocus, onHide]);

  function handleAction() {
    onHide();
    toast.onAction();
  }

  return (
    <View
      role="alert"
      onBlur={() => setHasKeyboardFocus(false)}
      style={[styles.toast, toast.isError && styles.errorToast]}
    >
      <View style={styles.message}>
        {toast.isError && <Icon name="alert-circle" size={20} color={theme.background} />}
        <Text color="background" style={styles.messageText}>
          {message}
        </Text>
      </View>
      {toast.onAction && (
        <Touchable
          ref={actionRef}
          label={t(toast.actionKey)}
          // Moving the screen reader's focus here can cut the announcement short.
          accessibilityHint={message}
          onPress={handleAction}
          onKeyboardFocus={() => setHasKeyboardFocus(true)}
          style={styles.action}
        >
          <Text preset="bodyStrong" color="accentMuted">
            {t(toast.actionKey)}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/**
 * Shows the store's toasts above every screen, and announces them. A toast does not time out while
 * its action has the keyboard focus.
 */
export function Toast() {
  const styles = useStyles();
  const bottom = useBottomOffset();
  const { hideToast, hideActionToast } = useActions();
  const toast = useAppStore((state) => state.toast);
  const actionToast = useAppStore((state) => state.actionToast);

  if (!toast && !actionToast) return null;
  return (
    <View style={[styles.container, { bottom }]}>
      {toast && <ToastMessage toast={toast} onHide={hideToast} />}
      {actionToast && <ToastMessage toast={actionToast} onHide={hideActionToast} />}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 420,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.control,
    backgroundColor: theme.text,
  },
  errorToast: { backgroundColor: theme.danger },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
  messageText: { flexShrink: 1 },
  action: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
  },
}));
