import { balanceEquation } from './balanceEquation';
import { typesetEquation } from './typesetEquation';

test.each([
  ['C3H8 + O2 -> CO2 + H2O', [1, 5, 3, 4]],
  ['MnO4^- + Fe^2+ + H^+ = Mn^2+ + Fe^3+ + H2O', [1, 5, 8, 1, 5, 4]],
  ['MnO4^-+Fe^2++H^+=Mn^2++Fe^3++H2O', [1, 5, 8, 1, 5, 4]],
  ['Cr2O7^2- + H+ + e- → Cr^3+ + H2O', [1, 14, 6, 2, 7]],
  ['CuSO4·5H2O = CuSO4 + H2O', [1, 1, 5]],
  ['(CaSO4)2·H2O + H2O = CaSO4.2H2O', [1, 3, 2]],
  [
    'K4[Fe(CN)6] + KMnO4 + H2SO4 = KHSO4 + Fe2(SO4)3 + MnSO4 + HNO3 + CO2 + H2O',
    [10, 122, 299, 162, 5, 122, 60, 60, 188],
  ],
])('balances %s as %j', (equation, expectedCoefficients) => {
  expect(balanceEquation(equation).coefficients).toEqual(expectedCoefficients);
});

test.each([
  ...['=', '->', '-->', '--->', '=>', '→', '⟶', '＝'].map((arrow) => [
    `H2+O2${arrow}H2O`,
    '2H₂ + O₂ → 2H₂O',
  ]),
  ...['⇌', '<=>', '<->', '⇄'].map((arrow) => [`NO2${arrow}N2O4`, '2NO₂ ⇌ N₂O₄']),
  ['4H2 + 7 O2 = 12H2O', '2H₂ + O₂ → 2H₂O'],
  ['H2 + 1/2 O2 = H2O', '2H₂ + O₂ → 2H₂O'],
  ['H2+0.5O2=H2O', '2H₂ + O₂ → 2H₂O'],
  ['H₂ + ½O₂ → H₂O', '2H₂ + O₂ → 2H₂O'],
  ['H2+ O2\r\n=\u00a0H2O\n', '2H₂ + O₂ → 2H₂O'],
  ['2CuSO4·5H2O = CuSO4 + H2O', 'CuSO₄·5H₂O → CuSO₄ + 5H₂O'],
  ['1 3CdSO4·8H2O = CdSO4 + H2O', '1 3CdSO₄·8H₂O → 3CdSO₄ + 8H₂O'],
  ['Zn + HCl = ZnCl2 + H2↑', 'Zn + 2HCl → ZnCl₂ + H₂'],
  ['Na++Cl-=NaCl', 'Na⁺ + Cl⁻ → NaCl'],
  ['NaCl=Cl-+Na+', 'NaCl → Cl⁻ + Na⁺'],
  ['H+ + OH- -> H2O', 'H⁺ + OH⁻ → H₂O'],
  ['Ca+++2Cl-=CaCl2', 'Ca²⁺ + 2Cl⁻ → CaCl₂'],
  ['Fe+3+3e-=Fe', 'Fe³⁺ + 3e⁻ → Fe'],
  ['Fe+3Cl2=FeCl3', '2Fe + 3Cl₂ → 2FeCl₃'],
  ['Ag+(aq)+Cl-(aq)->AgCl(s)', 'Ag⁺(aq) + Cl⁻(aq) → AgCl(s)'],
  ['NH3+(CH3)3B=NH3B(CH3)3', 'NH₃ + (CH₃)₃B → NH₃B(CH₃)₃'],
  ['Ag++e-->Ag', 'Ag⁺ + e⁻ → Ag'],
  ['Ag^++Cl^-->AgCl', 'Ag⁺ + Cl⁻ → AgCl'],
  ['Ag+ + Cl- --> AgCl', 'Ag⁺ + Cl⁻ → AgCl'],
  ['Cu²⁺+2e⁻→Cu', 'Cu²⁺ + 2e⁻ → Cu'],
  ['Cu^2+ + 2e = Cu', 'Cu²⁺ + 2e⁻ → Cu'],
])('reads %j as %s', (equation, expectedText) => {
  expect(typesetEquation(balanceEquation(equation))).toBe(expectedText);
});

test('describes each species and each side', () => {
  expect(balanceEquation('Cu+2(aq) + e- = Cu')).toEqual({
    ok: true,
    coefficients: [1, 2, 1],
    reactants: [
      { coefficient: 1, formula: 'Cu^2+(aq)', charge: 2, molarMass: 63.546, estimated: false },
      { coefficient: 2, formula: 'e^-', charge: -1, molarMass: 0, estimated: false },
    ],
    products: [{ coefficient: 1, formula: 'Cu', charge: 0, molarMass: 63.546, estimated: false }],
    arrow: '→',
    alternativeEquation: null,
    atomCounts: [{ z: 29, symbol: 'Cu', reactants: 1, products: 1 }],
    charges: { reactants: 0, products: 0 },
  });
});

test.each([
  [' ', { code: 'empty' }, ''],
  [`H2${' '.repeat(496)}=H2`, { code: 'tooLong', max: 500 }, '2'],
  [`${'C+'.repeat(19)}C=He`, { code: 'tooManySpecies', max: 20 }, 'He'],
  ['H2 + O2', { code: 'missingArrow' }, ''],
  ['C = CO -> CO2', { code: 'repeatedArrow' }, '->'],
  ['Na++Cl-->NaCl', { code: 'ambiguousArrow' }, '-->'],
  ['= H2O', { code: 'emptySide', side: 'reactants' }, '='],
  ['H2 + O2 ->', { code: 'emptySide', side: 'products' }, '->'],
  ['H2 + + O2 = H2O', { code: 'emptySpecies' }, '+'],
  ['H2 + O2 + = H2O', { code: 'emptySpecies' }, '+'],
  ['H2 + O2 = + H2O', { code: 'emptySpecies' }, '+'],
  [
    ' H2\u200b + 2 NaXx = H2O',
    { code: 'invalidFormula', formula: 'NaXx', cause: { code: 'unknownSymbol', symbol: 'Xx' } },
    'Xx',
  ],
  ['Fe3+ + e- = Fe', { code: 'invalidFormula', cause: { code: 'ambiguousCharge' } }, '3+'],
  ['H2 + 2 = H2O', { code: 'invalidFormula', cause: { code: 'misplacedNumber' } }, '2'],
  ['H2 = H2O', { code: 'elementOnOneSide', symbol: 'O', z: 8, side: 'products' }, 'H2O'],
  ['H2O = H2O2', { code: 'noSolution' }, ''],
  ['Fe^2+ = Fe^3+', { code: 'chargeNotConserved' }, ''],
  ['H2 + O2 = H2O + H2O2', { code: 'multipleSolutions', solutionCount: 2 }, ''],
  ['CaCO3 + CO = CaO + CO2', { code: 'zeroCoefficient', formula: 'CO' }, 'CO'],
  ['H2O + H2 = H2O2', { code: 'negativeCoefficient', formula: 'H2' }, 'H2'],
  ['H997 + B991 + C983 + N977 + O971 + F967 = HBCNOF', { code: 'coefficientTooLarge' }, ''],
])('rejects %j with %j and marks %j', (equation, expectedError, expectedMark) => {
  const { error } = balanceEquation(equation);
  const mark = equation.slice(error.index, error.index + error.length);
  expect({ ...error, mark }).toMatchObject({ ...expectedError, mark: expectedMark });
});

test.each([
  ['Fe3+ + e- = Fe', ['Fe^3+ + e- = Fe', 'Fe3^+ + e- = Fe']],
  ['2h2 + o2 -> 2h2o', ['2H2 + O2 -> 2H2O']],
  ['H2 + 02 = H2O', ['H2 + O2 = H2O']],
  ['c + o2 = co', ['C + O2 = CO']],
  ['Ba2+ + SO42- = BaSO4', ['Ba^2+ + SO4^2- = BaSO4']],
  ['I2 + I- = I3-', ['I2 + I- = I3^-']],
  ['h2 = o2', ['H2 = O2']],
  ['Na++Cl-->NaCl', ['Na++Cl- -> NaCl', 'Na++Cl -> NaCl']],
])('suggests for %j: %j', (equation, expectedSuggestions) => {
  expect(balanceEquation(equation).error.suggestions).toEqual(expectedSuggestions);
});

test.each([
  ['3CdSO4·8H2O = CdSO4 + H2O', '(CdSO4)3·8H2O = CdSO4 + H2O'],
  ['CaSO4.2H2O = 2 CaSO4.H2O + 3H2O', 'CaSO4.2H2O = (CaSO4)2·H2O + 3H2O'],
  ['CuSO4·5H2O = CuSO4 + 5H2O', null],
])(
  'gives the other reading of a number before a hydrate in %j: %j',
  (equation, expectedEquation) => {
    expect(balanceEquation(equation).alternativeEquation).toBe(expectedEquation);
  },
);

test('suggests nothing when one formula has no correction', () => {
  expect(balanceEquation('h2 + Xx = H2O').error).not.toHaveProperty('suggestions');
});
