import { QUIZ_LEVELS } from '../../constants/quiz';

/** Returns the highest score of each level as `{easy, medium, hard}`, null where it has no attempt. */
export function getBestScores(attempts) {
  const bestScores = Object.fromEntries(QUIZ_LEVELS.map((level) => [level, null]));
  for (const { level, score } of attempts) {
    bestScores[level] = Math.max(bestScores[level] ?? score, score);
  }
  return bestScores;
}
