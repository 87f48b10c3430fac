import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/spacing';
import { formatAtomicMass } from '../../utils/format/formatAtomicMass';
import { getCategoryLabel, getElementLabel } from '../../utils/i18n/elementLabels';
import { useTheme } from '../hooks/useTheme';
import { useTranslation } from '../hooks/useTranslation';
import { ElementTile } from './ElementTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** An element in a list: tile, name, category chip and mass. Calls `onSelect(z)`. */
export const ElementRow = memo(function ElementRow({ element, onSelect, style }) {
  const { t, language } = useTranslation();
  const { fill, text } = useTheme().category[element.category];
  return (
    <Touchable
      label={getElementLabel(element, t, language)}
      onPress={() => onSelect(element.z)}
      style={[styles.row, style]}
    >
      <ElementTile element={element} size={46} />
      <View style={styles.texts}>
        <View style={styles.nameLine}>
          <Text preset="headline" style={styles.name}>
            {element.names[language]}
          </Text>
          <Text isTabular color="textSecondary">
            {formatAtomicMass(element, language)}
          </Text>
        </View>
        <View style={[styles.chip, { backgroundColor: fill }]}>
          <Text preset="micro" style={{ color: text }}>
            {getCategoryLabel(element, t)}
          </Text>
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 3 },
  // The mass moves under a long name, which would otherwise break mid-word.
  nameLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  name: { flexShrink: 1 },
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.md,
  },
});
