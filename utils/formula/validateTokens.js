import { FORMULA_ERROR } from '../../constants/formula';
import { getElementBySymbol } from '../dataset/elements';
import { createFailure } from './createFailure';
import { TOKEN } from './tokenizeFormula';
import { validateBrackets } from './validateBrackets';
import { validateNumber } from './validateNumber';

const INVALID_GROUPS = [
  { pattern: /^[([] *[)\]]/, code: FORMULA_ERROR.emptyGroup },
  { pattern: /^\( *(?:I{1,3}|IV|VI{0,3}) *\)/, code: FORMULA_ERROR.oxidationState },
  { pattern: /^\( *(?:aq|[slg]) *\)/, code: FORMULA_ERROR.misplacedState },
];

const INVALID_SEQUENCES = [
  { pattern: /^[a-z]+/, code: FORMULA_ERROR.lowercaseSymbol },
  { pattern: /^[-+^⁺⁻]|^[⁰¹²³⁴-⁹]+[-+⁺⁻]/, code: FORMULA_ERROR.misplacedCharge },
  { pattern: /^[⁰¹²³⁴-⁹]+/, code: FORMULA_ERROR.superscriptCount },
  { pattern: /^[¼-¾⅐-⅞]/, code: FORMULA_ERROR.fractionalCount },
  { pattern: /^\n/, code: FORMULA_ERROR.multipleLines },
];

const LEADING_MASS_NUMBER_PATTERN = /^(?:[⁰¹²³⁴-⁹]+|\^\d+)(?=[A-Z])/;

function matchRules(rules, text, index) {
  const remainder = text.slice(index);
  for (const { pattern, code } of rules) {
    const match = pattern.exec(remainder);
    if (match) return createFailure(code, index, match[0].length);
  }
  return null;
}

function validateSymbol({ text: symbol, index }) {
  if (getElementBySymbol(symbol)) return null;
  return createFailure(FORMULA_ERROR.unknownSymbol, index, symbol.length, { symbol });
}

function validateSeparator(tokens, tokenIndex, groupDepth) {
  const { index } = tokens[tokenIndex];
  if (groupDepth > 0) return createFailure(FORMULA_ERROR.separatorInGroup, index, 1);
  const isBetweenParts =
    tokenIndex > 0 &&
    tokenIndex < tokens.length - 1 &&
    tokens[tokenIndex - 1].type !== TOKEN.separator;
  return isBetweenParts ? null : createFailure(FORMULA_ERROR.emptyPart, index, 1);
}

function rejectOtherToken({ text: character, index }, text) {
  const massNumber = LEADING_MASS_NUMBER_PATTERN.exec(text);
  if (massNumber) return createFailure(FORMULA_ERROR.isotope, 0, massNumber[0].length);
  return (
    matchRules(INVALID_SEQUENCES, text, index) ??
    createFailure(FORMULA_ERROR.unexpectedCharacter, index, character.length, { character })
  );
}

/** Returns the failure for the first token of `text` that breaks the formula grammar, or null. */
export function validateTokens(tokens, text) {
  // Brackets come first: in "Ca(OH2·H2O" the cause is the missing bracket, not the enclosed dot.
  let failure = validateBrackets(tokens);
  let groupDepth = 0;

  for (let tokenIndex = 0; !failure && tokenIndex < tokens.length; tokenIndex += 1) {
    const token = tokens[tokenIndex];
    switch (token.type) {
      case TOKEN.symbol:
        failure = validateSymbol(token);
        break;
      case TOKEN.number:
        failure = validateNumber(tokens, tokenIndex, text);
        break;
      case TOKEN.open:
        groupDepth += 1;
        failure = matchRules(INVALID_GROUPS, text, token.index);
        break;
      case TOKEN.close:
        groupDepth -= 1;
        break;
      case TOKEN.separator:
        failure = validateSeparator(tokens, tokenIndex, groupDepth);
        break;
      default:
        failure = rejectOtherToken(token, text);
    }
  }
  return failure;
}
