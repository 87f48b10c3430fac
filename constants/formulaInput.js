import { ARROW, HYDRATE_DOT } from './formula';

/** The text that each key inserts. Its name is its label's key under `formula.key`. */
export const KEY_TEXTS = {
  openParenthesis: '(',
  closeParenthesis: ')',
  openBracket: '[',
  closeBracket: ']',
  dot: HYDRATE_DOT,
  caret: '^',
  plus: '+',
  arrow: ` ${ARROW.forward} `,
};

// Six 44-point keys fill one line of a 320-point window.
export const FORMULA_KEYS = [
  'openParenthesis',
  'closeParenthesis',
  'openBracket',
  'closeBracket',
  'dot',
  'caret',
];
export const EQUATION_KEYS = [
  'plus',
  'arrow',
  'openParenthesis',
  'closeParenthesis',
  'dot',
  'caret',
];

/** Inputs as they are typed, by their caption's key under `molarMass.example`. */
export const FORMULA_EXAMPLES = {
  molecule: 'C6H12O6',
  brackets: 'Al2(SO4)3',
  hydrate: 'CuSO4·5H2O',
  ion: 'SO4^2-',
};

/** Inputs as they are typed, by their caption's key under `balancer.example`. */
export const EQUATION_EXAMPLES = {
  combustion: 'C3H8 + O2 -> CO2 + H2O',
  equilibrium: 'N2(g) + H2(g) <=> NH3(g)',
  redox: 'MnO4^- + Fe^2+ + H^+ = Mn^2+ + Fe^3+ + H2O',
  halfEquation: 'Al^3+ + e- -> Al',
};
