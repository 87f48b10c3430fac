export const ELEMENT_COUNT = 118;
export const GROUP_COUNT = 18;
export const PERIOD_COUNT = 7;

/** The seven periods and the two detached rows. */
export const GRID_ROW_COUNT = 9;

/** The cells of group 3 that stand for the detached rows. */
export const SERIES_MARKERS = [
  { gridRow: 6, gridCol: 3, firstZ: 57, lastZ: 71 },
  { gridRow: 7, gridCol: 3, firstZ: 89, lastZ: 103 },
];

/** The empty area above the transition metals. */
export const GRID_GAP = { gridRow: 1, gridCol: 3, rowCount: 3, columnCount: 10 };
