/** The classes that colour the nuclide chart, in legend order. */
export const DECAY_MODES = ['stable', 'betaMinus', 'betaPlus', 'alpha', 'fission', 'other'];

/** `estimated` values are extrapolated from neighbouring nuclides, not measured. */
export const HALF_LIFE_KINDS = [
  'stable',
  'measured',
  'approximate',
  'estimated',
  'lowerLimit',
  'upperLimit',
  'unknown',
];

/** How a branch's `ratioPct` is to be read, by the sign that data/nuclides.csv uses for it. */
export const BRANCH_RELATIONS = {
  '=': 'equal',
  '~': 'approximate',
  '#': 'estimated',
  '<': 'lessThan',
  '>': 'greaterThan',
  '=?': 'unquantified', // Observed, with no measured ratio.
  '?': 'unobserved', // Energetically allowed, but never observed.
};

export const PROTON_MAGIC_NUMBERS = [2, 8, 20, 28, 50, 82];
export const NEUTRON_MAGIC_NUMBERS = [2, 8, 20, 28, 50, 82, 126];

export const MAX_MASS_NUMBER = 295;
export const MAX_NUCLIDE_QUERY_LENGTH = 40;

/** Symbols and names that imply a mass number, in the app's languages. */
export const NAMED_NUCLIDES = [
  { z: 1, massNumber: 2, names: ['D', 'deuterium', 'deuterio', '氘', '重水素', '중수소'] },
  {
    z: 1,
    massNumber: 3,
    names: ['T', 'tritium', 'tritio', '氚', '三重水素', 'トリチウム', '삼중수소'],
  },
];

/** NUBASE2020 uses a year of 365.2422 days. */
export const SECONDS_PER_DISPLAY_UNIT = {
  ns: 1e-9,
  µs: 1e-6,
  ms: 1e-3,
  s: 1,
  min: 60,
  h: 3600,
  d: 86_400,
  years: 31_556_926,
};

/** Each NUBASE time unit, as a power of ten of the unit in which it is displayed. */
export const HALF_LIFE_UNITS = {
  ys: { displayUnit: 's', exponent: -24 },
  zs: { displayUnit: 's', exponent: -21 },
  as: { displayUnit: 's', exponent: -18 },
  fs: { displayUnit: 's', exponent: -15 },
  ps: { displayUnit: 's', exponent: -12 },
  ns: { displayUnit: 'ns', exponent: 0 },
  us: { displayUnit: 'µs', exponent: 0 },
  ms: { displayUnit: 'ms', exponent: 0 },
  s: { displayUnit: 's', exponent: 0 },
  m: { displayUnit: 'min', exponent: 0 },
  h: { displayUnit: 'h', exponent: 0 },
  d: { displayUnit: 'd', exponent: 0 },
  y: { displayUnit: 'years', exponent: 0 },
  ky: { displayUnit: 'years', exponent: 3 },
  My: { displayUnit: 'years', exponent: 6 },
  Gy: { displayUnit: 'years', exponent: 9 },
  Ty: { displayUnit: 'years', exponent: 12 },
  Py: { displayUnit: 'years', exponent: 15 },
  Ey: { displayUnit: 'years', exponent: 18 },
  Zy: { displayUnit: 'years', exponent: 21 },
  Yy: { displayUnit: 'years', exponent: 24 },
};
