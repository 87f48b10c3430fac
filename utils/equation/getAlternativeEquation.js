import { HYDRATE_DOT } from '../../constants/formula';

const MULTIPLIER_PATTERN = /^(?:[2-9]|[1-9]\d{1,2})$/;

/**
 * The 2 of 2CaSO4·H2O is replaced like any coefficient, but may belong to the first part, as it does
 * in the calculator. Returns the normalized equation `text` with each such hydrate among its valid
 * `species` written as (CaSO4)2·H2O, or null if it has none.
 */
export function getAlternativeEquation(text, species) {
  const alternative = species.reduceRight((result, { formula, index, coefficientText, parsed }) => {
    const multiplier = coefficientText.trim();
    const dotIndex = parsed.canonicalFormula.indexOf(HYDRATE_DOT);
    if (dotIndex === -1 || !MULTIPLIER_PATTERN.test(multiplier) || /^\d/.test(formula))
      return result;

    const firstPart = parsed.canonicalFormula.slice(0, dotIndex);
    const otherParts = parsed.canonicalFormula.slice(dotIndex);
    const before = result.slice(0, index - coefficientText.length);
    return `${before}(${firstPart})${multiplier}${otherParts}${result.slice(index + formula.length)}`;
  }, text);
  return alternative === text ? null : alternative;
}
