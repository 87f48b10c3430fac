import { LEVEL_RULES, QUESTION_COUNT, QUIZ_LEVELS } from '../../constants/quiz';
import { getElement } from '../dataset/elements';
import { createChoices } from './createChoices';
import { getLevelPool } from './getLevelPool';
import { shuffleItems } from './shuffleItems';

/**
 * Returns a new run `{isReview, questions, answers, questionIndex}` of `level`. A question is
 * `{z, choices}`, with null `choices` where the name is typed. `options` is `{language, random}`.
 */
export function createQuizRun(level, options) {
  const pool = getLevelPool(level);
  const questions = shuffleItems(pool, options.random)
    .slice(0, QUESTION_COUNT)
    .map((element) => ({
      z: element.z,
      choices: LEVEL_RULES[level].isTyped ? null : createChoices(element, pool, options),
    }));
  return { isReview: false, questions, answers: [], questionIndex: 0 };
}

/** Returns a question on element `z` with choices from the easiest level that includes it. */
export function createReviewQuestion(z, options) {
  const level = QUIZ_LEVELS.find((candidate) => z <= LEVEL_RULES[candidate].maxZ);
  return { z, choices: createChoices(getElement(z), getLevelPool(level), options) };
}

/** Returns a new review run of the first QUESTION_COUNT `atomicNumbers`, in random order. */
export function createReviewRun(atomicNumbers, options) {
  const questions = shuffleItems(atomicNumbers.slice(0, QUESTION_COUNT), options.random).map((z) =>
    createReviewQuestion(z, options),
  );
  return { isReview: true, questions, answers: [], questionIndex: 0 };
}
