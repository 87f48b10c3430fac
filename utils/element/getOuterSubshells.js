import { ORBITAL_COUNTS } from '../../constants/subshells';
import { parseElectronConfig } from './parseElectronConfig';

// Hund's rule: every orbital takes one electron before any takes a second.
function fillOrbitals(orbitalCount, electronCount) {
  const pairCount = electronCount - orbitalCount;
  return Array.from({ length: orbitalCount }, (_, index) => {
    if (index < pairCount) return 2;
    return index < electronCount ? 1 : 0;
  });
}

/**
 * Returns the subshells after the noble-gas core as `[{n, letter, electronCount, orbitals}]`.
 * `orbitals` holds the number of electrons (0, 1 or 2) in each orbital.
 */
export function getOuterSubshells(element) {
  return parseElectronConfig(element.electronConfig).subshells.map((subshell) => ({
    ...subshell,
    orbitals: fillOrbitals(ORBITAL_COUNTS[subshell.letter], subshell.electronCount),
  }));
}
