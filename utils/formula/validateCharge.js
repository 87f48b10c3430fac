import { FORMULA_ERROR, MAX_CHARGE } from '../../constants/formula';
import { createFailure } from './createFailure';

const NONMETAL_CATEGORIES = ['nonmetal', 'halogen', 'nobleGas', 'metalloid'];
const BARE_SIGN_PATTERN = /^[-+⁺⁻]$/;
// One symbol, or a bracketed complex, and then a number.
const SINGLE_TERM_PATTERN = /^(?:[A-Z][a-z]?|\(.*\)|.*\])\d+$/;

function isMetal({ element }) {
  return !NONMETAL_CATEGORIES.includes(element.category);
}

/**
 * Digits before a bare sign are a count in NH4+ and MnO4-. They may be the charge in SO42-, Fe3+,
 * [Cu(NH3)4]2+ and a metal's cation: VO2+ is written for both VO²⁺ and VO₂⁺.
 */
function canDigitsBeCharge(digits, { body, charge }, atoms) {
  if (digits === '1') return false;
  return digits.length > 1 || SINGLE_TERM_PATTERN.test(body) || (charge > 0 && atoms.some(isMetal));
}

/** In C-14 the number is a mass number: no atom gains more electrons than it has protons. */
function isIsotope({ body, chargeNotation }, atoms) {
  const { symbol, z } = atoms[0].element;
  return body === symbol && /^-\d+$/.test(chargeNotation) && Number(chargeNotation.slice(1)) > z;
}

/** Fe2++ gives the charge twice, or once after a count. */
function hasTwoNotations({ body, chargeNotation }) {
  return /^[-+]{2,}$/.test(chargeNotation) && SINGLE_TERM_PATTERN.test(body);
}

/** Returns the failure for a charge from `parseSuffix` that is malformed or ambiguous, or null. */
export function validateCharge(suffix, atoms) {
  const { body, charge, chargeNotation, chargeIndex } = suffix;
  if (!chargeNotation) return null;

  if (isIsotope(suffix, atoms)) {
    return createFailure(FORMULA_ERROR.isotope, chargeIndex, chargeNotation.length);
  }
  if (Number.isNaN(charge) || Math.abs(charge) > MAX_CHARGE || hasTwoNotations(suffix)) {
    return createFailure(FORMULA_ERROR.invalidCharge, chargeIndex, chargeNotation.length, {
      max: MAX_CHARGE,
    });
  }
  const digits = BARE_SIGN_PATTERN.test(chargeNotation) ? /\d+$/.exec(body) : null;
  if (digits && canDigitsBeCharge(digits[0], suffix, atoms)) {
    return createFailure(
      FORMULA_ERROR.ambiguousCharge,
      digits.index,
      chargeIndex + 1 - digits.index,
    );
  }
  return null;
}
