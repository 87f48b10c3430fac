// A view is {center, cellWidth}: the fractional {z, n} in the middle of the viewport, and the
// on-screen width of a cell in points. Unlike a camera, it holds for a viewport of any size.

import { FOCUSED_CELL_WIDTH } from '../../constants/nuclideChart';
import { applyCamera, getCellAtPoint } from './chartLayout';

// A large viewport shows larger cells, not more of them.
const MAX_FOCUSED_COLUMN_COUNT = 10;
const FRAME_MARGIN_CELL_COUNT = 1;

/** Returns the view that `camera` gives of `layout`. */
export function getCameraView(camera, layout) {
  const screenLayout = applyCamera(layout, camera);
  return {
    center: getCellAtPoint({ x: layout.width / 2, y: layout.height / 2 }, screenLayout),
    cellWidth: screenLayout.cellWidth,
  };
}

function getSpan(values) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { middle: (min + max) / 2, cellCount: max - min + 1 + 2 * FRAME_MARGIN_CELL_COUNT };
}

/** Returns the view that shows all of `cells`, zoomed in no further than their labels need. */
export function getFramingView(cells, layout) {
  const columns = getSpan(cells.map((cell) => cell.n));
  const rows = getSpan(cells.map((cell) => cell.z));
  return {
    center: { z: rows.middle, n: columns.middle },
    cellWidth: Math.min(
      Math.max(FOCUSED_CELL_WIDTH, layout.width / MAX_FOCUSED_COLUMN_COUNT),
      layout.width / columns.cellCount,
      (layout.height / rows.cellCount) * (layout.cellWidth / layout.cellHeight),
    ),
  };
}
