export const MAX_PROTON_COUNT = 118;
export const MAX_NEUTRON_COUNT = 177;

/** The chart in cells: a column for each N from 0, and a row for each Z from 1. */
export const CHART_COLUMN_COUNT = MAX_NEUTRON_COUNT + 1;
export const CHART_ROW_COUNT = MAX_PROTON_COUNT;
