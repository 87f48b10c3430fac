import { toSubscript, toSuperscript } from '../format/scripts';
import { formatCharge, formatState } from './formatSuffix';
import { normalizeText } from './normalizeText';
import { parseNormalizedFormula } from './parseNormalizedFormula';

// A number after a symbol or a bracket is a count. Any other number is a coefficient.
const COUNT_PATTERN = /([A-Za-z)\]])(\d+)/g;

/** Writes "SO4^2-(aq)" as "SO₄²⁻(aq)". Text that is not a valid formula is returned unchanged. */
export function typesetFormula(formula) {
  const { ok, body, charge, state } = parseNormalizedFormula(normalizeText(formula));
  if (!ok) return formula;
  return (
    body.replace(COUNT_PATTERN, (_match, operand, count) => operand + toSubscript(count)) +
    toSuperscript(formatCharge(charge)) +
    formatState(state)
  );
}
