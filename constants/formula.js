export const MAX_FORMULA_LENGTH = 100;
export const MAX_COUNT = 999;
export const MAX_GROUP_DEPTH = 4;
export const MAX_CHARGE = 99;
// With more atoms, a molar mass with 3 decimals can exceed the 15 digits that a number holds.
export const MAX_ATOM_COUNT = 1e9;
export const MAX_SUGGESTION_COUNT = 4;
export const MAX_EQUATION_LENGTH = 500;
export const MAX_SPECIES_COUNT = 20;

export const HYDRATE_DOT = '·';
export const ARROW = { forward: '→', equilibrium: '⇌' };
export const AMOUNT_UNIT = { grams: 'grams', moles: 'moles' };

/**
 * Codes of `{code, index, length, ...params, suggestions?}`. `index` and `length` are the range to
 * mark in the text as typed. `suggestions`, where present, holds whole formulas that parse.
 * Each comment gives an input and, in braces, the params.
 */
export const FORMULA_ERROR = {
  empty: 'empty', // ""
  tooLong: 'tooLong', // 101 characters {max}
  unknownSymbol: 'unknownSymbol', // Xx, NACL {symbol}
  lowercaseSymbol: 'lowercaseSymbol', // h2o
  unexpectedCharacter: 'unexpectedCharacter', // H2O! {character}
  multipleLines: 'multipleLines', // a line break inside the formula
  noAtoms: 'noAtoms', // "(aq)", "+", and e- in the calculator

  unbalancedBrackets: 'unbalancedBrackets', // (H], Ca(OH2
  emptyGroup: 'emptyGroup', // ()
  nestingTooDeep: 'nestingTooDeep', // (((((H))))) {max}

  countOutOfRange: 'countOutOfRange', // H0, H1000 {max}
  leadingZero: 'leadingZero', // C02, where the letter O was probably meant
  fractionalCount: 'fractionalCount', // Fe0.95O, K2CO3·1.5H2O, CaSO4·½H2O
  leadingCoefficient: 'leadingCoefficient', // 2H2O {coefficient}
  spaceBeforeNumber: 'spaceBeforeNumber', // "H2 2", "CuSO4 5H2O"
  misplacedNumber: 'misplacedNumber', // (2H), 123: the number belongs to no symbol or group
  superscriptCount: 'superscriptCount', // H²O
  tooManyAtoms: 'tooManyAtoms', // (((H999)999)999)999 {max}

  emptyPart: 'emptyPart', // H2O·, where one side of a hydrate dot has no formula
  separatorInGroup: 'separatorInGroup', // (CuSO4·5H2O)2

  ambiguousCharge: 'ambiguousCharge', // Fe3+, SO42-: a digit is either a count or the charge
  invalidCharge: 'invalidCharge', // Fe^3, Na+-, NaCl-35, Fe^100+ {max}
  misplacedCharge: 'misplacedCharge', // Na+Cl-, CH3-CH3: a sign before the end
  uppercaseState: 'uppercaseState', // NaCl(S), NaCl(AQ)
  misplacedState: 'misplacedState', // Na(s)Cl: a state before the end
  oxidationState: 'oxidationState', // Fe(III)Cl3, which would otherwise count 3 iodine atoms
  isotope: 'isotope', // C-14, ¹⁴C
};

/**
 * Codes of the balancer's errors, which have the same shape. `suggestions` holds whole equations.
 * An error of the equation as a whole has `length` 0.
 */
export const EQUATION_ERROR = {
  empty: 'empty', // ""
  tooLong: 'tooLong', // 501 characters {max}
  tooManySpecies: 'tooManySpecies', // 21 species {max}
  missingArrow: 'missingArrow', // H2 + O2
  repeatedArrow: 'repeatedArrow', // C = CO = CO2
  ambiguousArrow: 'ambiguousArrow', // Na++Cl-->NaCl: the first "-" is a charge or part of the arrow
  emptySide: 'emptySide', // "H2 + O2 =" {side: 'reactants' | 'products'}
  emptySpecies: 'emptySpecies', // H2 + + O2 = H2O
  invalidFormula: 'invalidFormula', // Xx = H2 {formula, cause: an error with a FORMULA_ERROR code}

  elementOnOneSide: 'elementOnOneSide', // H2 = H2O {symbol, z, side: the side that has it}
  noSolution: 'noSolution', // H2O = H2O2
  chargeNotConserved: 'chargeNotConserved', // Fe^2+ = Fe^3+, where only the atoms can balance
  multipleSolutions: 'multipleSolutions', // H2 + O2 = H2O + H2O2 {solutionCount}
  zeroCoefficient: 'zeroCoefficient', // CaCO3 + CO = CaO + CO2 {formula}
  negativeCoefficient: 'negativeCoefficient', // H2O + H2 = H2O2 {formula}, on the wrong side
  coefficientTooLarge: 'coefficientTooLarge', // a coefficient or atom total above 2^53 - 1
};
