// Soft hyphen, zero-width characters, direction marks, variation selectors and byte order mark.
const INVISIBLE_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff]/;
const NOT_PRINTABLE_ASCII_PATTERN = /[^ -~]/g;
const FULL_WIDTH_PATTERN = /[！-～]/;

// Each ASCII character or hydrate dot, with the characters that are typed or pasted for it.
const VARIANTS = {
  '\n': '\r\u2028\u2029',
  '·': '•⋅∙・･‧●×∗ㆍ',
  '.': '。',
  '-': '−‐‑‒–—ー',
  '^': 'ˆ',
  '[': '「【',
  ']': '」】',
  l: 'ℓ',
  // Cyrillic and Greek letters with the same glyph as the Latin letter.
  A: '\u0410\u0391',
  B: '\u0412\u0392',
  C: '\u0421',
  E: '\u0415\u0395',
  H: '\u041d\u0397',
  I: '\u0406\u0399',
  K: '\u041a\u039a',
  M: '\u041c\u039c',
  N: '\u039d',
  O: '\u041e\u039f',
  P: '\u0420\u03a1',
  T: '\u0422\u03a4',
  X: '\u0425\u03a7',
  Y: '\u03a5',
  Z: '\u0396',
  a: '\u0430',
  c: '\u0441',
  e: '\u0435',
  i: '\u0456',
  o: '\u043e\u03bf',
  p: '\u0440',
  y: '\u0443',
};

let replacementByVariant;

function getReplacement(variant) {
  replacementByVariant ??= new Map(
    Object.entries(VARIANTS).flatMap(([replacement, variants]) =>
      Array.from(variants, (character) => [character, replacement]),
    ),
  );
  return replacementByVariant.get(variant);
}

function normalizeCharacter(character) {
  if (INVISIBLE_PATTERN.test(character)) return '';
  if (FULL_WIDTH_PATTERN.test(character)) return character.normalize('NFKC');
  const isSpace = character !== '\n' && character.trim() === '';
  return getReplacement(character) ?? (isSpace ? ' ' : character);
}

/**
 * Trims typed text, drops invisible characters and replaces each variant of a character by its plain
 * form. Subscripts and superscripts are kept, because they tell a count from a charge.
 */
export function normalizeText(typedText) {
  return typedText.replace(NOT_PRINTABLE_ASCII_PATTERN, normalizeCharacter).trim();
}

/** Converts `{index, length}` in `normalizeText(typedText)` to the same range in `typedText`. */
export function getTypedRange(typedText, { index, length }) {
  const typedIndexes = [];
  for (let typedIndex = 0; typedIndex < typedText.length; typedIndex += 1) {
    const character = typedText[typedIndex];
    const isLeadingSpace = typedIndexes.length === 0 && character.trim() === '';
    if (!isLeadingSpace && !INVISIBLE_PATTERN.test(character)) typedIndexes.push(typedIndex);
  }
  if (length === 0) return { index: typedIndexes[index] ?? 0, length };
  const start = typedIndexes[index];
  return { index: start, length: typedIndexes[index + length - 1] + 1 - start };
}
