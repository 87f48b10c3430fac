import { INPUT_LOCK_MS, QUESTION_COUNT } from '../../constants/quiz';
import { getElementBySymbol } from '../../utils/dataset/elements';

/** Waits until the quiz accepts input again after a step. */
export function waitForInputUnlock(app) {
  return app.page.waitForTimeout(INPUT_LOCK_MS);
}

export async function pressQuizButton(app, translationKey) {
  await app.pressButton(app.t(translationKey));
  await waitForInputUnlock(app);
}

export async function startQuiz(app, level) {
  await app.openTool('quizSetup');
  await app.page
    .getByRole('radio', { name: new RegExp(`^${app.t(`quiz.level.${level}`)}`) })
    .click();
  await pressQuizButton(app, 'quiz.start');
}

export async function startReview(app) {
  await app.openTool('quizSetup');
  await app.page.getByRole('button', { name: app.t('quiz.review.title') }).click();
  await waitForInputUnlock(app);
}

/** Returns the name of the element in the current, unanswered question. */
export async function getCorrectName(app) {
  const symbol = await app.page.getByTestId('quiz-symbol').textContent();
  return getElementBySymbol(symbol).names[app.language];
}

export async function pressChoice(app, isCorrect) {
  const name = app.page.getByText(await getCorrectName(app), { exact: true });
  const choices = app.page.getByTestId('quiz-choice');
  await choices
    .filter(isCorrect ? { has: name } : { hasNot: name })
    .first()
    .click();
  await waitForInputUnlock(app);
}

/** Plays a run with choices to its summary. The first `missCount` answers are wrong. */
export async function finishRun(app, { missCount = 0, questionCount = QUESTION_COUNT } = {}) {
  for (let index = 0; index < questionCount; index += 1) {
    await pressChoice(app, index >= missCount);
    await pressQuizButton(app, index === questionCount - 1 ? 'quiz.finish' : 'quiz.next');
  }
}
