import { FORMULA_ERROR } from '../../constants/formula';
import { LANGUAGES } from '../../constants/languages';
import { getTranslator } from '../dataset/translations';
import { calculateMolarMass } from './calculateMolarMass';
import { getFormulaErrorMessage } from './getFormulaErrorMessage';

const INPUTS_BY_CODE = {
  empty: '',
  tooLong: 'H'.repeat(101),
  unknownSymbol: 'Xx',
  lowercaseSymbol: 'h2o',
  unexpectedCharacter: 'H2O!',
  multipleLines: 'H\nO',
  noAtoms: '(aq)',
  unbalancedBrackets: '(H]',
  emptyGroup: '()',
  nestingTooDeep: '(((((H)))))',
  countOutOfRange: 'H1000',
  leadingZero: 'C02',
  fractionalCount: 'Fe0.95O',
  leadingCoefficient: '2H2O',
  spaceBeforeNumber: 'H2 2',
  misplacedNumber: '(2H)',
  superscriptCount: 'H²O',
  tooManyAtoms: '(((H999)999)999)999',
  emptyPart: 'H2O·',
  separatorInGroup: '(CuSO4·5H2O)2',
  ambiguousCharge: 'Fe3+',
  invalidCharge: 'Fe^3',
  misplacedCharge: 'Na+Cl-',
  uppercaseState: 'NaCl(S)',
  misplacedState: 'Na(s)Cl',
  oxidationState: 'Fe(III)Cl3',
  isotope: 'C-14',
};

function getMessage(formula, language = 'en') {
  return getFormulaErrorMessage(
    calculateMolarMass(formula).error,
    getTranslator(language),
    language,
  );
}

test('the inputs cause every error code', () => {
  const codes = Object.values(INPUTS_BY_CODE).map((input) => calculateMolarMass(input).error.code);
  expect(codes).toEqual(Object.values(FORMULA_ERROR));
});

describe.each(LANGUAGES)('in %s', (language) => {
  const messages = Object.values(INPUTS_BY_CODE).map((input) => getMessage(input, language));

  test('no message lacks its text or a parameter', () => {
    expect(messages.filter((message) => /\[missing|undefined|%\{/.test(message))).toEqual([]);
  });

  test('each code has a message of its own', () => {
    expect(new Set(messages).size).toBe(messages.length);
  });
});

test.each([
  ['Xx', 'Unknown symbol Xx'],
  ['Ca(OH2', 'Unbalanced brackets'],
  ['H0', 'Count must be 1–999'],
  [' ', 'Formula is empty'],
  ['H$', 'A formula can’t contain “$”'],
  ['(((H999)999)999)999', 'A formula can have at most 1\u00A0×\u00A010⁹ atoms'],
])('"%s" gives "%s"', (formula, expectedMessage) => {
  expect(getMessage(formula)).toBe(expectedMessage);
});
