import { BRANCH_MODES } from '../../constants/decayBranches';

const QUANTIFIED_RELATIONS = ['equal', 'approximate', 'estimated', 'greaterThan'];
const BETA_DECAY_MODES = ['betaMinus', 'betaPlus'];

function isQuantified(branch) {
  return QUANTIFIED_RELATIONS.includes(branch.relation);
}

function getRemainderPct(totalPct, branches) {
  return branches.filter(isQuantified).reduce((rest, branch) => rest - branch.ratioPct, totalPct);
}

/** On a tie the earlier branch wins: NUBASE usually lists the stronger branch first. */
function findStrongestBranch(branches, getRatioPct) {
  return branches.reduce((strongest, branch) =>
    getRatioPct(branch) > getRatioPct(strongest) ? branch : strongest,
  );
}

/** A branch with no ratio is credited with what the quantified branches leave of 100%. */
function estimateRatioPct(branch, primaryBranches) {
  if (isQuantified(branch)) return branch.ratioPct;
  const remainderPct = getRemainderPct(100, primaryBranches);
  if (branch.relation === 'lessThan') return Math.min(branch.ratioPct, remainderPct);

  // A strong beta branch can go undetected (Tl-186); strong particle emission cannot (Db-266).
  const isRuledOut =
    branch.relation === 'unobserved' &&
    !BETA_DECAY_MODES.includes(BRANCH_MODES[branch.mode].decayMode) &&
    primaryBranches.some(({ relation }) => relation === 'unquantified');
  return isRuledOut ? 0 : remainderPct;
}

function isDelayedEmission(branch, primaryBranch) {
  const { parentMode, massNumberChange } = BRANCH_MODES[branch.mode];
  return parentMode === primaryBranch.mode && massNumberChange !== 0;
}

/** Returns the branches that are not a part of another listed branch, as B-n is of B-. */
function getPrimaryBranches(branches) {
  const modes = branches.map((branch) => branch.mode);
  return branches.filter((branch) => !modes.includes(BRANCH_MODES[branch.mode].parentMode));
}

/**
 * Returns the branch that most decays of `nuclide` follow, or null if it is stable or has none.
 * That is a delayed emission (B-n) where one is more frequent than the beta decay alone (Li-11).
 */
export function getDominantBranch({ halfLifeKind, branches }) {
  if (halfLifeKind === 'stable' || branches.length === 0) return null;

  const primaryBranches = getPrimaryBranches(branches);
  const getPrimaryRatioPct = (branch) => estimateRatioPct(branch, primaryBranches);
  const primaryBranch = findStrongestBranch(primaryBranches, getPrimaryRatioPct);

  const delayedBranches = branches.filter(
    (branch) => isDelayedEmission(branch, primaryBranch) && isQuantified(branch),
  );
  const withoutEmissionPct = getRemainderPct(getPrimaryRatioPct(primaryBranch), delayedBranches);
  return findStrongestBranch([primaryBranch, ...delayedBranches], (branch) =>
    branch === primaryBranch ? withoutEmissionPct : branch.ratioPct,
  );
}
