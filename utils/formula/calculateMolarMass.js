import { FORMULA_ERROR } from '../../constants/formula';
import { createFailure } from './createFailure';
import { parseFormula } from './parseFormula';
import { sumAtomicMasses } from './sumAtomicMasses';

/**
 * Returns `{error}`, described at FORMULA_ERROR, or `{ok: true}` with:
 * - `total`, in g/mol and not rounded; `charge` and `state` do not change it
 * - `rows`: `[{z, symbol, count, mass, massPct}]` in order of first appearance, `mass` in g/mol
 * - `estimated`: whether an element has only the mass number of its most stable isotope
 * - `canonicalFormula`: the spelling that all spellings of this formula share
 */
export function calculateMolarMass(formula) {
  const parsed = parseFormula(formula);
  if (parsed.error) return parsed;

  const { atoms, canonicalFormula, charge, state } = parsed;
  if (atoms.length === 0) return createFailure(FORMULA_ERROR.noAtoms, 0, formula.length);

  const total = sumAtomicMasses(atoms);
  const rows = atoms.map((atom) => {
    const { element, count } = atom;
    const mass = sumAtomicMasses([atom]);
    return { z: element.z, symbol: element.symbol, count, mass, massPct: (mass / total) * 100 };
  });
  const estimated = atoms.some(({ element }) => element.massIsBracketed);
  return { ok: true, total, rows, estimated, canonicalFormula, charge, state };
}
