import { formatNumber } from '../format/formatNumber';

/** Returns the message in `language` for an error with a FORMULA_ERROR code. */
export function getFormulaErrorMessage({ code, max, symbol, character, coefficient }, t, language) {
  const params = { symbol, character, coefficient, max: max && formatNumber(max, language) };
  return t(`formula.error.${code}`, params);
}
