import { getElements } from '../dataset/elements';

/** Returns the element's numeric `property` as a fraction of the highest value of any element. */
export function getFractionOfMaximum(element, property) {
  return element[property] / Math.max(...getElements().map((other) => other[property] ?? 0));
}
