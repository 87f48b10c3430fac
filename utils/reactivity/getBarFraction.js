import { MIN_BAR_FRACTION } from '../../constants/reactivity';
import { getReductionPotentials } from '../dataset/reductionPotentials';
import { getReactivity } from './getReactivity';

/**
 * Returns the entry's bar length, linear in E°: 1 for the most reactive entry of its series and
 * MIN_BAR_FRACTION for the least reactive.
 */
export function getBarFraction(entry) {
  const reactivities = getReductionPotentials(entry.series).map(getReactivity);
  const minReactivity = Math.min(...reactivities);
  const maxReactivity = Math.max(...reactivities);
  const fraction = (getReactivity(entry) - minReactivity) / (maxReactivity - minReactivity);
  return MIN_BAR_FRACTION + fraction * (1 - MIN_BAR_FRACTION);
}
