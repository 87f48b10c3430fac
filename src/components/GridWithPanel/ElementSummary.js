import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../../constants/spacing';
import { useOpenElement } from '../../hooks/useOpenElement';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { ElementTile } from '../ElementTile';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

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
      <ElementTile element={element} />
      <View style={styles.texts}>
        <View style={styles.names}>
          <Text preset="headline">{name}</Text>
          {caption !== undefined && (
            <Text preset="caption" color="textSecondary">
              {caption}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text preset="title" style={styles.value}>
            {value}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color={theme.textSecondary} style={styles.chevron} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, borderRadius: RADIUS.sm },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  names: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
  chevron: { marginHorizontal: -SPACING.xs },
});
