// Expected values: CRC Handbook of Chemistry and Physics, tables of solubility products and of
// aqueous solubilities, at 25 °C.
import { SOLUBILITY_ANIONS, SOLUBILITY_CATIONS } from '../../constants/solubility';
import { readTable } from '../../scripts/dataset/readTable';
import { sumTerms } from '../../dev/testing/equationTerms';
import { calculateMolarMass } from '../formula/calculateMolarMass';
import { parseFormula } from '../formula/parseFormula';
import { getSolubilityCell, getSolubilityCells } from './solubility';

const CELLS = getSolubilityCells();

function findCell(formula) {
  return CELLS.find((cell) => cell.formula === formula);
}

test('has 88 distinct salts', () => {
  expect(new Set(CELLS.map((cell) => cell.formula)).size).toBe(88);
});

test('the charge of each ion matches its formula', () => {
  for (const ion of [...SOLUBILITY_CATIONS, ...SOLUBILITY_ANIONS]) {
    expect(parseFormula(ion.formula).charge).toBe(ion.charge);
  }
});

test.each(CELLS)('$formula is a charge-neutral sum of its ions', (cell) => {
  const ionTotal = sumTerms([
    { coefficient: cell.cationCount, formula: cell.cation },
    { coefficient: cell.anionCount, formula: cell.anion },
  ]);
  const { atomCounts } = sumTerms([{ coefficient: 1, formula: cell.formula }]);
  expect(ionTotal).toEqual({ charge: 0, atomCounts });
});

test('the molar masses in the source table match the atomic weights', () => {
  for (const row of readTable('solubility.csv').filter(({ molarMass }) => molarMass !== '')) {
    expect(Number(row.molarMass)).toBeCloseTo(calculateMolarMass(row.formula).total, 1);
  }
});

test('silver chloride is insoluble, with a Ksp of 1.77e-10', () => {
  expect(getSolubilityCell('Ag^+', 'Cl^-')).toMatchObject({
    formula: 'AgCl',
    class: 'insoluble',
    ksp: 1.77e-10,
    kspSource: 'crc',
    molarSolubility: 1.3e-5,
  });
});

test('kspText keeps trailing zeros', () => {
  expect(findCell('PbCl2').kspText).toBe('1.70e-5');
});

test.each([
  ['Ba(OH)2', 'soluble'],
  ['MgF2', 'slight'],
])('the measured solubility of %s makes it %s, whatever its Ksp', (formula, expectedClass) => {
  expect(findCell(formula)).toMatchObject({ class: expectedClass, classBasis: 'measured' });
});

test('zinc sulfide is insoluble although it has no Ksp', () => {
  expect(findCell('ZnS')).toMatchObject({ class: 'insoluble', ksp: null, kspSource: null });
});

test('the salts that do not exist in water have the class reacts', () => {
  const reactingCells = CELLS.filter((cell) => cell.class === 'reacts');
  expect(reactingCells.map((cell) => cell.formula)).toEqual(['MgS', 'CaS', 'CuI2']);
});

test('every sodium salt and every nitrate is soluble', () => {
  const cells = CELLS.filter((cell) => cell.cation === 'Na^+' || cell.anion === 'NO3^-');
  expect(cells.map((cell) => cell.class)).toEqual(Array(18).fill('soluble'));
});

test.each([
  ['PbS', 'its anion is basic'],
  ['ZnCl2', 'its saturated solution is concentrated'],
])('%s has no molar solubility, since %s', (formula) => {
  expect(findCell(formula).molarSolubility).toBeNull();
});
