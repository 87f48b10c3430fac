import { memo, useRef } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { getElement } from '../../../utils/dataset/elements';
import { formatReductionPotential } from '../../../utils/reactivity/formatPotential';
import { getBarFraction } from '../../../utils/reactivity/getBarFraction';
import { typesetHalfReaction } from '../../../utils/reactivity/typesetHalfReaction';
import { Bar } from '../../components/Bar';
import { ElementTile } from '../../components/ElementTile';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { useWindowClass } from '../../hooks/useWindowClass';

/** An entry of a series: its tile, half-reaction, E° and bar. Hydrogen is marked as the reference. */
export const SeriesRow = memo(function SeriesRow({ entry, isSelected, onToggle }) {
  const styles = useStyles();
  const theme = useTheme();
  const { t, language } = useTranslation();
  const { isTablet } = useWindowClass();
  const rowRef = useRef(null);
  const element = getElement(entry.z);
  const halfReaction = typesetHalfReaction(entry);
  const potential = formatReductionPotential(entry, language);
  const label = t(entry.isReference ? 'reactivity.referenceLabel' : 'reactivity.entryLabel', {
    name: element.names[language],
    rank: entry.rank,
    potential,
    halfReaction,
  });

  return (
    <Touchable
      ref={rowRef}
      role="checkbox"
      label={label}
      aria-checked={isSelected}
      onPress={() => onToggle(entry, rowRef.current)}
      style={[
        styles.row,
        entry.isReference && styles.referenceRow,
        isSelected && styles.selectedRow,
      ]}
    >
      <ElementTile element={element} size={isTablet ? 46 : 38} />
      <View style={styles.details}>
        <View style={styles.values}>
          <Text preset={isTablet ? 'headline' : 'chip'} style={styles.halfReaction}>
            {halfReaction}
          </Text>
          <Text isTabular preset={isTablet ? 'headline' : 'label'} style={styles.potential}>
            {potential}
          </Text>
        </View>
        <Bar fraction={getBarFraction(entry)} color={theme.category[element.category].strong} />
        {entry.isReference && (
          <Text preset="caption" color="textSecondary">
            {t('reactivity.referenceNote')}
          </Text>
        )}
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? theme.accent : theme.outline}
      />
    </Touchable>
  );
});

const useStyles = createThemedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  referenceRow: { borderTopWidth: 2, borderBottomWidth: 2, borderColor: theme.outline },
  selectedRow: { backgroundColor: theme.accentMuted },
  details: { flex: 1, gap: 6 },
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xs,
  },
  potential: { marginLeft: 'auto' },
  halfReaction: { flexShrink: 1 },
}));
