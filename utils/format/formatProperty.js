import { PROPERTY_UNITS, ZERO_CELSIUS_K } from '../../constants/units';
import { addPlusSign, formatFixed, formatNumber } from './formatNumber';
import { toSuperscript } from './scripts';

const ELECTRONEGATIVITY_DECIMAL_COUNT = 2;

/** Formats a value of the element field `property` with its unit. Returns null for null. */
export function formatProperty(property, value, language) {
  if (value === null) return null;
  if (property === 'electronegativity') {
    return formatFixed(value, ELECTRONEGATIVITY_DECIMAL_COUNT, language);
  }
  return `${formatNumber(value, language)}\u00A0${PROPERTY_UNITS[property]}`;
}

/** Formats `temperatureK` in °C, with as many decimals as it has in kelvin. Returns null for null. */
export function formatCelsius(temperatureK, language) {
  if (temperatureK === null) return null;
  const decimalCount = String(temperatureK).split('.')[1]?.length ?? 0;
  return `${formatFixed(temperatureK - ZERO_CELSIUS_K, decimalCount, language)}\u00A0°C`;
}

/** Typesets an electron configuration: "[Ar] 3d6 4s2" gives "[Ar] 3d⁶ 4s²". */
export function formatElectronConfig(electronConfig) {
  return electronConfig.replace(
    /(\d[spdf])(\d+)/g,
    (_match, subshell, electronCount) => subshell + toSuperscript(electronCount),
  );
}

/** Typesets an oxidation state: "+3", "0", "−1". */
export function formatOxidationState(oxidationState, language) {
  return addPlusSign(oxidationState, formatNumber(oxidationState, language));
}
