import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { usePeriodicGrid } from '../../components/PeriodicGrid/usePeriodicGrid';
import { ZoomButtons } from '../../components/ZoomableView/ZoomButtons';
import { CategoryGrid } from './CategoryGrid';
import { GapLegend } from './GapLegend';

const RAIL_WIDTH = 52;

/** The table at the full size of the screen, with its legend in the gap and its controls beside it. */
export function LandscapeTable({ size, highlightedCategory, onToggleCategory, viewToggle }) {
  const height = size.height - 2 * SPACING.xs;
  const grid = usePeriodicGrid({
    width: size.width - RAIL_WIDTH,
    maxHeight: height,
    zoomedHeight: height,
  });
  return (
    <View style={styles.row}>
      <CategoryGrid
        grid={grid}
        highlightedCategory={highlightedCategory}
        renderGap={(gapSize) => (
          <GapLegend
            {...gapSize}
            highlightedCategory={highlightedCategory}
            onToggleCategory={onToggleCategory}
            onKeyboardFocus={grid.revealGap}
          />
        )}
      />
      <View style={styles.rail}>
        <View>{viewToggle}</View>
        <ZoomButtons isVertical zoom={grid.zoom} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingVertical: SPACING.xs,
  },
  rail: {
    width: RAIL_WIDTH,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: SPACING.xs,
  },
});
