// A layout is {width, height, left, top, cellWidth, cellHeight}: the size of the viewport, the top
// left corner of the cell N = 0, Z = 118, and the size of a cell. All lengths are points.
// A cell is any {z, n}, such as a Nuclide.

import {
  CHART_COLUMN_COUNT,
  CHART_ROW_COUNT,
  MAX_NEUTRON_COUNT,
  MAX_PROTON_COUNT,
} from '../../constants/nuclideChart';

// Keeps the selection marker of an outermost nuclide inside the viewport.
const MARGIN_CELL_COUNT = 4;
const MAX_CELL_ASPECT_RATIO = 1.4;

/** Returns the layout that fits the whole chart in a viewport. Cells stretch a little to fill it. */
export function createChartLayout(width, height) {
  const availableWidth = width / (CHART_COLUMN_COUNT + 2 * MARGIN_CELL_COUNT);
  const availableHeight = height / (CHART_ROW_COUNT + 2 * MARGIN_CELL_COUNT);
  const cellWidth = Math.min(availableWidth, availableHeight * MAX_CELL_ASPECT_RATIO);
  const cellHeight = Math.min(availableHeight, availableWidth * MAX_CELL_ASPECT_RATIO);
  return {
    width,
    height,
    left: (width - cellWidth * CHART_COLUMN_COUNT) / 2,
    top: (height - cellHeight * CHART_ROW_COUNT) / 2,
    cellWidth,
    cellHeight,
  };
}

/** Returns `layout` as it appears in the viewport through `camera`. */
export function applyCamera(layout, { scale, x, y }) {
  return {
    ...layout,
    left: layout.left * scale + x,
    top: layout.top * scale + y,
    cellWidth: layout.cellWidth * scale,
    cellHeight: layout.cellHeight * scale,
  };
}

/** Returns the length of a cell's shorter side. */
export function getCellSize({ cellWidth, cellHeight }) {
  return Math.min(cellWidth, cellHeight);
}

/** Returns the `{x, y}` of the middle of a cell. `z` and `n` may be fractional. */
export function getCellCenter({ z, n }, layout) {
  return {
    x: layout.left + (n + 0.5) * layout.cellWidth,
    y: layout.top + (MAX_PROTON_COUNT - z + 0.5) * layout.cellHeight,
  };
}

/** The inverse of getCellCenter: returns the fractional `{z, n}` of a point. */
export function getCellAtPoint({ x, y }, layout) {
  return {
    z: MAX_PROTON_COUNT + 0.5 - (y - layout.top) / layout.cellHeight,
    n: (x - layout.left) / layout.cellWidth - 0.5,
  };
}

/** Returns `{minZ, maxZ, minN, maxN}` of the cells that touch a rectangle, by default the viewport. */
export function getCellRange(layout, { x = 0, y = 0, width, height } = layout) {
  const topLeft = getCellAtPoint({ x, y }, layout);
  const bottomRight = getCellAtPoint({ x: x + width, y: y + height }, layout);
  return {
    minZ: Math.max(1, Math.round(bottomRight.z)),
    maxZ: Math.min(MAX_PROTON_COUNT, Math.round(topLeft.z)),
    minN: Math.max(0, Math.round(topLeft.n)),
    maxN: Math.min(MAX_NEUTRON_COUNT, Math.round(bottomRight.n)),
  };
}
