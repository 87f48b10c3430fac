import { FORMULA_ERROR, HYDRATE_DOT, MAX_SUGGESTION_COUNT } from '../../constants/formula';
import { parseNormalizedFormula } from './parseNormalizedFormula';
import { suggestCapitalizations } from './suggestCapitalizations';

// "fe3+" needs two corrections: the capital, then the caret.
const MAX_CORRECTION_COUNT = 3;

function getChargeReadings(notation) {
  const digits = notation.match(/\d+/)[0];
  const sign = /[+⁺]/.test(notation) ? '+' : '-';
  return [`${digits.slice(0, -1)}^${digits.slice(-1)}${sign}`, `${digits}^${sign}`];
}

/** Returns what may replace the space before a number: nothing (H 2 O) or a dot (CuSO4 5H2O). */
function getJoiners(before, after) {
  if (/^ *H[2₂]O/.test(after)) return [HYDRATE_DOT];
  // Joining "H2 2" would make up the count 22.
  return /[\d₀-₉] +$/.test(before) ? [] : [''];
}

/** Returns the readings of the lowercase letter that starts `rest`, which follows `before`. */
function getLowercaseReadings(before, rest) {
  // The "x" of "CuSO4 x 5 H2O" is a multiplication sign, and "(ac)" is Spanish for "(aq)".
  if (/^x *\d/.test(rest)) return [before + rest.replace('x', HYDRATE_DOT)];
  if (before.endsWith('(') && rest === 'ac)') return [`${before}aq)`];
  // The "n" of (C2H4)n and Fe2O3·nH2O is an unknown count, not nitrogen.
  if (/[)\]·] *$/.test(before) && /^n *(?:$|H[2₂]O)/.test(rest)) return [];
  return suggestCapitalizations(before + rest);
}

/** Returns the texts that may remove `error` from `text`, likeliest first. */
function getCandidates(text, { code, index, length }) {
  const before = text.slice(0, index);
  const marked = text.slice(index, index + length);
  const after = text.slice(index + length);
  const replaceMarked = (replacement) => before + replacement + after;

  switch (code) {
    case FORMULA_ERROR.lowercaseSymbol:
      return getLowercaseReadings(before, marked + after);
    case FORMULA_ERROR.unknownSymbol:
      return suggestCapitalizations(text);
    case FORMULA_ERROR.ambiguousCharge:
      return getChargeReadings(marked).map(replaceMarked);
    case FORMULA_ERROR.leadingZero:
    case FORMULA_ERROR.countOutOfRange:
      return /^[1-9]*0[1-9]*$/.test(marked) ? [replaceMarked(marked.replace('0', 'O'))] : [];
    case FORMULA_ERROR.fractionalCount:
      // Al2O3.2SiO2 may be two compounds. Fe2.5O4 is not, and a count of 1 is never written.
      return /^(?:[2-9]|[1-9]\d+)\./.test(marked) && /[A-Z].*[A-Z]/.test(after)
        ? [replaceMarked(marked.replace('.', HYDRATE_DOT))]
        : [];
    case FORMULA_ERROR.spaceBeforeNumber:
      return getJoiners(before, after).map((joiner) => before.trimEnd() + joiner + marked + after);
    case FORMULA_ERROR.superscriptCount:
      return /\d$/.test(before) ? [] : [replaceMarked(marked.normalize('NFKC'))];
    case FORMULA_ERROR.uppercaseState:
      return [replaceMarked(marked.toLowerCase())];
    case FORMULA_ERROR.leadingCoefficient:
    case FORMULA_ERROR.oxidationState:
      return [(before.trimEnd() + after).trim()];
    default:
      return [];
  }
}

function findValidFormulas(text, error, correctionCount) {
  return getCandidates(text, error).flatMap((candidate) => {
    const result = parseNormalizedFormula(candidate);
    if (result.ok) return [result.canonicalFormula];
    if (correctionCount === MAX_CORRECTION_COUNT) return [];
    return findValidFormulas(candidate, result.error, correctionCount + 1);
  });
}

/** Returns valid formulas that the normalized `text`, rejected with `error`, may have meant. */
export function suggestFormulas(text, error) {
  return Array.from(new Set(findValidFormulas(text, error, 1))).slice(0, MAX_SUGGESTION_COUNT);
}
