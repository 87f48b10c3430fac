import { MAX_PROTON_COUNT } from '../../constants/nuclideChart';
import { DECAY_MODES } from '../../constants/nuclides';
import { getDecayModeRuns } from '../dataset/nuclides';

/**
 * Returns `{[decayMode]: SVG path data}` for every nuclide, in cell units: a nuclide's cell has its
 * top left corner at (N, 118 − Z), in a chart of CHART_COLUMN_COUNT by CHART_ROW_COUNT cells.
 */
export function createChartPaths() {
  const paths = Object.fromEntries(DECAY_MODES.map((decayMode) => [decayMode, '']));
  for (const { z, n, length, decayMode } of getDecayModeRuns()) {
    paths[decayMode] += `M${n} ${MAX_PROTON_COUNT - z}h${length}v1h-${length}z`;
  }
  return paths;
}
