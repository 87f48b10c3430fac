import { FIRST_YEAR, LAST_YEAR } from '../../constants/timeline';
import { getElements } from '../dataset/elements';
import { isDiscoveredBy } from '../element/isDiscoveredBy';

let years;

/** Returns every year of the timeline, ascending. */
export function getTimelineYears() {
  years ??= Array.from({ length: LAST_YEAR - FIRST_YEAR + 1 }, (_, index) => FIRST_YEAR + index);
  return years;
}

/** Returns the elements known by the end of `year`, in order of atomic number. */
export function getKnownElements(year) {
  return getElements().filter((element) => isDiscoveredBy(element, year));
}

/** Returns the elements of the last year, up to `year`, that had a dated discovery. */
export function getLatestDiscoveries(year) {
  const datedElements = getKnownElements(year).filter(({ discoveryYear }) => discoveryYear > 0);
  const latestYear = Math.max(...datedElements.map(({ discoveryYear }) => discoveryYear));
  return datedElements.filter(({ discoveryYear }) => discoveryYear === latestYear);
}
