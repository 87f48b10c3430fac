// A Korean input method shows the next syllable's first consonant as the final of this one (낱 on
// the way to 나트), so finals become initials. Indexed from U+11A8; a cluster is two keys.
const FIRST_FINAL_CODE = 0x11a8;
const FINAL_CONSONANTS = /[\u11A8-\u11C2]/g;
const FINAL_CONSONANT_KEYS =
  'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ'.split(
    ' ',
  );

const COMPOUND_VOWEL_KEYS = {
  ㅘ: 'ㅗㅏ',
  ㅙ: 'ㅗㅐ',
  ㅚ: 'ㅗㅣ',
  ㅝ: 'ㅜㅓ',
  ㅞ: 'ㅜㅔ',
  ㅟ: 'ㅜㅣ',
  ㅢ: 'ㅡㅣ',
};

// A flick keyboard enters the full-size kana first. In Unicode it follows its small form.
const SMALL_KANA = /[ァィゥェォッャュョ]/g;
// Romaji input shows the consonants of the next kana as Latin letters (テt on the way to テツ).
const PENDING_ROMAJI = /([ァ-ヶー])[a-z]{1,3}$/;

function splitCompoundVowels(text) {
  return Object.entries(COMPOUND_VOWEL_KEYS).reduce(
    (result, [vowel, keys]) => result.replaceAll(vowel.normalize('NFKD'), keys),
    text,
  );
}

/**
 * Returns folded Korean or Japanese text as a sequence of keys, so that text which an input method
 * is still composing is a prefix of the finished word.
 */
export function getKeystrokes(foldedText) {
  const decomposedText = foldedText.replace(PENDING_ROMAJI, '$1').normalize('NFD');
  return splitCompoundVowels(decomposedText)
    .replace(
      FINAL_CONSONANTS,
      (jamo) => FINAL_CONSONANT_KEYS[jamo.charCodeAt(0) - FIRST_FINAL_CODE],
    )
    .replace(SMALL_KANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + 1))
    .normalize('NFKD');
}
