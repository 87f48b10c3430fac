import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { getElement } from '../../../utils/dataset/elements';
import { typesetEquation } from '../../../utils/equation/typesetEquation';
import { typesetFormula } from '../../../utils/formula/typesetFormula';
import { formatCellPotential } from '../../../utils/reactivity/formatPotential';
import { ElementTile } from '../../components/ElementTile';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { useWindowClass } from '../../hooks/useWindowClass';

/** Which entry displaces which, with E°cell and the balanced equation. */
export function DisplacementResult({ displacement, onClear }) {
  const theme = useTheme();
  const { t, language } = useTranslation();
  const { isTablet } = useWindowClass();
  const { displacer, displaced, equation, cellPotentialV } = displacement;
  const formulas = {
    displacer: typesetFormula(displacer.species),
    displaced: typesetFormula(displaced.species),
  };
  const title = t('reactivity.displaces', formulas);
  const potential = t('reactivity.cellPotential', {
    potential: formatCellPotential(cellPotentialV, language),
  });
  const warning = displacer.reactsWithWater ? t('reactivity.waterWarning', formulas) : null;
  useAnnouncement([title, potential, warning].filter(Boolean).join('\n'));

  return (
    <>
      <View style={styles.header}>
        <View style={styles.summary}>
          <View style={styles.tiles}>
            {[displacer, displaced].map(({ z }) => (
              <ElementTile key={z} element={getElement(z)} size={isTablet ? 56 : 34} />
            ))}
          </View>
          <View accessible style={styles.titles}>
            <Text preset={isTablet ? 'title' : 'headline'}>{title}</Text>
            <Text preset={isTablet ? 'title' : 'bodyStrong'} color="accent">
              {potential}
            </Text>
          </View>
        </View>
        <IconButton
          icon="close"
          color={theme.textSecondary}
          label={t('reactivity.clearSelection')}
          onPress={onClear}
          style={styles.clearButton}
        />
      </View>
      <Text preset={isTablet ? 'title' : 'bodyStrong'}>{typesetEquation(equation)}</Text>
      {warning && (
        <View style={styles.warning}>
          <Icon name="warning-outline" size={18} color={theme.danger} />
          <Text preset="caption" color="danger" style={styles.warningText}>
            {warning}
          </Text>
        </View>
      )}
      <Text preset="caption" color="textSecondary">
        {t('reactivity.predictionNote')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  tiles: { flexDirection: 'row', gap: SPACING.xs },
  titles: { flexShrink: 1 },
  clearButton: { marginRight: -SPACING.sm },
  warning: { flexDirection: 'row', gap: 6 },
  warningText: { flex: 1 },
});
