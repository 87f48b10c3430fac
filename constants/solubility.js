export const SOLUBILITY_CATIONS = [
  { formula: 'Na^+', charge: 1 },
  { formula: 'Mg^2+', charge: 2 },
  { formula: 'Ca^2+', charge: 2 },
  { formula: 'Ba^2+', charge: 2 },
  { formula: 'Zn^2+', charge: 2 },
  { formula: 'Cu^2+', charge: 2 },
  { formula: 'Pb^2+', charge: 2 },
  { formula: 'Ag^+', charge: 1 },
];

export const SOLUBILITY_ANIONS = [
  { formula: 'NO3^-', charge: -1 },
  { formula: 'CH3COO^-', charge: -1 },
  { formula: 'F^-', charge: -1 },
  { formula: 'Cl^-', charge: -1 },
  { formula: 'Br^-', charge: -1 },
  { formula: 'I^-', charge: -1 },
  { formula: 'OH^-', charge: -1 },
  { formula: 'SO4^2-', charge: -2 },
  { formula: 'CO3^2-', charge: -2 },
  { formula: 'PO4^3-', charge: -3 },
  { formula: 'S^2-', charge: -2 },
];

export const SOLUBILITY_CLASSES = ['soluble', 'slight', 'insoluble', 'reacts'];
export const SOLUBLE_MIN_MOL_PER_L = 0.1;
export const SLIGHT_MIN_MOL_PER_L = 0.001;

export const CLASS_BASES = ['measured', 'ksp', 'qualitative'];
export const KSP_SOURCES = ['crc', 'textbook'];

export const SOLUBILITY_NOTES = [
  'precipitatesAsOxide',
  'precipitatesAsBasicCarbonate',
  'mayFormBasicCarbonate',
  'reducedByIodide',
  'hydrolyzes',
  'dissolvesWithHydrolysis',
  'kspOfOctahydrate',
  'kspVariesBySource',
];
