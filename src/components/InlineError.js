import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

/** The error beside a field. Screen readers announce it. */
export function InlineError({ message }) {
  const theme = useTheme();
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={20} color={theme.danger} />
      <Text role="alert" preset="bodyStrong" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  message: { flex: 1 },
});
