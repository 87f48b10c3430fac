import { formatDecimalText, formatFixed } from './formatNumber';

/**
 * Formats an atomic mass with its published digits, cut to at most `maxDigitCount` significant
 * digits. The mass number of an element with no standard atomic weight is in brackets: [97].
 */
export function formatAtomicMass(element, language, maxDigitCount = 5) {
  if (element.massIsBracketed) return `[${element.atomicMassText}]`;
  const [integerDigits, decimalDigits] = element.atomicMassText.split('.');
  const maxDecimalCount = maxDigitCount - integerDigits.length;
  if (decimalDigits.length <= maxDecimalCount) {
    return formatDecimalText(element.atomicMassText, language);
  }
  return formatFixed(element.atomicMass, maxDecimalCount, language);
}
