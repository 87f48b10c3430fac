import { FORMULA_ERROR, MAX_GROUP_DEPTH } from '../../constants/formula';
import { createFailure } from './createFailure';
import { TOKEN } from './tokenizeFormula';

const OPENING_BRACKETS = { ')': '(', ']': '[' };

/** Returns the failure for the first unmatched or too deeply nested bracket in `tokens`, or null. */
export function validateBrackets(tokens) {
  const openTokens = [];

  for (const token of tokens) {
    if (token.type === TOKEN.open) {
      openTokens.push(token);
      if (openTokens.length > MAX_GROUP_DEPTH) {
        return createFailure(FORMULA_ERROR.nestingTooDeep, token.index, 1, {
          max: MAX_GROUP_DEPTH,
        });
      }
    } else if (token.type === TOKEN.close) {
      if (openTokens.pop()?.text !== OPENING_BRACKETS[token.text]) {
        return createFailure(FORMULA_ERROR.unbalancedBrackets, token.index, 1);
      }
    }
  }

  if (openTokens.length > 0) {
    return createFailure(FORMULA_ERROR.unbalancedBrackets, openTokens.pop().index, 1);
  }
  return null;
}
