export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 3;

/** The colour of each compared element, by its index. Category colours can repeat; these do not. */
export const SERIES_COLORS = {
  light: ['#4338CA', '#B45309', '#007A6E'],
  dark: ['#AAB0FF', '#F5A94E', '#4FD1BE'],
};

/** The numeric element fields that are compared with bars, by section. */
export const ATOM_PROPERTIES = [
  'atomicMass',
  'atomicRadius',
  'covalentRadius',
  'electronegativity',
  'ionizationEnergy',
  'electronAffinity',
];
export const BULK_PROPERTIES = [
  'density',
  'meltK',
  'boilK',
  'specificHeat',
  'thermalConductivity',
  'crustAbundance',
];

/** Comparisons that the empty screen offers. `id` names the translation of the title. */
export const EXAMPLE_COMPARISONS = [
  { id: 'alkaliMetals', symbols: ['Li', 'Na', 'K'] },
  { id: 'coinageMetals', symbols: ['Cu', 'Ag', 'Au'] },
  { id: 'halogens', symbols: ['Cl', 'Br', 'I'] },
  { id: 'lightestElements', symbols: ['H', 'He'] },
];
