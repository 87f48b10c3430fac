/** Returns the `count` lines of highest relIntensity, strongest first. */
export function getStrongestLines(lines, count) {
  return [...lines]
    .sort((first, second) => second.relIntensity - first.relIntensity)
    .slice(0, count);
}

/** Returns the line whose wavelength is nearest to `wavelengthNm`, or null if `lines` is empty. */
export function findNearestLine(lines, wavelengthNm) {
  if (lines.length === 0) return null;
  const getDistanceNm = (line) => Math.abs(line.wavelengthNm - wavelengthNm);
  return lines.reduce((nearest, line) =>
    getDistanceNm(line) < getDistanceNm(nearest) ? line : nearest,
  );
}
