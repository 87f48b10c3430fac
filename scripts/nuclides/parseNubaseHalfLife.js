const HALF_LIFE_PATTERN = /^([<>~]?)([\d.]+)(#?) *([a-zA-Z]+)$/;
const KINDS_BY_SIGN = { '<': 'upperLimit', '>': 'lowerLimit', '~': 'approximate' };

function createValuelessFields(halfLifeKind) {
  return { halfLifeKind, halfLifeValue: '', halfLifeUnit: '' };
}

/** Returns the half-life columns of data/nuclides.csv for the fields of one NUBASE record. */
export function parseNubaseHalfLife({ name, halfLife, halfLifeUnit, halfLifeUncertainty }) {
  if (halfLife === 'stbl') return createValuelessFields('stable');

  // A record with no half-life may have a limit, with its own unit, in the uncertainty column.
  const text = halfLife === '' ? halfLifeUncertainty : `${halfLife}${halfLifeUnit}`;
  if (text === '') return createValuelessFields('unknown');

  const match = HALF_LIFE_PATTERN.exec(text);
  if (!match) throw new Error(`NUBASE record ${name}: cannot parse the half-life "${text}"`);
  const [, sign, value, estimateMark, unit] = match;
  return {
    halfLifeKind: KINDS_BY_SIGN[sign] ?? (estimateMark ? 'estimated' : 'measured'),
    halfLifeValue: value,
    halfLifeUnit: unit,
  };
}
