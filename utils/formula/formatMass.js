import { formatFixed } from '../format/formatNumber';

const MASS_DECIMAL_COUNT = 3;
const PERCENT_DECIMAL_COUNT = 2;
const MIN_SHOWN_PERCENT = 0.01;

export const MOLAR_MASS_UNIT = 'g/mol';

/** Formats `molarMass` in g/mol with 3 decimals, without its unit. */
export function formatMassValue(molarMass, language) {
  return formatFixed(molarMass, MASS_DECIMAL_COUNT, language);
}

/** Formats `molarMass` with 3 decimals and its unit: "74.092 g/mol". */
export function formatMolarMass(molarMass, language) {
  return `${formatMassValue(molarMass, language)} ${MOLAR_MASS_UNIT}`;
}

/** Formats `massPct` (0 to 100) without its sign. A trace gives "<0.01", never "0.00". */
export function formatMassPercent(massPct, language) {
  const text = formatFixed(Math.max(massPct, MIN_SHOWN_PERCENT), PERCENT_DECIMAL_COUNT, language);
  return massPct < MIN_SHOWN_PERCENT ? `<${text}` : text;
}
