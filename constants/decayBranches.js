function defineMode(symbol, decayMode, zChange, massNumberChange, parentMode = null) {
  return { symbol, decayMode, zChange, massNumberChange, parentMode };
}

/**
 * Every NUBASE branch code in the dataset.
 *
 * `zChange` and `massNumberChange` lead to the daughter, and are null where there is no single one.
 * A branch with a `parentMode` is a part of that branch, whose ratio already includes it.
 */
export const BRANCH_MODES = {
  'B-': defineMode('β⁻', 'betaMinus', 1, 0),
  '2B-': defineMode('2β⁻', 'betaMinus', 2, 0),
  'B-n': defineMode('β⁻n', 'betaMinus', 1, -1, 'B-'),
  'B-2n': defineMode('β⁻2n', 'betaMinus', 1, -2, 'B-'),
  'B-3n': defineMode('β⁻3n', 'betaMinus', 1, -3, 'B-'),
  'B-4n': defineMode('β⁻4n', 'betaMinus', 1, -4, 'B-'),
  'B-p': defineMode('β⁻p', 'betaMinus', 0, -1, 'B-'),
  'B-d': defineMode('β⁻d', 'betaMinus', 0, -2, 'B-'),
  'B-t': defineMode('β⁻t', 'betaMinus', 0, -3, 'B-'),
  'B-A': defineMode('β⁻α', 'betaMinus', -1, -4, 'B-'),
  'B-SF': defineMode('β⁻SF', 'betaMinus', null, null, 'B-'),

  // NUBASE's B+ is the sum of electron capture (EC) and positron emission (e+).
  'B+': defineMode('β⁺', 'betaPlus', -1, 0),
  EC: defineMode('EC', 'betaPlus', -1, 0, 'B+'),
  'e+': defineMode('e⁺', 'betaPlus', -1, 0, 'B+'),
  'EC+B+': defineMode('EC+β⁺', 'betaPlus', -1, 0),
  '2B+': defineMode('2β⁺', 'betaPlus', -2, 0),
  'B+p': defineMode('β⁺p', 'betaPlus', -2, -1, 'B+'),
  'B+2p': defineMode('β⁺2p', 'betaPlus', -3, -2, 'B+'),
  'B+3p': defineMode('β⁺3p', 'betaPlus', -4, -3, 'B+'),
  'B+A': defineMode('β⁺α', 'betaPlus', -3, -4, 'B+'),
  'B+pA': defineMode('β⁺pα', 'betaPlus', -4, -5, 'B+'),
  'B+SF': defineMode('β⁺SF', 'betaPlus', null, null, 'B+'),

  A: defineMode('α', 'alpha', -2, -4),
  SF: defineMode('SF', 'fission', null, null),

  n: defineMode('n', 'other', 0, -1),
  '2n': defineMode('2n', 'other', 0, -2),
  '3n': defineMode('3n', 'other', 0, -3),
  p: defineMode('p', 'other', -1, -1),
  '2p': defineMode('2p', 'other', -2, -2),
  '3p': defineMode('3p', 'other', -3, -3),

  '12C': defineMode('¹²C', 'other', -6, -12),
  '14C': defineMode('¹⁴C', 'other', -6, -14),
  '18O': defineMode('¹⁸O', 'other', -8, -18),
  '20O': defineMode('²⁰O', 'other', -8, -20),
  '23F': defineMode('²³F', 'other', -9, -23),
  '20Ne': defineMode('²⁰Ne', 'other', -10, -20),
  '22Ne': defineMode('²²Ne', 'other', -10, -22),
  '24Ne': defineMode('²⁴Ne', 'other', -10, -24),
  '25Ne': defineMode('²⁵Ne', 'other', -10, -25),
  '24Ne+26Ne': defineMode('²⁴Ne+²⁶Ne', 'other', null, null),
  '28Mg': defineMode('²⁸Mg', 'other', -12, -28),
  '30Mg': defineMode('³⁰Mg', 'other', -12, -30),
  '28Mg+30Mg': defineMode('²⁸Mg+³⁰Mg', 'other', null, null),
  '32Si': defineMode('³²Si', 'other', -14, -32),
  '34Si': defineMode('³⁴Si', 'other', -14, -34),
};
