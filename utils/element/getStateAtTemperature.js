/**
 * Returns 'solid', 'liquid', 'gas' or 'unknown' at `temperatureK` (kelvin) and 1 atm.
 * At a transition temperature the element is in the warmer state.
 */
export function getStateAtTemperature(element, temperatureK) {
  const { meltK, boilK, sublimationK, phaseNote } = element;
  if (sublimationK !== null) return temperatureK < sublimationK ? 'solid' : 'gas';
  if (meltK === null && phaseNote !== 'noSolidAtOneAtmosphere') return 'unknown';
  if (meltK !== null && temperatureK < meltK) return 'solid';
  if (boilK === null) return 'unknown';
  return temperatureK < boilK ? 'liquid' : 'gas';
}
