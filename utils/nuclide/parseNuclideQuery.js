import { MAX_NUCLIDE_QUERY_LENGTH, NAMED_NUCLIDES } from '../../constants/nuclides';
import { getElements } from '../dataset/elements';
import { getIsotopes, getNuclide } from '../dataset/nuclides';
import { foldText } from '../search/foldText';

// Spaces, dashes, the minus sign, the caret of "^238U", and the long-vowel mark that a Japanese
// keyboard types for a hyphen.
const SEPARATORS = /[\s\-\u2010-\u2015\u2212^ー]/g;
const QUERY_PATTERN = /^(\D*)(\d*)(\D*)$/;
const ISOMER_MARK = 'm';

let zByName;

function normalizeName(text) {
  return foldText(text).replace(SEPARATORS, '');
}

function createNameIndex() {
  return new Map(
    getElements().flatMap(({ z, symbol, names, aliases }) => {
      const spellings = [symbol, ...Object.values(names), ...Object.values(aliases).flat()];
      return spellings.map((spelling) => [normalizeName(spelling), z]);
    }),
  );
}

function findAtomicNumber(name) {
  zByName ??= createNameIndex();
  return zByName.get(name);
}

function findNamedNuclide(name) {
  return NAMED_NUCLIDES.find(({ names }) => names.map(normalizeName).includes(name));
}

/** Separates the isomer mark of "Tc-99m" or "99mTc" from the name. "99mo" is molybdenum. */
function splitIsomerMark(prefix, suffix) {
  if (prefix !== '') return { name: prefix, isIsomer: suffix === ISOMER_MARK };
  const isIsomer =
    !findAtomicNumber(suffix) &&
    suffix.startsWith(ISOMER_MARK) &&
    findAtomicNumber(suffix.slice(1)) !== undefined;
  return { name: isIsomer ? suffix.slice(1) : suffix, isIsomer };
}

function createError(code, details) {
  return { error: { code, ...details } };
}

function resolveNuclide(z, massNumber, isIsomer) {
  if (!getNuclide(z, massNumber)) {
    const isotopes = getIsotopes(z);
    return createError('unknownNuclide', {
      z,
      minMassNumber: isotopes[0].massNumber,
      maxMassNumber: isotopes[isotopes.length - 1].massNumber,
    });
  }
  return isIsomer ? createError('isomer', { z, massNumber }) : { z, massNumber };
}

/**
 * Reads a nuclide as people type it (U-238, 238U, ²³⁸U, carbon-14, ウラン238, tritium).
 *
 * Returns `{z, massNumber}` of a known ground state, or `{error: {code, …}}` with one of the codes
 * `empty`, `tooLong` (maxLength), `malformed`, `missingElement`, `unknownElement`,
 * `missingMassNumber` (z), `unknownNuclide` (z, minMassNumber, maxMassNumber) and
 * `isomer` (z, massNumber).
 */
export function parseNuclideQuery(text) {
  if (text.length > MAX_NUCLIDE_QUERY_LENGTH) {
    return createError('tooLong', { maxLength: MAX_NUCLIDE_QUERY_LENGTH });
  }
  const query = foldText(text);
  if (query === '') return createError('empty');

  const match = QUERY_PATTERN.exec(query);
  if (!match) return createError('malformed');
  const [prefix, digits, suffix] = match.slice(1).map(normalizeName);
  const { name, isIsomer } = splitIsomerMark(prefix, suffix);
  if (prefix !== '' && suffix !== '' && !isIsomer) return createError('malformed');
  if (name === '') return createError('missingElement');

  const namedNuclide = digits === '' && findNamedNuclide(name);
  if (namedNuclide) return { z: namedNuclide.z, massNumber: namedNuclide.massNumber };

  const z = findAtomicNumber(name);
  if (!z) return createError('unknownElement');
  if (digits === '') return createError('missingMassNumber', { z });
  return resolveNuclide(z, Number(digits), isIsomer);
}
