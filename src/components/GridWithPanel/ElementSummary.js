import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../../constants/spacing';
import { useOpenElement } from '../../hooks/useOpenElement';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { ElementTile } from '../ElementTile';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

// The value is already one and a half times the size of body text.
const MAX_VALUE_FONT_SCALE = 1.4;

/** An element's tile, name, `caption` and optional `value`, as a row that opens Element Detail. */
export function ElementSummary({ element, caption, value }) {
  const theme = useTheme();
  const { t, language } = useTranslation();
  const openElement = useOpenElement();
  const name = element.names[language];
  return (
    <Touchable
      label={t('common.openElement', { name })}
      accessibilityValue={{ text: value }}
      accessibilityHint={caption}
      onPress={() => openElement(element.z)}
      style={styles.row}
    >
      <View style={styles.content}>
        <View style={styles.identity}>
          <ElementTile element={element} />
          <View style={styles.names}>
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
      </View>
      <Icon name="chevron-forward" size={18} color={theme.textSecondary} style={styles.chevron} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, borderRadius: RADIUS.sm },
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
  chevron: { marginRight: -SPACING.xs },
});
