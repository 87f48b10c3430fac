import dataset from '../../assets/dataset.json';

/**
 * Returns the 'metal' or 'halogen' series, most reactive (rank 1) first: `[{series, rank, z,
 * species, state, ion, ionCount, electronCount, halfReaction, e0V, e0Text, isReference,
 * reactsWithWater}]`. e0V is in volts against the standard hydrogen electrode at 25 °C, and
 * e0Text has its published digits. Every call returns the same array.
 */
export function getReductionPotentials(series) {
  return dataset.reductionPotentials[series];
}
