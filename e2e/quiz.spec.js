import { QUESTION_COUNT } from '../constants/quiz';
import { getCorrectName, startQuiz, waitForInputUnlock } from './support/quizSteps';
import { expect, test } from './support/test';

async function pressEnter(app) {
  await app.page.keyboard.press('Enter');
  await waitForInputUnlock(app);
}

test('the keyboard focus stays on the controls from question to question', async ({
  app,
  page,
}) => {
  await startQuiz(app, 'easy');
  const lastChoice = page.getByTestId('quiz-choice').last();
  await lastChoice.focus();
  await pressEnter(app);
  await expect(lastChoice).toBeFocused();
  await page.keyboard.press('Tab');
  await pressEnter(app);
  await page.keyboard.press('Shift+Tab');
  await expect(page.getByText('Question 2 of 10')).toBeVisible();
  await expect(lastChoice).toBeFocused();
});

test('a hard quiz is played by typing alone', async ({ app, page }) => {
  await startQuiz(app, 'hard');
  for (let index = 0; index < QUESTION_COUNT; index += 1) {
    await page.keyboard.type(await getCorrectName(app));
    await pressEnter(app);
    await pressEnter(app);
  }
  await expect(app.getControl('img', 'Score: 10 of 10')).toBeVisible();
});

test('Enter during an input method’s composition does not submit', async ({ app, page }) => {
  await startQuiz(app, 'hard');
  const session = await page.context().newCDPSession(page);
  await session.send('Input.imeSetComposition', {
    text: 'てつ',
    selectionStart: 2,
    selectionEnd: 2,
  });
  await pressEnter(app);
  await expect(page.getByText('Which element is this?')).toBeVisible();
});

test('a double click on Skip keeps the feedback', async ({ app, page }) => {
  await startQuiz(app, 'easy');
  await app.getControl('button', 'Skip').dblclick();
  await expect(page.getByText('Not quite')).toBeVisible();
});

test('the feedback and the field fit above a keyboard on a small phone', async ({ app, page }) => {
  await startQuiz(app, 'hard');
  await page.setViewportSize({ width: 320, height: 290 });
  await app.pressButton('Skip');
  await expect(page.getByText(/^Answer:/)).toBeInViewport({ ratio: 1 });
  await expect(app.getControl('textbox', 'Element name')).toBeInViewport({ ratio: 1 });
});
