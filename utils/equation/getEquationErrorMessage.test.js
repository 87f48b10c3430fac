import { EQUATION_ERROR } from '../../constants/formula';
import { LANGUAGES } from '../../constants/languages';
import { getTranslator } from '../dataset/translations';
import { balanceEquation } from './balanceEquation';
import { getEquationErrorMessage } from './getEquationErrorMessage';

const INVALID_EQUATIONS = [
  '',
  'H'.repeat(501),
  `${'H + '.repeat(20)}H = H2`,
  'H2 + O2',
  'C = CO = CO2',
  'Na++Cl-->NaCl',
  'H2 + O2 =',
  '= H2O',
  'H2 + + O2 = H2O',
  'Xx = H2',
  'H2O = H2',
  'H2 = H2O',
  'H2O = H2O2',
  'Fe^2+ = Fe^3+',
  'H2 + O2 = H2O + H2O2',
  'CaCO3 + CO = CaO + CO2',
  'H2O + H2 = H2O2',
  '((H997)997)997 + ((C991)991)991 + ((N983)983)983 = HCN',
];

function getMessage(equation, language = 'en') {
  return getEquationErrorMessage(
    balanceEquation(equation).error,
    getTranslator(language),
    language,
  );
}

test('the equations cause every error code', () => {
  const codes = INVALID_EQUATIONS.map((equation) => balanceEquation(equation).error.code);
  expect(new Set(codes)).toEqual(new Set(Object.values(EQUATION_ERROR)));
});

describe.each(LANGUAGES)('in %s', (language) => {
  const messages = INVALID_EQUATIONS.map((equation) => getMessage(equation, language));

  test('no message lacks its text or a parameter', () => {
    expect(messages.filter((message) => /\[missing|undefined|%\{/.test(message))).toEqual([]);
  });

  test('each cause has a message of its own', () => {
    expect(new Set(messages).size).toBe(messages.length);
  });
});

test.each([
  ['H2 = H2O', 'Oxygen (O) is in the products but not in the reactants'],
  ['H2 + Ca(OH2 = H2O', 'Check the formula Ca(OH2\nUnbalanced brackets'],
  ['H2O + H2 = H2O2', 'This balances only with H₂ on the other side'],
  ['H$& = H2', 'Check the formula H$&\nA formula can’t contain “$”'],
])('the message for "%s" names its cause', (equation, expectedMessage) => {
  expect(getMessage(equation)).toBe(expectedMessage);
});
