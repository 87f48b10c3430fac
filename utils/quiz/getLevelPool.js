import { LEVEL_RULES } from '../../constants/quiz';
import { getElements } from '../dataset/elements';

/** Returns the elements that `level` draws its questions and distractors from. */
export function getLevelPool(level) {
  return getElements().slice(0, LEVEL_RULES[level].maxZ);
}
