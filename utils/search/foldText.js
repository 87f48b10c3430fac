// Only the block of Latin accents: Japanese voicing marks (バ against ハ) tell words apart.
const LATIN_ACCENTS = /[\u0300-\u036F]/g;
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200D\u2060\uFEFF]/g;
const HIRAGANA = /[ぁ-ゖ]/g;
const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

function convertToKatakana(hiraganaCharacter) {
  return String.fromCharCode(hiraganaCharacter.charCodeAt(0) + KATAKANA_OFFSET);
}

/**
 * Returns the form in which typed text is compared: trimmed, lower case, normal width, without
 * Latin accents, and with hiragana as katakana.
 */
export function foldText(text) {
  return text
    .normalize('NFKD')
    .replace(LATIN_ACCENTS, '')
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(HIRAGANA, convertToKatakana)
    .toLowerCase()
    .trim();
}
