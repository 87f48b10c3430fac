import {
  CLASS_BASES,
  KSP_SOURCES,
  SOLUBILITY_CLASSES,
  SOLUBILITY_NOTES,
} from '../../constants/solubility';
import { classifySolubility } from '../../utils/solubility/classifySolubility';
import { getBalancingCounts } from '../../utils/stoichiometry/getBalancingCounts';

const OPTIONAL = { isOptional: true };

// Above this molality, mol/kg of water no longer approximates mol/L of solution.
const MAX_DILUTE_MOL_PER_KG = 1;

// Protonation of these anions, or hydroxo complexes, can raise the solubility far above the value
// that follows from Ksp. That value decides the class, but is not published.
const BASIC_ANIONS = ['OH^-', 'CO3^2-', 'PO4^3-', 'S^2-'];

function formatIonGroup(ion, count) {
  const [group] = ion.formula.split('^');
  if (count === 1) return group;
  const isPolyatomic = group.match(/[A-Z]/g).length > 1;
  return isPolyatomic ? `(${group})${count}` : `${group}${count}`;
}

function readSalt(reader, cation, anion) {
  const [cationCount, anionCount] = getBalancingCounts(cation.charge, anion.charge);
  const neutralFormula = formatIonGroup(cation, cationCount) + formatIonGroup(anion, anionCount);
  const formula = reader.readEnum('formula', [neutralFormula]);
  return { cation: cation.formula, anion: anion.formula, cationCount, anionCount, formula };
}

function readKsp(reader) {
  const ksp = reader.readNumber('ksp', { min: 1e-60, max: 1, isOptional: true });
  const kspSource = reader.readEnum('kspSource', KSP_SOURCES, { isOptional: ksp === null });
  if (ksp === null && kspSource !== null) reader.throwFieldError('ksp', 'the value is missing');
  return { ksp, kspText: reader.readText('ksp', OPTIONAL), kspSource };
}

function getExpectedBasis({ gramsPer100gWater, ksp }) {
  if (gramsPer100gWater !== null) return 'measured';
  return ksp === null ? 'qualitative' : 'ksp';
}

/** Returns `{molPerL, isReliable}` for a cell whose classBasis is 'measured' or 'ksp'. */
function estimateSolubility(reader, cell) {
  if (cell.classBasis === 'measured') {
    const molarMass = reader.readNumber('molarMass', { min: 10, max: 1000 });
    const molPerKg = (cell.gramsPer100gWater * 10) / molarMass;
    return { molPerL: molPerKg, isReliable: molPerKg <= MAX_DILUTE_MOL_PER_KG };
  }
  // Ksp = (m·s)^m × (n·s)^n for a salt of m cations and n anions.
  const { cationCount: m, anionCount: n } = cell;
  const molPerL = (cell.ksp / (m ** m * n ** n)) ** (1 / (m + n));
  return { molPerL, isReliable: !BASIC_ANIONS.includes(cell.anion) };
}

/** Returns the cell of one row, after checking its formula, its class and the basis of its class. */
export function readSolubilityCell(reader, cation, anion) {
  const cell = {
    ...readSalt(reader, cation, anion),
    class: reader.readEnum('class', SOLUBILITY_CLASSES),
    classBasis: reader.readEnum('classBasis', CLASS_BASES),
    ...readKsp(reader),
    gramsPer100gWater: reader.readNumber('gramsPer100gWater', {
      min: 1e-6,
      max: 1000,
      isOptional: true,
    }),
    molarSolubility: null,
    note: reader.readEnum('note', SOLUBILITY_NOTES, {
      isOptional: reader.readText('class') !== 'reacts',
    }),
  };
  const expectedBasis = getExpectedBasis(cell);
  if (cell.classBasis !== expectedBasis) {
    reader.throwFieldError('classBasis', `the row's values require "${expectedBasis}"`);
  }
  if (cell.classBasis === 'qualitative') return cell;

  const { molPerL, isReliable } = estimateSolubility(reader, cell);
  const molarSolubility = Number(molPerL.toPrecision(2));
  const expectedClass = classifySolubility(molPerL);
  if (cell.class !== expectedClass) {
    reader.throwFieldError('class', `${molarSolubility} mol/L requires "${expectedClass}"`);
  }
  return isReliable ? { ...cell, molarSolubility } : cell;
}
