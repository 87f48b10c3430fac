export const CATEGORIES = [
  'alkaliMetal',
  'alkalineEarthMetal',
  'transitionMetal',
  'postTransitionMetal',
  'metalloid',
  'nonmetal',
  'halogen',
  'nobleGas',
  'lanthanide',
  'actinide',
];

export const BLOCKS = ['s', 'p', 'd', 'f'];
