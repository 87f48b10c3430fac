import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { useWindowClass } from '../../hooks/useWindowClass';
import { ClassLegend } from './ClassLegend';
import { ClassLimits } from './ClassLimits';
import { SaltCard } from './SaltCard';
import { SolubilityGrid } from './SolubilityGrid';

/** The grid beside the card. A phone has no height for 11 rows, so it shows the cations as rows. */
export function LandscapeSolubility({ selectedCell, onSelect }) {
  const { isShort } = useWindowClass();
  return (
    <View style={styles.columns}>
      <View style={styles.gridColumn}>
        <SolubilityGrid
          isTransposed={isShort}
          selectedCell={selectedCell}
          onSelect={onSelect}
          style={styles.grid}
        />
        {isShort && <ClassLegend />}
      </View>
      <View style={styles.cardColumn}>
        {/* The key returns the column to its top for each salt. */}
        <ScrollView
          key={selectedCell.formula}
          tabIndex={0}
          contentContainerStyle={styles.cardContent}
        >
          <SaltCard cell={selectedCell} />
          <ClassLimits />
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.sm },
  gridColumn: { flex: 5, gap: SPACING.sm, paddingBottom: SPACING.sm },
  grid: { flex: 1 },
  cardColumn: { flex: 3 },
  cardContent: { gap: SPACING.md, paddingRight: SPACING.sm, paddingBottom: SPACING.md },
});
