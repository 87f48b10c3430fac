import { Pressable, StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { useOpenElement } from '../../hooks/useOpenElement';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { ElementTile } from '../ElementTile';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

// The value is already one and a half times the size of body text.
const MAX_VALUE_FONT_SCALE = 1.4;

/** An element's tile, name, `caption` and optional `value`, as a row that opens Element Detail. */
export function ElementSummary({ element, caption, value }) {
  const theme = useTheme();
  const { t, language } = useTranslation();
  const openElement = useOpenElement();
  const name = element.names[language];
  const handlePress = () => openElement(element.z);
  return (
    <View style={styles.row}>
      {/* A screen reader reads this as text; pressing it only widens the button's target. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={handlePress}
        style={({ pressed }) => [styles.content, pressed && styles.pressed]}
      >
        <View style={styles.identity}>
          <ElementTile element={element} />
          <View accessible style={styles.names}>
            <Text preset="headline">{name}</Text>
            {caption !== undefined && (
              <Text preset="caption" color="textSecondary">
                {caption}
              </Text>
            )}
          </View>
        </View>
        {value !== undefined && (
          <Text preset="title" maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE} style={styles.value}>
            {value}
          </Text>
        )}
      </Pressable>
      <IconButton
        icon="chevron-forward"
        size={18}
        color={theme.textSecondary}
        label={t('common.openElement', { name })}
        onPress={handlePress}
        style={styles.chevron}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.lg },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  identity: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  names: { flexShrink: 1 },
  value: { flexShrink: 1 },
  pressed: { opacity: 0.6 },
  chevron: { marginLeft: -SPACING.sm },
});
