import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { PALETTES } from '../../../constants/palette';
import { INPUT_LOCK_MS } from '../../../constants/quiz';
import { createAttempts } from '../../../dev/sampleRecords';
import { readStoredRecords } from '../../../dev/storedRecords';
import { enterText, getAnnouncements, pressButton } from '../../../dev/testing/interactions';
import {
  finishRun,
  getAskedElement,
  pressChoice,
  pressQuizButton,
  startQuiz,
} from '../../../dev/testing/quizInteractions';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const FIELD_LABEL = 'Element name';

async function renderQuiz(levelName, records) {
  const { storage } = await renderApp({ records });
  await startQuiz(levelName);
  return storage;
}

const submitField = () => fireEvent(screen.getByLabelText(FIELD_LABEL), 'submitEditing');

describe('a question', () => {
  test('shows only the symbol on its tile', async () => {
    await renderQuiz('Easy');
    const tile = screen.getByRole('img', { name: /^Symbol: [A-Z](, [A-Z])?$/ });
    expect(tile).toHaveTextContent(getAskedElement().symbol);
  });

  test('has a tile of a neutral colour', async () => {
    await renderQuiz('Easy');
    expect(screen.getByRole('img', { name: /^Symbol/ })).toHaveStyle({
      backgroundColor: PALETTES.light.surfaceMuted,
    });
  });

  test('announces a correct answer', async () => {
    await renderQuiz('Easy');
    const { names } = await pressChoice(true);
    expect(getAnnouncements()).toContain(`Correct: ${names.en}.`);
  });

  test.each([
    ['a wrong choice', () => pressChoice(false)],
    ['Skip', () => pressButton('Skip')],
  ])('shows the correct name after %s', async (_name, submitResponse) => {
    await renderQuiz('Easy');
    await submitResponse();
    expect(screen.getByText(`Answer: ${getAskedElement().names.en}`)).toBeOnTheScreen();
  });

  test('keeps its first answer', async () => {
    await renderQuiz('Easy');
    await pressChoice(false);
    await pressButton(/the correct answer$/);
    expect(screen.getByText('Correct: 0')).toBeOnTheScreen();
  });

  test('keeps its feedback after a double tap on Skip', async () => {
    await renderQuiz('Easy');
    await pressButton('Skip');
    await pressButton('Next');
    expect(screen.getByText('Not quite')).toBeOnTheScreen();
  });

  test('is not skipped by a double tap on Next', async () => {
    await renderQuiz('Easy');
    await pressChoice(true);
    await pressButton('Next');
    await pressButton('Skip');
    expect(screen.getByText('Which element is this?')).toBeOnTheScreen();
  });
});

describe('a typed answer', () => {
  async function renderTypedAnswer() {
    await renderQuiz('Hard');
    await enterText(FIELD_LABEL, getAskedElement().names.en.toLowerCase());
  }

  test('is not graded while it is typed', async () => {
    await renderTypedAnswer();
    expect(screen.getByText('Which element is this?')).toBeOnTheScreen();
  });

  test('is graded by Check', async () => {
    await renderTypedAnswer();
    await pressButton('Check');
    expect(screen.getByText('Correct')).toBeOnTheScreen();
  });

  test('keeps its feedback after a double Enter', async () => {
    await renderTypedAnswer();
    await submitField();
    await submitField();
    expect(screen.getByText('Correct')).toBeOnTheScreen();
  });

  test('is cleared for the next question', async () => {
    await renderTypedAnswer();
    await submitField();
    await advanceTime(INPUT_LOCK_MS);
    await submitField();
    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('');
  });

  test('is not submitted by Enter when it is empty', async () => {
    await renderQuiz('Hard');
    await submitField();
    expect(screen.getByText('Which element is this?')).toBeOnTheScreen();
  });
});

describe('the summary', () => {
  test('saves one attempt with the level, score and duration', async () => {
    const storage = await renderQuiz('Medium');
    await advanceTime(60_000);
    await finishRun({ missCount: 3 });
    expect(readStoredRecords(storage, 'attempts')).toMatchObject([
      { level: 'medium', score: 7, durationSec: 68 },
    ]);
  });

  test('adds the missed elements to the review', async () => {
    const storage = await renderQuiz('Easy');
    const [first, second] = await finishRun({ missCount: 2 });
    expect(readStoredRecords(storage, 'missedElements')).toMatchObject([
      { z: first.z },
      { z: second.z },
    ]);
  });

  test('opens the detail of a missed element', async () => {
    await renderQuiz('Easy');
    const [{ z, symbol, names }] = await finishRun({ missCount: 1 });
    await pressButton(`${z} ${symbol}, ${names.en}`);
    expect(screen.getByRole('heading', { name: new RegExp(names.en) })).toBeOnTheScreen();
  });

  test.each([
    [1, 1],
    [2, 0],
  ])('after a best of 8 and %i misses shows %i badges', async (missCount, badgeCount) => {
    await renderQuiz('Easy', { attempts: createAttempts(1) });
    await finishRun({ missCount });
    expect(screen.queryAllByText('New best score')).toHaveLength(badgeCount);
  });

  test('starts a new run on Retry', async () => {
    await renderQuiz('Easy');
    await finishRun();
    await pressQuizButton('Retry');
    expect(screen.getByText('Question 1 of 10')).toBeOnTheScreen();
  });

  test('returns to the setup without a question', async () => {
    await renderQuiz('Easy');
    await finishRun();
    await pressButton('Back to levels');
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });
});

describe('leaving a quiz', () => {
  const getAbandonHeading = () => screen.getByRole('heading', { name: 'Abandon quiz?' });

  test('asks after the header button', async () => {
    await renderQuiz('Easy');
    await pressButton('Back');
    expect(getAbandonHeading()).toBeOnTheScreen();
  });

  test('asks after Android back', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderQuiz('Easy');
    const [, handleBackPress] = addListener.mock.lastCall;
    await act(() => handleBackPress());
    expect(getAbandonHeading()).toBeOnTheScreen();
  });

  test('asks after the iOS back swipe', async () => {
    await renderQuiz('Easy');
    await fireEvent(screen.getByText('Question 1 of 10'), 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    });
    expect(getAbandonHeading()).toBeOnTheScreen();
  });

  test('keeps the run on "Keep going"', async () => {
    await renderQuiz('Easy');
    await pressChoice(true);
    await pressButton('Back');
    await pressButton('Keep going');
    expect(screen.getByText('Correct: 1')).toBeOnTheScreen();
  });

  test('returns to the setup on "Abandon"', async () => {
    await renderQuiz('Easy');
    await pressButton('Back');
    await pressButton('Abandon');
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  test('saves nothing of an abandoned run', async () => {
    const storage = await renderQuiz('Easy');
    await pressChoice(false);
    await pressButton('Back');
    await pressButton('Abandon');
    expect(storage.items).toEqual({});
  });
});
