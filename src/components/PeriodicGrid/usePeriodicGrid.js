import { useMemo } from 'react';

import { GRID_GAP } from '../../../constants/periodicTable';
import { createGridLayout, getGridRect } from '../../../utils/grid/gridLayout';
import { useZoom } from '../ZoomableView/useZoom';

/**
 * Returns the `{layout, zoom, revealGap}` that PeriodicGrid and ZoomButtons take. The fitted table
 * is `width` wide and at most `maxHeight` tall. Zoomed, it stays within its fitted height unless
 * `zoomedHeight` gives it more. `bottomClearance` is the height of controls that float over its
 * bottom edge: the last row can be panned above them. `maxCellAspect` is as in `createGridLayout`.
 */
export function usePeriodicGrid({
  width,
  maxHeight,
  zoomedHeight,
  bottomClearance,
  maxCellAspect,
}) {
  const layout = useMemo(
    () => createGridLayout(width, maxHeight, maxCellAspect),
    [width, maxHeight, maxCellAspect],
  );
  const zoom = useZoom({
    viewportWidth: layout.contentWidth,
    viewportHeight: zoomedHeight ? zoomedHeight - layout.rulerThickness : layout.contentHeight,
    contentWidth: layout.contentWidth,
    contentHeight: layout.contentHeight,
    maxScale: layout.maxScale,
    bottomClearance,
  });
  return { layout, zoom, revealGap: () => zoom.reveal(getGridRect(GRID_GAP, layout)) };
}
