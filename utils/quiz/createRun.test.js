import { createSeededRandom } from '../../dev/testing/createSeededRandom';
import { createQuizRun, createReviewRun } from './createRun';

const SEEDS = Array.from({ length: 100 }, (_, index) => index + 1);

const createOptions = (seed) => ({ language: 'en', random: createSeededRandom(seed) });
const createQuestionLists = (level) =>
  SEEDS.map((seed) => createQuizRun(level, createOptions(seed)).questions);
const getAtomicNumbers = (questions) => questions.map(({ z }) => z);
const createRange = (maxZ) => new Set(Array.from({ length: maxZ }, (_, index) => index + 1));

describe('createQuizRun', () => {
  test.each(['easy', 'medium', 'hard'])('asks ten different elements on %s', (level) => {
    for (const questions of createQuestionLists(level)) {
      expect(questions).toHaveLength(10);
      expect(new Set(getAtomicNumbers(questions)).size).toBe(10);
    }
  });

  test.each([
    ['easy', 20],
    ['medium', 54],
    ['hard', 118],
  ])('draws %s questions from exactly z = 1 to %i', (level, maxZ) => {
    expect(new Set(createQuestionLists(level).flatMap(getAtomicNumbers))).toEqual(
      createRange(maxZ),
    );
  });

  test.each([
    ['easy', 20],
    ['medium', 54],
  ])('draws %s choices from exactly z = 1 to %i', (level, maxZ) => {
    const questions = createQuestionLists(level).flat();
    expect(new Set(questions.flatMap(({ choices }) => choices))).toEqual(createRange(maxZ));
  });

  test('offers no choices on hard', () => {
    const { questions } = createQuizRun('hard', createOptions(1));
    expect(questions.map(({ choices }) => choices)).toEqual(Array(10).fill(null));
  });
});

describe('createReviewRun', () => {
  test('asks each missed element once', () => {
    const { questions } = createReviewRun([74, 19, 51], createOptions(1));
    expect(getAtomicNumbers(questions).sort()).toEqual([19, 51, 74]);
  });

  test('takes the first ten of a longer list', () => {
    const { questions } = createReviewRun([...createRange(30)], createOptions(1));
    expect(new Set(getAtomicNumbers(questions))).toEqual(createRange(10));
  });

  test('takes choices from the easiest level that has the element', () => {
    const choices = SEEDS.flatMap(
      (seed) => createReviewRun([16], createOptions(seed)).questions[0].choices,
    );
    expect(Math.max(...choices)).toBe(20);
  });
});
