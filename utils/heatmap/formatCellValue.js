import { formatFixed, formatNumber } from '../format/formatNumber';
import { formatProperty } from '../format/formatProperty';

const MAX_GAS_DENSITY = 0.01;

// Significant digits, not decimals, so that no gas rounds to 0. A gas gets two fewer, for its leading zeros.
function formatDensity(density, language, digitCount) {
  return formatNumber(density, language, digitCount - (density < MAX_GAS_DENSITY ? 3 : 1));
}

/** Formats a non-null value of `property` without its unit, for a cell of `digitCount` digits. */
export function formatCellValue(property, value, language, digitCount = 4) {
  if (property === 'electronegativity') return formatProperty(property, value, language);
  if (property === 'density') return formatDensity(value, language, digitCount);
  return formatFixed(value, 0, language);
}
