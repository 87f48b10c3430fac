import {
  FORMULA_ERROR,
  HYDRATE_DOT,
  MAX_ATOM_COUNT,
  MAX_FORMULA_LENGTH,
} from '../../constants/formula';
import { countAtoms } from './countAtoms';
import { createFailure } from './createFailure';
import { formatCharge, formatState } from './formatSuffix';
import { parseSuffix } from './parseSuffix';
import { TOKEN, tokenizeFormula } from './tokenizeFormula';
import { validateCharge } from './validateCharge';
import { validateTokens } from './validateTokens';

const ELECTRON = 'e';

function validateLength(text) {
  if (text === '') return createFailure(FORMULA_ERROR.empty, 0, 0);
  // The caret is not counted, so that the canonical form of an accepted formula is accepted too.
  const maxLength = MAX_FORMULA_LENGTH + (text.includes('^') ? 1 : 0);
  if (text.length <= maxLength) return null;
  return createFailure(FORMULA_ERROR.tooLong, maxLength, text.length - maxLength, {
    max: MAX_FORMULA_LENGTH,
  });
}

function validateAtomCount(atoms, body) {
  const atomCount = atoms.reduce((sum, { count }) => sum + count, 0);
  if (atomCount <= MAX_ATOM_COUNT) return null;
  return createFailure(FORMULA_ERROR.tooManyAtoms, 0, body.length, { max: MAX_ATOM_COUNT });
}

function joinTokens(tokens) {
  return tokens.reduce(
    (body, { type, text }) => body + (type === TOKEN.separator ? HYDRATE_DOT : text),
    '',
  );
}

function createResult(atoms, body, charge, state) {
  const caretCharge = charge === 0 ? '' : `^${formatCharge(charge)}`;
  const canonicalFormula = body + caretCharge + formatState(state);
  return { ok: true, atoms, body, charge, state, canonicalFormula };
}

/** The grammar behind `parseFormula`: takes normalized text, and its errors have no suggestions. */
export function parseNormalizedFormula(text) {
  const suffix = validateLength(text) ?? parseSuffix(text);
  if (suffix.error) return suffix;

  const { body, charge, state } = suffix;
  if (body === '') return createFailure(FORMULA_ERROR.noAtoms, 0, text.length);
  if (body === ELECTRON && (charge === -1 || charge === 0)) {
    return createResult([], ELECTRON, -1, state);
  }

  const tokens = tokenizeFormula(body);
  const syntaxFailure = validateTokens(tokens, body);
  if (syntaxFailure) return syntaxFailure;

  const atoms = countAtoms(tokens);
  return (
    validateCharge(suffix, atoms) ??
    validateAtomCount(atoms, body) ??
    createResult(atoms, joinTokens(tokens), charge, state)
  );
}
