export const MAX_PROTON_COUNT = 118;
export const MAX_NEUTRON_COUNT = 177;

/** The chart in cells: a column for each N from 0, and a row for each Z from 1. */
export const CHART_COLUMN_COUNT = MAX_NEUTRON_COUNT + 1;
export const CHART_ROW_COUNT = MAX_PROTON_COUNT;

/** U-238, selected when the chart opens without a nuclide. */
export const DEFAULT_NUCLIDE = { z: 92, massNumber: 238 };

/** The Go to dialog offers these as examples. */
export const EXAMPLE_NUCLIDES = [
  { z: 6, massNumber: 14 },
  { z: 19, massNumber: 40 },
  { z: 53, massNumber: 131 },
  { z: 92, massNumber: 235 },
];

/** The length, in points, of a cell's shorter side from which each detail is drawn. */
export const MIN_CELL_SIZES = { gridLines: 6, chainSymbols: 12, labels: 32, halfLives: 68 };

/** The widths of a cell, in points, when the chart zooms to a nuclide and at the largest zoom. */
export const FOCUSED_CELL_WIDTH = 48;
export const MAX_CELL_WIDTH = 112;

/** How far a tap may land from a cell and still select it, in points. */
export const TAP_TOLERANCE = 22;
