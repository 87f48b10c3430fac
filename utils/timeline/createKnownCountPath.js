import { ELEMENT_COUNT } from '../../constants/periodicTable';
import { FIRST_YEAR } from '../../constants/timeline';
import { getKnownElements } from './discoveries';

/**
 * Returns the SVG path of the area under the count of known elements, from FIRST_YEAR to `endYear`.
 * x is the years since FIRST_YEAR; y runs from ELEMENT_COUNT (none known) to 0 (all known).
 */
export function createKnownCountPath(endYear) {
  const steps = getKnownElements(endYear)
    .map(({ discoveryYear }) => Math.max(0, discoveryYear - FIRST_YEAR))
    .sort((first, second) => first - second)
    .map((x) => `H${x}v-1`);
  return `M0 ${ELEMENT_COUNT}${steps.join('')}H${endYear - FIRST_YEAR}V${ELEMENT_COUNT}z`;
}
