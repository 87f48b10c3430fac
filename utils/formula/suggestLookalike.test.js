import { suggestLookalike } from './suggestLookalike';

test.each([
  ['H20', 'H2O'],
  ['H20(l)', 'H2O(l)'],
  ['CuSO4·5H20', 'CuSO4·5H2O'],
  ['[Cu(H20)4]SO4·H20', '[Cu(H2O)4]SO4·H2O'],
  ['NaCI', 'NaCl'],
  ['CCI4', 'CCl4'],
  ['MgCI2·6H20', 'MgCl2·6H2O'],
  ['Fe203', 'Fe2O3'],
  ['H202(aq)', 'H2O2(aq)'],
  ['Na20', 'Na2O'],
  ['CUSO4·5H2O', 'CuSO4·5H2O'],
  ['PB(NO3)2', 'Pb(NO3)2'],
  ['SIO2', 'SiO2'],
])('%s may be %s', (formula, expectedFormula) => {
  expect(suggestLookalike(formula).formula).toBe(expectedFormula);
});

test('each kind of typo is named once', () => {
  expect(suggestLookalike('CH2CICH2CI·H20').causes).toEqual(['zero', 'capitalI']);
});

test.each([
  'H2O',
  'NaCl',
  'C9H20',
  'H200',
  'C60',
  'CI4',
  'CH3I',
  'CIr',
  'C20',
  'NI3',
  'PBr3',
  'SiO2',
])('%s has no lookalike', (formula) => {
  expect(suggestLookalike(formula)).toBeNull();
});
