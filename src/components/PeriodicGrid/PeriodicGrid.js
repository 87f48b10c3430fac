import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  GRID_GAP,
  GROUP_COUNT,
  PERIOD_COUNT,
  SERIES_MARKERS,
} from '../../../constants/periodicTable';
import { getCellMetrics } from '../../../utils/grid/getCellMetrics';
import { getGridRect } from '../../../utils/grid/gridLayout';
import { getElementsInRowOrder } from '../../../utils/grid/gridOrder';
import { useTranslation } from '../../hooks/useTranslation';
import { Ruler } from '../ZoomableView/Ruler';
import { SharpLayer, ZoomableView } from '../ZoomableView/ZoomableView';
import { GridCell } from './GridCell';
import { SeriesMarker } from './SeriesMarker';

function createTicks(count, step) {
  return Array.from({ length: count }, (_, index) => ({
    label: index + 1,
    position: (index + 0.5) * step,
  }));
}

function useGeometry(layout, scale) {
  return useMemo(() => {
    const metrics = getCellMetrics(layout.columnWidth * scale, layout.rowHeight * scale);
    return { layout, scale, metrics };
  }, [layout, scale]);
}

/**
 * The zoomable table, for the `grid` of `usePeriodicGrid`.
 *
 * `describeCell(element, digitCount)` returns `{fill, textColor, value, label}`: the colours, the
 * bottom line with at most `digitCount` digits, and what a screen reader says. A cell renders again
 * only when those change, provided that `onSelect(z)` is stable. `renderGap({width, height})` fills
 * the empty area above the transition metals. With `selectedZ`, which may be null, the cells are
 * radio buttons.
 */
export function PeriodicGrid({ grid, label, describeCell, selectedZ, onSelect, renderGap }) {
  const { layout, zoom } = grid;
  const { language } = useTranslation();
  const { scale } = zoom.camera;
  const geometry = useGeometry(layout, scale);
  const [cellNodesByZ] = useState(() => new Map());
  const isSelectable = selectedZ !== undefined;
  const rulerProps = { zoom, thickness: layout.rulerThickness, fontSize: layout.rulerFontSize };
  const { x: left, y: top, ...gapSize } = getGridRect(GRID_GAP, layout, scale);

  return (
    <View style={styles.row}>
      <View style={{ paddingTop: layout.rulerThickness }}>
        <Ruler axis="y" ticks={createTicks(PERIOD_COUNT, layout.rowHeight)} {...rulerProps} />
      </View>
      <View>
        <Ruler axis="x" ticks={createTicks(GROUP_COUNT, layout.columnWidth)} {...rulerProps} />
        <ZoomableView
          zoom={zoom}
          testID="periodic-grid"
          role={isSelectable ? 'radiogroup' : 'group'}
          aria-label={label}
        >
          <SharpLayer
            camera={{ scale, x: 0, y: 0 }}
            width={layout.contentWidth * scale}
            height={layout.contentHeight * scale}
          >
            {getElementsInRowOrder().map((element) => (
              <GridCell
                key={element.z}
                element={element}
                name={element.names[language]}
                isSelected={isSelectable ? element.z === selectedZ : undefined}
                geometry={geometry}
                cellNodesByZ={cellNodesByZ}
                onSelect={onSelect}
                onReveal={zoom.reveal}
                {...describeCell(element, geometry.metrics.digitCount)}
              />
            ))}
            {SERIES_MARKERS.map((marker) => (
              <SeriesMarker key={marker.firstZ} marker={marker} geometry={geometry} />
            ))}
            {renderGap && (
              <View style={[styles.gap, { left, top }, gapSize]}>{renderGap(gapSize)}</View>
            )}
          </SharpLayer>
        </ZoomableView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  gap: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
