import { FORMULA_ERROR, MAX_COUNT } from '../../constants/formula';
import { createFailure } from './createFailure';
import { TOKEN } from './tokenizeFormula';

const FRACTION_PATTERN = /^(?:\d+[.,/]\d+|[₀-₉]+[.,/][₀-₉]+)/;
// A count, a full stop and a whole part that is water, as in the "4.5H2O" of CuSO4.5H2O.
const COUNT_BEFORE_WATER_PATTERN = /^[1-9]\d*\.\d+ *H[2₂]O *(?:[·*.]|$)/i;

function rejectNumber(code, token, params) {
  return createFailure(code, token.index, token.text.length, params);
}

function validateInteger(token, text, isCoefficient) {
  const remainder = text.slice(token.index);
  const fraction = FRACTION_PATTERN.exec(remainder);
  if (fraction && (isCoefficient || !COUNT_BEFORE_WATER_PATTERN.test(remainder))) {
    return createFailure(FORMULA_ERROR.fractionalCount, token.index, fraction[0].length);
  }
  const value = Number(token.text);
  if (value < 1 || value > MAX_COUNT) {
    return rejectNumber(FORMULA_ERROR.countOutOfRange, token, { max: MAX_COUNT });
  }
  return token.text[0] === '0' ? createFailure(FORMULA_ERROR.leadingZero, token.index, 1) : null;
}

function validateCoefficient(token, next, tokens) {
  if (token.isSubscript || !next || next.type === TOKEN.separator) {
    return rejectNumber(FORMULA_ERROR.misplacedNumber, token);
  }
  // The 3 of 3CdSO4·8H2O belongs to the formula. The 2 of 2H2O is an amount of it.
  if (!tokens.some(({ type }) => type === TOKEN.separator)) {
    return rejectNumber(FORMULA_ERROR.leadingCoefficient, token, {
      coefficient: Number(token.text),
    });
  }
  return null;
}

function validateCount(token, previous) {
  if (token.isAfterSpace) return rejectNumber(FORMULA_ERROR.spaceBeforeNumber, token);
  const hasOperand = previous.type === TOKEN.symbol || previous.type === TOKEN.close;
  return hasOperand ? null : rejectNumber(FORMULA_ERROR.misplacedNumber, token);
}

/** Returns the failure for the number at `tokenIndex` if it is no valid count or coefficient. */
export function validateNumber(tokens, tokenIndex, text) {
  const token = tokens[tokenIndex];
  const isCoefficient = tokenIndex === 0 || tokens[tokenIndex - 1].type === TOKEN.separator;
  return (
    validateInteger(token, text, isCoefficient) ??
    (isCoefficient
      ? validateCoefficient(token, tokens[tokenIndex + 1], tokens)
      : validateCount(token, tokens[tokenIndex - 1]))
  );
}
