import { createSeededRandom } from '../../dev/testing/createSeededRandom';
import { advanceRun, answerQuestion, getCurrentAnswer, isRunFinished } from './runSteps';

const OPTIONS = { language: 'en', random: createSeededRandom(1) };

function createIronRun({ isReview = false, choices = [9, 26, 27, 28] } = {}) {
  return { isReview, questions: [{ z: 26, choices }], answers: [], questionIndex: 0 };
}

const playQuestion = (run, response) => advanceRun(answerQuestion(run, response, OPTIONS));

test.each([
  [{ chosenZ: 26 }, true],
  [{ chosenZ: 9 }, false],
  [{}, false],
])('grades the choice %j as %s', (response, isCorrect) => {
  const run = answerQuestion(createIronRun(), response, OPTIONS);
  expect(getCurrentAnswer(run).isCorrect).toBe(isCorrect);
});

test.each([
  [{ typedText: 'iron' }, true],
  [{ typedText: 'fermium' }, false],
  [{}, false],
])('grades the typed answer %j as %s', (response, isCorrect) => {
  const run = answerQuestion(createIronRun({ choices: null }), response, OPTIONS);
  expect(getCurrentAnswer(run).isCorrect).toBe(isCorrect);
});

test('ignores a second answer to a question', () => {
  const run = answerQuestion(createIronRun(), { chosenZ: 9 }, OPTIONS);
  expect(answerQuestion(run, { chosenZ: 26 }, OPTIONS)).toBe(run);
});

test('does not advance past an unanswered question', () => {
  expect(advanceRun(createIronRun()).questionIndex).toBe(0);
});

test('is not finished while the last feedback shows', () => {
  expect(isRunFinished(answerQuestion(createIronRun(), { chosenZ: 26 }, OPTIONS))).toBe(false);
});

test('a quiz does not repeat a missed element', () => {
  expect(isRunFinished(playQuestion(createIronRun(), { chosenZ: 9 }))).toBe(true);
});

test('a review repeats a missed element until its answer is correct', () => {
  let run = createIronRun({ isReview: true });
  const finishedStates = [9, 9, 26].map((chosenZ) => {
    run = playQuestion(run, { chosenZ });
    return isRunFinished(run);
  });
  expect(finishedStates).toEqual([false, false, true]);
});
