const PLAIN_CHARACTERS = '0123456789+-−';
const SUPERSCRIPT_CHARACTERS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻';
const SUBSCRIPT_CHARACTERS = '₀₁₂₃₄₅₆₇₈₉₊₋₋';

function replaceCharacters(text, replacements) {
  return String(text).replace(
    /[\d+\-−]/g,
    (character) => replacements[PLAIN_CHARACTERS.indexOf(character)],
  );
}

/** Returns `text` with its digits and signs as Unicode superscripts: "2-" gives "²⁻". */
export function toSuperscript(text) {
  return replaceCharacters(text, SUPERSCRIPT_CHARACTERS);
}

/** Returns `text` with its digits and signs as Unicode subscripts: "H2O" gives "H₂O". */
export function toSubscript(text) {
  return replaceCharacters(text, SUBSCRIPT_CHARACTERS);
}
