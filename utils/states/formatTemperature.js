import { formatNumber } from '../format/formatNumber';
import { formatCelsius } from '../format/formatProperty';

const ZERO_DECIMALS_PATTERN = /[.,]0+(?=\s)/;

/** Returns `{kelvin, celsius}`, the texts of `temperatureK`: "298.15 K" and "25 °C". */
export function formatTemperature(temperatureK, language) {
  return {
    kelvin: `${formatNumber(temperatureK, language)}\u00A0K`,
    celsius: formatCelsius(temperatureK, language).replace(ZERO_DECIMALS_PATTERN, ''),
  };
}
