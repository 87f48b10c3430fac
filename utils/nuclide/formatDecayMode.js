import { BRANCH_MODES } from '../../constants/decayBranches';

/** Returns the language-neutral symbol of a branch's `mode`: "B-n" gives "β⁻n". */
export function formatDecayMode(mode) {
  return BRANCH_MODES[mode].symbol;
}
