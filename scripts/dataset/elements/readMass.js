const MASS_RANGE = { min: 1, max: 300 };
// A conventional value is rounded, so it can lie just below its interval: O is 15.999 and 15.99903.
const ROUNDING_TOLERANCE = 0.005;

function readIntervalText(reader, atomicMass) {
  const low = reader.readNumber('intervalLow', {
    min: 1,
    max: atomicMass + ROUNDING_TOLERANCE,
    isOptional: true,
  });
  if (low === null) return null;
  reader.readNumber('intervalHigh', { min: atomicMass, max: MASS_RANGE.max });
  return [reader.readText('intervalLow'), reader.readText('intervalHigh')];
}

/** Reads a row of masses.csv. The text fields keep the published digits, such as "72.630". */
export function readMass(reader) {
  const atomicMass = reader.readNumber('atomicMass', MASS_RANGE);
  const massIsBracketed = reader.readBoolean('massIsBracketed');
  reader.readNumber('uncertainty', { min: 0, max: 2, isOptional: massIsBracketed });
  return {
    atomicMass,
    atomicMassText: reader.readText('atomicMass'),
    massUncertaintyText: reader.readText('uncertainty', { isOptional: true }),
    massIntervalText: readIntervalText(reader, atomicMass),
    massIsBracketed,
  };
}
