import { BRANCH_MODES } from '../../constants/decayBranches';
import { BRANCH_RELATIONS } from '../../constants/nuclides';

const BRANCH_PATTERN = /^([\w+-]+)(?:(=?\?)|([=~#<>])(\d+(?:\.\d+)?(?:e-\d+)?))$/;

function parseBranch(text) {
  const [, mode, unquantifiedSign, ratioSign, ratioText = null] = BRANCH_PATTERN.exec(text) ?? [];
  if (!Object.hasOwn(BRANCH_MODES, mode)) throw new Error(`"${text}" is not a decay branch`);
  return {
    mode,
    relation: BRANCH_RELATIONS[unquantifiedSign ?? ratioSign],
    ratioPct: ratioText === null ? null : Number(ratioText),
    ratioText,
  };
}

/**
 * Parses a list such as "B-=100;B-n~16;A?" into `[{mode, relation, ratioPct, ratioText}]`.
 * `ratioPct` is a percentage of all decays, and `ratioText` has its published digits.
 * Throws on a malformed entry or an unknown mode.
 */
export function parseBranches(text) {
  return text === '' ? [] : text.split(';').map(parseBranch);
}
