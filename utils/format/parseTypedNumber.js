import { DECIMAL_MARKS } from '../../constants/languages';

const NUMBER_PATTERN = /^\+?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const THOUSANDS_GROUP_PATTERN = /^\+?[1-9]\d{0,2}[.,]\d{3}$/;
const SPACE_GROUPED_PATTERN = /^\d{1,3}( \d{3})+([.,]\d+)?$/;
const MIN_MAGNITUDE = 1e-30;
const MAX_MAGNITUDE = 1e30;

/**
 * Reads a non-negative number as people type it. Both "." and "," are decimal marks, because a
 * phone's keypad follows the system and not the app. Returns `{value}` or `{error}`, where `error`
 * is 'empty', 'negative', 'notANumber', 'outOfRange' or 'ambiguousMark' (the other language's mark
 * before exactly three digits, such as "1,250" in English).
 */
export function parseTypedNumber(typedText, language) {
  const normalText = typedText.normalize('NFKC').replace(/−/g, '-').replace(/。/g, '.').trim();
  if (normalText === '') return { error: 'empty' };
  if (/^-\s*[\d.,]/.test(normalText)) return { error: 'negative' };
  if (THOUSANDS_GROUP_PATTERN.test(normalText) && !normalText.includes(DECIMAL_MARKS[language])) {
    return { error: 'ambiguousMark' };
  }

  const ungroupedText = SPACE_GROUPED_PATTERN.test(normalText)
    ? normalText.replace(/ /g, '')
    : normalText;
  const decimalText = ungroupedText.replace(',', '.');
  if (!NUMBER_PATTERN.test(decimalText)) return { error: 'notANumber' };

  const value = Number(decimalText);
  const isZero = !/^[^e]*[1-9]/i.test(decimalText);
  if (!isZero && (value < MIN_MAGNITUDE || value > MAX_MAGNITUDE)) return { error: 'outOfRange' };
  return { value };
}
