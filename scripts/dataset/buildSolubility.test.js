import { buildSolubility } from './buildSolubility';
import { readTable } from './readTable';

const ROWS = readTable('solubility.csv');

function replaceFields(formula, fields) {
  return ROWS.map((row) => (row.formula === formula ? { ...row, ...fields } : row));
}

test.each([
  ['AgCl', { cation: 'K^+' }, 'row K^+ Cl^-, field cation'],
  ['CaCl2', { formula: 'CaCl' }, 'row Ca^2+ Cl^-, field formula'],
  ['AgCl', { ksp: '1.77e10' }, 'row Ag^+ Cl^-, field ksp:'],
  ['AgCl', { ksp: '' }, 'row Ag^+ Cl^-, field ksp:'],
  ['AgCl', { kspSource: '' }, 'row Ag^+ Cl^-, field kspSource'],
  ['AgCl', { class: 'slight' }, 'field class: 0.000013 mol/L requires "insoluble"'],
  ['PbCl2', { class: 'soluble' }, 'field class: 0.039 mol/L requires "slight"'],
  ['PbCl2', { classBasis: 'ksp' }, 'row Pb^2+ Cl^-, field classBasis'],
  ['PbCl2', { molarMass: '' }, 'row Pb^2+ Cl^-, field molarMass'],
  ['CuI2', { note: '' }, 'row Cu^2+ I^-, field note'],
])('rejects %s with %j', (formula, fields, expectedMessage) => {
  expect(() => buildSolubility(replaceFields(formula, fields))).toThrow(expectedMessage);
});

test('rejects a missing ion pair', () => {
  expect(() => buildSolubility(ROWS.slice(1))).toThrow(/row Na\^\+ NO3\^-.*found 0/);
});

test('rejects a duplicate ion pair', () => {
  expect(() => buildSolubility([...ROWS, ROWS[0]])).toThrow(/row Na\^\+ NO3\^-.*found 2/);
});
