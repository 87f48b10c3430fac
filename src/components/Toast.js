import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/spacing';
import { ACTION_TOAST_DURATION_MS, TOAST_DURATION_MS } from '../../constants/timing';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { createThemedStyles } from '../hooks/useTheme';
import { useTranslation } from '../hooks/useTranslation';
import { useActions, useAppStore } from '../store/useAppStore';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Clears the tab bar and the footer of Element Detail.
const BOTTOM_OFFSET = 68;

/** Shows the store's toast above every screen, and announces it. */
export function Toast() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const { hideToast } = useActions();
  const toast = useAppStore((state) => state.toast);
  const message = toast && t(toast.messageKey, toast.params);
  useAnnouncement(message);

  useEffect(() => {
    if (!toast) return undefined;
    const durationMs = toast.onAction ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  function handleAction() {
    hideToast();
    toast.onAction();
  }

  if (!toast) return null;
  return (
    <View style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <View role="alert" style={styles.toast}>
        <Text color="background" style={styles.message}>
          {message}
        </Text>
        {toast.onAction && (
          <Touchable label={t(toast.actionKey)} onPress={handleAction} style={styles.action}>
            <Text preset="bodyStrong" color="accentMuted">
              {t(toast.actionKey)}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: theme.text,
  },
  message: { flexShrink: 1, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  action: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
  },
}));
