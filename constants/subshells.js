/** The number of orbitals in a subshell, by its letter, in order of angular momentum. */
export const ORBITAL_COUNTS = { s: 1, p: 3, d: 5, f: 7 };

export const ELECTRONS_PER_ORBITAL = 2;

/** The configuration that each bracketed noble-gas core abbreviates. */
export const NOBLE_GAS_CORES = {
  He: '1s2',
  Ne: '[He] 2s2 2p6',
  Ar: '[Ne] 3s2 3p6',
  Kr: '[Ar] 3d10 4s2 4p6',
  Xe: '[Kr] 4d10 5s2 5p6',
  Rn: '[Xe] 4f14 5d10 6s2 6p6',
};

/** The letter of each shell, from the innermost. */
export const SHELL_LETTERS = ['K', 'L', 'M', 'N', 'O', 'P', 'Q'];
