import { parseFormula } from './parseFormula';

function getCounts(formula) {
  const { atoms } = parseFormula(formula);
  return Object.fromEntries(atoms.map(({ element, count }) => [element.symbol, count]));
}

test.each([
  ['CO', { C: 1, O: 1 }],
  ['Co', { Co: 1 }],
  ['H999', { H: 999 }],
  ['CH3COOH', { C: 2, H: 4, O: 2 }],
  ['K4[Fe(CN)6]', { K: 4, Fe: 1, C: 6, N: 6 }],
  ['((((H2)2)2)2)2', { H: 32 }],
  ['P(S)Cl3', { P: 1, S: 1, Cl: 3 }],
  ['3CdSO4·8H2O', { Cd: 3, S: 3, O: 20, H: 16 }],
  ['K2SO4·Al2(SO4)3·24H2O', { K: 2, S: 4, O: 40, Al: 2, H: 48 }],
  ['CaO·2(NH4)Cl·H2O', { Ca: 1, O: 2, N: 2, H: 10, Cl: 2 }],
  ['BF3.NH3', { B: 1, F: 3, N: 1, H: 3 }],
  ['Al₂O₃.2SiO₂', { Al: 2, O: 7, Si: 2 }],
  ['SO4 2-', { S: 1, O: 4 }],
  ['SO₄2-', { S: 1, O: 4 }],
  ['Al(OH)4-', { Al: 1, O: 4, H: 4 }],
  ['e-', {}],
])('counts the atoms of %s', (formula, expectedCounts) => {
  expect(getCounts(formula)).toEqual(expectedCounts);
});

test.each([
  [' H2SO4 ', 'H2SO4'],
  ['H₂SO₄', 'H2SO4'],
  ['Ｈ２ＳＯ４', 'H2SO4'],
  ['H2SO4\r\n', 'H2SO4'],
  ['\ufeffH2\u200bSO4\u00a0', 'H2SO4'],
  ['\u041d2S\u041e4', 'H2SO4'],
  ['Ca （OH）2', 'Ca(OH)2'],
  ['K3「Fe(CN)6」', 'K3[Fe(CN)6]'],
  ['CuSO4*5H2O', 'CuSO4·5H2O'],
  ['CuSO4.5H2O', 'CuSO4·5H2O'],
  ['CuSO4.5H2O(s)', 'CuSO4·5H2O(s)'],
  ['CuSO4\u3000×\u202f5 H2O', 'CuSO4·5H2O'],
  ['NaCl (aq)', 'NaCl(aq)'],
  ['Cl-', 'Cl^-'],
  ['Cl1-', 'Cl1^-'],
  ['NH4+', 'NH4^+'],
  ['MnO4−', 'MnO4^-'],
  ['SO₄²⁻', 'SO4^2-'],
  ['SO4²-', 'SO4^2-'],
  ['SO4-2', 'SO4^2-'],
  ['SO4^-2', 'SO4^2-'],
  ['SO4--', 'SO4^2-'],
  ['O-2', 'O^2-'],
  ['O₂-', 'O2^-'],
  ['Fe+3(aq)', 'Fe^3+(aq)'],
  ['e⁻', 'e^-'],
])('spells %j as %s', (formula, expectedFormula) => {
  expect(parseFormula(formula).canonicalFormula).toBe(expectedFormula);
});

test('accepts the canonical form of a 100-character ion', () => {
  const { canonicalFormula } = parseFormula(`${'C'.repeat(99)}+`);
  expect(parseFormula(canonicalFormula).ok).toBe(true);
});

test.each([
  ['', 'empty', ''],
  [' \u200b\n', 'empty', ''],
  [`${'C'.repeat(100)}H`, 'tooLong', 'H'],
  ['NaXx2', 'unknownSymbol', 'Xx'],
  ['D2O', 'unknownSymbol', 'D'],
  ['CuSO4.5h2o', 'lowercaseSymbol', 'h'],
  ['Nacl', 'lowercaseSymbol', 'cl'],
  ['H2O!', 'unexpectedCharacter', '!'],
  ['H2O💧', 'unexpectedCharacter', '💧'],
  [' \u200bＨ２\u200bO！', 'unexpectedCharacter', '！'],
  ['H2O\nNaCl', 'multipleLines', '\n'],
  ['(aq)', 'noAtoms', '(aq)'],
  ['(H]', 'unbalancedBrackets', ']'],
  ['Ca(OH2', 'unbalancedBrackets', '('],
  ['Ca(OH2·H2O', 'unbalancedBrackets', '('],
  ['H)(O', 'unbalancedBrackets', ')'],
  ['()', 'emptyGroup', '()'],
  ['(((([H]))))', 'nestingTooDeep', '['],
  ['H0', 'countOutOfRange', '0'],
  ['H1000', 'countOutOfRange', '1000'],
  ['CuSO4·0H2O', 'countOutOfRange', '0'],
  ['C02', 'leadingZero', '0'],
  ['Fe0.95O', 'fractionalCount', '0.95'],
  ['Fe0,95O', 'fractionalCount', '0,95'],
  ['Fe₁.₅O', 'fractionalCount', '₁.₅'],
  ['K2CO3·1.5H2O', 'fractionalCount', '1.5'],
  ['CaSO4.0.5H2O', 'fractionalCount', '4.0'],
  ['CaSO4·1/2H2O', 'fractionalCount', '1/2'],
  ['CaSO4·½H2O', 'fractionalCount', '½'],
  ['2H2O', 'leadingCoefficient', '2'],
  ['H2 2', 'spaceBeforeNumber', '2'],
  ['H₂3', 'misplacedNumber', '3'],
  ['(2H)', 'misplacedNumber', '2'],
  ['CuSO4·5', 'misplacedNumber', '5'],
  ['H²O', 'superscriptCount', '²'],
  ['(((H999)999)999)2', 'tooManyAtoms', '(((H999)999)999)2'],
  ['H2O·', 'emptyPart', '·'],
  ['*H2O', 'emptyPart', '*'],
  ['NaCl·*H2O', 'emptyPart', '*'],
  ['(CuSO4·5H2O)2', 'separatorInGroup', '·'],
  ['Fe3+', 'ambiguousCharge', '3+'],
  ['Fe3⁺', 'ambiguousCharge', '3⁺'],
  ['SO42-(aq)', 'ambiguousCharge', '42-'],
  ['Fe^3', 'invalidCharge', '^3'],
  ['Na+-', 'invalidCharge', '+-'],
  ['NaCl-35', 'invalidCharge', '-35'],
  ['Fe2++', 'invalidCharge', '++'],
  ['Fe^100+', 'invalidCharge', '^100+'],
  ['CuSO4-5H2O', 'misplacedCharge', '-'],
  ['NaCl(S)', 'uppercaseState', '(S)'],
  ['Na(s)Cl', 'misplacedState', '(s)'],
  ['Fe(III)Cl3', 'oxidationState', '(III)'],
  ['C-14', 'isotope', '-14'],
  ['¹⁴CO2', 'isotope', '¹⁴'],
])('rejects %j as %s and marks %j', (formula, expectedCode, expectedMark) => {
  const { code, index, length } = parseFormula(formula).error;
  expect([code, formula.slice(index, index + length)]).toEqual([expectedCode, expectedMark]);
});

test('names the unknown symbol', () => {
  expect(parseFormula('NaXx').error).toEqual({
    code: 'unknownSymbol',
    index: 2,
    length: 2,
    symbol: 'Xx',
  });
});

test.each([
  ['h2o', ['H2O']],
  ['nacl', ['NaCl']],
  ['NACL', ['NaCl']],
  ['nacl(aq)', ['NaCl(aq)']],
  ['co', ['CO', 'Co']],
  ['no', ['NO', 'No']],
  ['hno3', ['HNO3']],
  ['caco3', ['CaCO3', 'CaCo3']],
  ['sio2', ['SiO2', 'SIO2']],
  ['Fe3+', ['Fe^3+', 'Fe3^+']],
  ['fe 3+', ['Fe^3+', 'Fe3^+']],
  ['SO42-', ['SO4^2-', 'SO42^-']],
  ['[Cu(NH3)4]2+', ['[Cu(NH3)4]^2+', '[Cu(NH3)4]2^+']],
  ['VO2+', ['VO^2+', 'VO2^+']],
  ['C60-', ['C60^-']],
  ['C02', ['CO2']],
  ['C6H1206', ['C6H12O6']],
  ['2H2O', ['H2O']],
  ['H 2 O', ['H2O']],
  ['CuSO4 5H2O', ['CuSO4·5H2O']],
  ['Al2O3.2SiO2', ['Al2O3·2SiO2']],
  ['H²O', ['H2O']],
  ['NaCl(AQ)', ['NaCl(aq)']],
  ['Fe(III)Cl3', ['FeCl3']],
  ['CuSO4 x 5 H2O', ['CuSO4·5H2O']],
  ['NaOH(ac)', ['NaOH(aq)']],
])('suggests for %j: %j', (formula, expectedSuggestions) => {
  expect(parseFormula(formula).error.suggestions).toEqual(expectedSuggestions);
});

test.each(['H2 2', 'H1000', 'Fe2.5O4', 'K2CO3·1.5H2O', 'xyz', '(C2H4)n', 'Fe2O3·nH2O'])(
  'suggests nothing for %j',
  (formula) => {
    expect(parseFormula(formula).error).not.toHaveProperty('suggestions');
  },
);
