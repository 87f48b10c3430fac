import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A ListCard row that opens something or, with `isDestructive`, deletes something. */
export function ActionRow({ icon, title, description, isDestructive = false, onPress }) {
  const theme = useTheme();
  return (
    <Touchable label={title} accessibilityHint={description} onPress={onPress} style={styles.row}>
      <Icon name={icon} color={isDestructive ? theme.danger : theme.accent} />
      <View style={styles.texts}>
        <Text preset="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {description !== undefined && (
          <Text preset="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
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
  texts: { flex: 1, gap: 2 },
});
