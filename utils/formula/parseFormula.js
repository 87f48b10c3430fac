import { getTypedRange, normalizeText } from './normalizeText';
import { parseNormalizedFormula } from './parseNormalizedFormula';
import { suggestFormulas } from './suggestFormulas';

/**
 * Parses a formula as typed. Returns `{error}`, described at FORMULA_ERROR, or `{ok: true}` with:
 * - `atoms`: `[{element, count}]` in order of first appearance, empty for an electron
 * - `charge`, in elementary charges, and `state`: 's', 'l', 'g', 'aq' or null
 * - `body`: the clean spelling without charge and state, such as "CuSO4·5H2O"
 * - `canonicalFormula`: the clean spelling with them, such as "SO4^2-(aq)"
 */
export function parseFormula(formula) {
  const text = normalizeText(formula);
  const result = parseNormalizedFormula(text);
  if (result.ok) return result;

  const error = { ...result.error, ...getTypedRange(formula, result.error) };
  const suggestions = suggestFormulas(text, result.error);
  return { error: suggestions.length > 0 ? { ...error, suggestions } : error };
}
