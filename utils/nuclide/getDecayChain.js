import { getNuclide } from '../dataset/nuclides';
import { getDaughter } from './getDaughter';
import { getDominantBranch } from './getDominantBranch';

function getEnding({ nuclide, branch }) {
  if (nuclide.halfLifeKind === 'stable') return 'stable';
  return branch?.mode.endsWith('SF') ? 'fission' : 'unknown';
}

/**
 * Follows the dominant branch from `firstNuclide` through ground states, and returns
 * `{steps: [{nuclide, branch}], ending, unknownDaughter}`.
 *
 * `steps` starts with `firstNuclide`, and each `branch` is the decay of that step's nuclide (null
 * for a stable one). `ending` is `stable`, `fission` or `unknown`. `unknownDaughter` is the
 * `{z, massNumber}` of the undiscovered nuclide that an `unknown` chain leads to, or null.
 */
export function getDecayChain(firstNuclide) {
  const steps = [];
  let nuclide = firstNuclide;
  let daughter;
  while (nuclide) {
    steps.push({ nuclide, branch: getDominantBranch(nuclide) });
    daughter = getDaughter(nuclide);
    nuclide = daughter && getNuclide(daughter.z, daughter.massNumber);
  }
  return { steps, ending: getEnding(steps[steps.length - 1]), unknownDaughter: daughter };
}

/** Returns the `{z, n}` of every nuclide of a chain, in order, an undiscovered last one included. */
export function getChainCells({ steps, unknownDaughter }) {
  const members = [...steps.map((step) => step.nuclide), unknownDaughter].filter(Boolean);
  return members.map(({ z, massNumber }) => ({ z, n: massNumber - z }));
}
