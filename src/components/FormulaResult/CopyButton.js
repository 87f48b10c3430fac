import { setStringAsync } from 'expo-clipboard';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { useTheme } from '../../hooks/useTheme';
import { useActions } from '../../store/useAppStore';
import { IconButton } from '../IconButton';

/** Writes `text` to the clipboard, and reports the outcome in a toast. It sits in a card's corner. */
export function CopyButton({ label, text }) {
  const theme = useTheme();
  const { showToast } = useActions();

  async function copyText() {
    const isCopied = await setStringAsync(text).catch(() => false);
    showToast({
      messageKey: isCopied ? 'formula.copied' : 'formula.copyFailed',
      isError: !isCopied,
    });
  }

  return (
    <IconButton
      icon="copy-outline"
      color={theme.accent}
      label={label}
      onPress={copyText}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
