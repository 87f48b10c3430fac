import { ARROW, EQUATION_ERROR } from '../../constants/formula';
import { createFailure } from '../formula/createFailure';

const ARROW_PATTERN = /<(?:=+|-+)>|[⇌⇋⇄⇆↔⟷]|-+>|=+>?|[→⟶⇒➔➝➞]/g;
const EQUILIBRIUM_PATTERN = /[<⇌⇋⇄⇆↔⟷]/;
// A caret form without its sign, or an electron without its sign.
const UNSIGNED_CHARGE_PATTERN = /(?:\^\d*|[⁰¹²³⁴-⁹]|(?:^|[^A-Z])e)$/;
// A minus sign, a caret, a superscript sign, or a plus sign that no species follows.
const CHARGE_PATTERN = /[-^⁺⁻]|\+\d* *(?:\+|\([a-z]|$)/;

/** In "X-->" the first dash is either the charge of X or part of the arrow. */
function resolveLongArrow(before, length, after) {
  const index = before.length;
  if (UNSIGNED_CHARGE_PATTERN.test(before)) {
    return { index: index + 1, length: length - 1, arrow: ARROW.forward };
  }
  // A charge can only balance against another one.
  const hasOtherCharge = CHARGE_PATTERN.test(before) || CHARGE_PATTERN.test(after);
  if (hasOtherCharge && /[A-Za-z\d₀-₉)\]]$/.test(before) && !/\([a-z]+\)$/.test(before)) {
    return createFailure(EQUATION_ERROR.ambiguousArrow, index, length, {
      suggestions: [`${before}- -> ${after.trim()}`, `${before} -> ${after.trim()}`],
    });
  }
  return { index, length, arrow: ARROW.forward };
}

/** Finds the one arrow of a normalized equation. Returns a failure or `{index, length, arrow}`. */
export function findArrow(text) {
  const [match, secondMatch] = Array.from(text.matchAll(ARROW_PATTERN));
  if (!match) return createFailure(EQUATION_ERROR.missingArrow, 0, 0);
  if (secondMatch) {
    return createFailure(EQUATION_ERROR.repeatedArrow, secondMatch.index, secondMatch[0].length);
  }

  const { 0: notation, index } = match;
  const { length } = notation;
  if (notation.startsWith('--')) {
    return resolveLongArrow(text.slice(0, index), length, text.slice(index + length));
  }
  const arrow = EQUILIBRIUM_PATTERN.test(notation) ? ARROW.equilibrium : ARROW.forward;
  return { index, length, arrow };
}
