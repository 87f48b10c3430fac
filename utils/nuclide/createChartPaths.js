import { MAX_PROTON_COUNT } from '../../constants/nuclideChart';
import { DECAY_MODES } from '../../constants/nuclides';
import { getDecayModeRuns } from '../dataset/nuclides';

/**
 * Returns `{[decayMode]: SVG path data}` for `runs` (by default, every nuclide), in cell units: a
 * cell's top left corner is (N, 118 − Z), in a chart of CHART_COLUMN_COUNT by CHART_ROW_COUNT.
 */
export function createChartPaths(runs = getDecayModeRuns()) {
  const paths = Object.fromEntries(DECAY_MODES.map((decayMode) => [decayMode, '']));
  for (const { z, n, length, decayMode } of runs) {
    paths[decayMode] += `M${n} ${MAX_PROTON_COUNT - z}h${length}v1h-${length}z`;
  }
  return paths;
}
