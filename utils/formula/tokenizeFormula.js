import { HYDRATE_DOT } from '../../constants/formula';

export const TOKEN = {
  symbol: 'symbol',
  number: 'number',
  open: 'open',
  close: 'close',
  separator: 'separator',
  other: 'other',
};

// The last two alternatives match any other character, keeping a surrogate pair whole.
const LEXEME_PATTERN = /[A-Z][a-z]?|\d+|[₀-₉]+|[a-z]+|[\ud800-\udbff][\udc00-\udfff]|[\s\S]/g;

const PUNCTUATION_TYPES = new Map([
  ['(', TOKEN.open],
  ['[', TOKEN.open],
  [')', TOKEN.close],
  [']', TOKEN.close],
  [HYDRATE_DOT, TOKEN.separator],
  ['*', TOKEN.separator],
  ['.', TOKEN.separator],
]);

function getTokenType(character) {
  if (character >= 'A' && character <= 'Z') return TOKEN.symbol;
  if (character >= '0' && character <= '9') return TOKEN.number;
  return PUNCTUATION_TYPES.get(character) ?? TOKEN.other;
}

/**
 * Splits normalized text into `{type, text, index, isSubscript, isAfterSpace}` tokens. It rejects
 * nothing: a character outside the grammar becomes an `other` token. A number's `text` is ASCII.
 */
export function tokenizeFormula(text) {
  const tokens = [];
  let index = 0;
  for (const lexeme of text.match(LEXEME_PATTERN) ?? []) {
    if (lexeme !== ' ') {
      const isSubscript = lexeme[0] >= '₀' && lexeme[0] <= '₉';
      tokens.push({
        type: isSubscript ? TOKEN.number : getTokenType(lexeme[0]),
        text: isSubscript ? lexeme.normalize('NFKC') : lexeme,
        index,
        isSubscript,
        isAfterSpace: index > 0 && text[index - 1] === ' ',
      });
    }
    index += lexeme.length;
  }
  return tokens;
}
