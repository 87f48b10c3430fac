export const CRYSTAL_STRUCTURES = [
  'simpleCubic',
  'bodyCenteredCubic',
  'faceCenteredCubic',
  'diamondCubic',
  'cubic',
  'hexagonalClosePacked',
  'doubleHexagonalClosePacked',
  'hexagonal',
  'rhombohedral',
  'tetragonal',
  'orthorhombic',
  'monoclinic',
];
