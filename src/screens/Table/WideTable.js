import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { usePeriodicGrid } from '../../components/PeriodicGrid/usePeriodicGrid';
import { ZoomButtons } from '../../components/ZoomableView/ZoomButtons';
import { useWindowClass } from '../../hooks/useWindowClass';
import { CategoryGrid } from './CategoryGrid';
import { GapLegend } from './GapLegend';

const TOOLBAR_THICKNESS = 52;
// Tall enough for the table to fill a tablet in portrait.
const MAX_CELL_ASPECT = 2.6;

/**
 * The table at the full size of the screen, with its legend in the gap. The toolbar is beside the
 * table in landscape and under it in portrait.
 */
export function WideTable({ size, highlightedCategory, onToggleCategory, viewToggle }) {
  const { isLandscape } = useWindowClass();
  const height = size.height - 2 * SPACING.xs - (isLandscape ? 0 : TOOLBAR_THICKNESS);
  const grid = usePeriodicGrid({
    width: size.width - (isLandscape ? TOOLBAR_THICKNESS : 0),
    maxHeight: height,
    zoomedHeight: height,
    maxCellAspect: MAX_CELL_ASPECT,
  });
  return (
    <View style={[styles.container, isLandscape && styles.row]}>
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
      <View style={isLandscape ? styles.sideToolbar : styles.bottomToolbar}>
        <View>{viewToggle}</View>
        <ZoomButtons isVertical={isLandscape} zoom={grid.zoom} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'space-between', paddingVertical: SPACING.xs },
  row: { flexDirection: 'row' },
  sideToolbar: {
    width: TOOLBAR_THICKNESS,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: SPACING.xs,
  },
  bottomToolbar: {
    height: TOOLBAR_THICKNESS,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
});
