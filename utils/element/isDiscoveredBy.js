/** Returns whether the element was known by the end of `year`. One from antiquity always was. */
export function isDiscoveredBy(element, year) {
  return element.discoveryYear < 0 || element.discoveryYear <= year;
}
