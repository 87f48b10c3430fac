import { GRID_ROW_COUNT, GROUP_COUNT, PERIOD_COUNT } from '../../constants/periodicTable';

// Lengths are points; offsets and spans count rows.
const DETACHED_ROW_GAP = 0.35;
const MAX_NARROW_CELL_ASPECT = 1.95;
const MAX_WIDE_CELL_ASPECT = 1.6;
const MIN_WIDE_CELL_WIDTH = 32;
const MAX_ZOOMED_CELL_WIDTH = 96;
const MIN_ZOOM_RANGE = 2.5;
const RIGHT_MARGIN = 5;

export const TOTAL_ROW_SPAN = GRID_ROW_COUNT + DETACHED_ROW_GAP;

/** Returns the number of row heights above `gridRow`, with the gap over the detached rows. */
export function getRowOffset(gridRow) {
  return gridRow - 1 + (gridRow > PERIOD_COUNT ? DETACHED_ROW_GAP : 0);
}

/**
 * Fits the table and its rulers to `width`, with cells as tall as `maxHeight` allows.
 * `fittedHeight` is the height that it then takes, with the group ruler. `maxCellAspect`, a cell's
 * height over its width, overrides the default limit.
 */
export function createGridLayout(width, maxHeight, maxCellAspect) {
  const isWide = width >= MIN_WIDE_CELL_WIDTH * (GROUP_COUNT + 1);
  const rulerThickness = isWide ? 18 : 15;
  const contentWidth = width - rulerThickness - RIGHT_MARGIN;
  const columnWidth = contentWidth / GROUP_COUNT;
  const defaultAspect = isWide ? MAX_WIDE_CELL_ASPECT : MAX_NARROW_CELL_ASPECT;
  const rowHeight = Math.min(
    columnWidth * (maxCellAspect ?? defaultAspect),
    (maxHeight - rulerThickness) / TOTAL_ROW_SPAN,
  );
  const contentHeight = rowHeight * TOTAL_ROW_SPAN;
  return {
    rulerThickness,
    rulerFontSize: isWide ? 11 : 9,
    columnWidth,
    rowHeight,
    contentWidth,
    contentHeight,
    fittedHeight: contentHeight + rulerThickness,
    maxScale: Math.max(MIN_ZOOM_RANGE, MAX_ZOOMED_CELL_WIDTH / columnWidth),
  };
}

/** Returns the `{x, y, width, height}` of a grid position, or of a span that starts there. */
export function getGridRect(
  { gridRow, gridCol, rowCount = 1, columnCount = 1 },
  layout,
  scale = 1,
) {
  return {
    x: (gridCol - 1) * layout.columnWidth * scale,
    y: getRowOffset(gridRow) * layout.rowHeight * scale,
    width: columnCount * layout.columnWidth * scale,
    height: rowCount * layout.rowHeight * scale,
  };
}
