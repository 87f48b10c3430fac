import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A ListCard row that opens something or, with `isDestructive`, deletes something. */
export function ActionRow({ icon, title, isDestructive = false, onPress }) {
  const theme = useTheme();
  return (
    <Touchable label={title} onPress={onPress} style={styles.row}>
      <Icon name={icon} color={isDestructive ? theme.danger : theme.accent} />
      <Text preset="bodyStrong" color={isDestructive ? 'danger' : 'text'} style={styles.title}>
        {title}
      </Text>
      {!isDestructive && <Icon name="chevron-forward" size={18} color={theme.textSecondary} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
  title: { flex: 1 },
});
