const MAX_PART_LENGTH = 24;
const ELLIPSIS = '…';

// A line break has no glyph to mark.
const splitCharacters = (text) => Array.from(text.replace(/\r\n|[\r\n\u2028\u2029]/g, '¶'));

function truncateEnd(text) {
  const characters = splitCharacters(text);
  const keptText = characters.slice(0, MAX_PART_LENGTH).join('');
  return characters.length > MAX_PART_LENGTH ? keptText + ELLIPSIS : keptText;
}

function truncateStart(text) {
  const characters = splitCharacters(text);
  const keptText = characters.slice(-MAX_PART_LENGTH).join('');
  return characters.length > MAX_PART_LENGTH ? ELLIPSIS + keptText : keptText;
}

/**
 * Splits `typedText` around an error's range into `{before, marked, after}`, each cut to 24
 * characters. Returns null for an error of the text as a whole, whose `length` is 0.
 */
export function getErrorExcerpt(typedText, { index, length }) {
  if (length === 0) return null;
  return {
    before: truncateStart(typedText.slice(0, index)),
    marked: truncateEnd(typedText.slice(index, index + length)),
    after: truncateEnd(typedText.slice(index + length)),
  };
}
