const ANTIQUITY_YEAR = -1;
const YEAR_RANGE = { min: ANTIQUITY_YEAR, max: 2020, isInteger: true };

/** Reads a row of discoveries.csv. Only an element known since antiquity has no discoverer. */
export function readDiscovery(reader) {
  const discoveryYear = reader.readNumber('discoveryYear', YEAR_RANGE);
  const isOptional = discoveryYear === ANTIQUITY_YEAR;
  return { discoverer: reader.readText('discoverer', { isOptional }), discoveryYear };
}
