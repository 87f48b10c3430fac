import { HEATMAP_COLOR_STOPS } from '../../constants/heatmap';
import { interpolateColor } from '../color/interpolateColor';
import { getElements } from '../dataset/elements';

/**
 * Returns `{min, max, getColor(value)}`: a linear scale over the non-null values of the element
 * field `property`, in that field's unit. `getColor` returns #RRGGBB, or null for a null value.
 */
export function createHeatmapScale(property) {
  const values = getElements()
    .map((element) => element[property])
    .filter((value) => value !== null);
  const min = Math.min(...values);
  const max = Math.max(...values);

  function getColor(value) {
    if (value === null) return null;
    return interpolateColor(HEATMAP_COLOR_STOPS, (value - min) / (max - min));
  }

  return { min, max, getColor };
}
