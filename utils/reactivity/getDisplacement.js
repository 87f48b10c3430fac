import { createTerm } from '../stoichiometry/createTerm';
import { getBalancingCounts } from '../stoichiometry/getBalancingCounts';

// The most precise E° has 5 decimals; further digits of a difference are floating-point error.
const POTENTIAL_DECIMAL_COUNT = 5;

function createElementTerm(entry, count) {
  return createTerm(count, entry.species, entry.state);
}

function createIonTerm(entry, count) {
  return createTerm(count * entry.ionCount, entry.ion, 'aq');
}

/**
 * Returns `{displacer, displaced, equation: {reactants, products}, cellPotentialV}` for two
 * entries in either order, or null unless they are different entries of one series. The
 * displacer, as the element, reacts with the ion of the displaced entry.
 */
export function getDisplacement(entryA, entryB) {
  if (entryA.series !== entryB.series || entryA.rank === entryB.rank) return null;

  const [displacer, displaced] = entryA.rank < entryB.rank ? [entryA, entryB] : [entryB, entryA];
  const [displacerCount, displacedCount] = getBalancingCounts(
    displacer.electronCount,
    displaced.electronCount,
  );
  const equation = {
    reactants: [
      createElementTerm(displacer, displacerCount),
      createIonTerm(displaced, displacedCount),
    ],
    products: [
      createIonTerm(displacer, displacerCount),
      createElementTerm(displaced, displacedCount),
    ],
  };
  const differenceV = Math.abs(displacer.e0V - displaced.e0V);
  const cellPotentialV = Number(differenceV.toFixed(POTENTIAL_DECIMAL_COUNT));
  return { displacer, displaced, equation, cellPotentialV };
}
