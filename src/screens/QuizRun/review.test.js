import { screen } from '@testing-library/react-native';

import { createAttempts, createMissedElements } from '../../../dev/sampleRecords';
import { readStoredRecords } from '../../../dev/storedRecords';
import { openTool, pressButton } from '../../../dev/testing/interactions';
import {
  finishRun,
  getAskedElement,
  pressChoice,
  pressQuizButton,
  startQuiz,
} from '../../../dev/testing/quizInteractions';
import { renderApp } from '../../../dev/testing/renderApp';

async function renderReview(atomicNumbers, otherRecords) {
  const missedElements = createMissedElements(atomicNumbers);
  const { storage } = await renderApp({ records: { missedElements, ...otherRecords } });
  await openTool('Symbol Quiz');
  await pressQuizButton(/^Review mistakes/);
  return storage;
}

test('explains an empty review', async () => {
  await renderReview([]);
  expect(screen.getByText(/wait here until you get them right/)).toBeOnTheScreen();
});

test('asks a missed element again after the others', async () => {
  await renderReview([19, 74]);
  const missedElement = await pressChoice(false);
  await pressQuizButton('Next');
  await pressChoice(true);
  await pressQuizButton('Next');
  expect(getAskedElement()).toBe(missedElement);
});

test('removes only a correctly answered element from the stored list', async () => {
  const storage = await renderReview([19, 74]);
  const { z } = await pressChoice(false);
  await pressQuizButton('Next');
  await pressChoice(true);
  expect(readStoredRecords(storage, 'missedElements')).toMatchObject([{ z }]);
});

test('leaves the attempts unchanged', async () => {
  const attempts = createAttempts(2);
  const storage = await renderReview([19], { attempts });
  await finishRun({ questionCount: 1 });
  expect(readStoredRecords(storage, 'attempts')).toEqual(attempts);
});

test('is complete when no element remains', async () => {
  await renderReview([19]);
  await finishRun({ questionCount: 1 });
  expect(screen.getByRole('heading', { name: 'Review complete' })).toBeOnTheScreen();
});

test('continues with the eleventh element in a second round', async () => {
  await renderReview([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
  await finishRun();
  await pressQuizButton('Next round');
  expect(getAskedElement().z).toBe(11);
});

test('can be left without a question', async () => {
  await renderReview([19]);
  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('starts from the summary of a quiz', async () => {
  await renderApp();
  await startQuiz('Easy');
  const [missedElement] = await finishRun({ missCount: 1 });
  await pressQuizButton('Review mistakes');
  expect(getAskedElement()).toBe(missedElement);
});
