import { FORMULA_ERROR } from '../../constants/formula';
import { createFailure } from './createFailure';

const STATE_PATTERN = /\( *(aq|[slg]) *\)$/i;
const SIGN_OR_CARET_PATTERN = /[-+^⁺⁻]/;
// A caret form (^2-), a superscript form (²⁻) or a form that starts with its sign (-, --, -2).
const CHARGE_PATTERN = /(?:\^ *[-+\d]*|[⁰¹²³⁴-⁹⁺⁻][-+⁰¹²³⁴-⁹⁺⁻]*|[-+][-+\d]*)$/;
// In "SO4 2-" and "SO₄2-" the count has ended, so the last digit is the charge.
const CHARGE_AFTER_COUNT_PATTERN = /(?:\d +|[₀-₉] *)(\d[-+])$/;

/** Returns the charge that `notation` stands for, in elementary charges, or NaN. */
function parseCharge(notation) {
  // NFKC turns a superscript minus into U+2212.
  const text = notation.normalize('NFKC').replace(/−/g, '-').replace(/[\^ ]/g, '');
  const sign = text.includes('-') ? -1 : 1;
  if (/^(?:\++|-+)$/.test(text)) return sign * text.length;
  if (/^(?:[1-9]\d*[-+]|[-+][1-9])$/.test(text)) return sign * Number(text.replace(/[-+]/, ''));
  return NaN;
}

function findChargeNotation(text) {
  if (!SIGN_OR_CARET_PATTERN.test(text)) return '';
  return CHARGE_AFTER_COUNT_PATTERN.exec(text)?.[1] ?? CHARGE_PATTERN.exec(text)?.[0] ?? '';
}

/**
 * Reads the state and the charge from the end of normalized text. Returns a failure or
 * `{body, charge, chargeNotation, chargeIndex, state}`, where `body` is the text before them
 * and `charge` is NaN if its notation is malformed.
 */
export function parseSuffix(text) {
  const stateMatch = text.endsWith(')') ? STATE_PATTERN.exec(text) : null;
  const state = stateMatch ? stateMatch[1] : null;
  // "(S)" would otherwise add a sulfur atom.
  if (state && state !== state.toLowerCase()) {
    return createFailure(FORMULA_ERROR.uppercaseState, stateMatch.index, stateMatch[0].length);
  }

  const species = stateMatch ? text.slice(0, stateMatch.index).trimEnd() : text;
  const chargeNotation = findChargeNotation(species);
  const chargeIndex = species.length - chargeNotation.length;
  const charge = chargeNotation ? parseCharge(chargeNotation) : 0;
  const body = species.slice(0, chargeIndex).trimEnd();
  return { body, charge, chargeNotation, chargeIndex, state };
}
