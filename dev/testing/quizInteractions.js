import { fireEvent, screen } from '@testing-library/react-native';

import { INPUT_LOCK_MS, QUESTION_COUNT } from '../../constants/quiz';
import { getElementBySymbol } from '../../utils/dataset/elements';
import { openTool, pressButton, pressControl } from './interactions';
import { advanceTime } from './renderApp';

/** Presses a button and waits until the quiz accepts input again. */
export async function pressQuizButton(name) {
  await pressButton(name);
  await advanceTime(INPUT_LOCK_MS);
}

/** Starts a quiz from the Tools tab. `levelName` is "Easy", "Medium" or "Hard". */
export async function startQuiz(levelName) {
  await openTool('Symbol Quiz');
  await pressControl('radio', new RegExp(`^${levelName}`));
  await pressQuizButton('Start');
}

/** Returns the element of the current question, read from the spelled symbol of its tile. */
export function getAskedElement() {
  const label = screen.getByTestId('quiz-symbol').props['aria-label'];
  const [firstLetter, secondLetter = ''] = label.split(': ')[1].split(', ');
  return getElementBySymbol(firstLetter + secondLetter.toLowerCase());
}

/** Presses the correct choice or a wrong one. Returns the element that was asked. */
export async function pressChoice(isCorrect) {
  const element = getAskedElement();
  const correctChoice = screen.getByRole('button', { name: element.names.en });
  const wrongChoice = screen
    .getAllByTestId('quiz-choice')
    .find((choice) => choice !== correctChoice);
  await fireEvent.press(isCorrect ? correctChoice : wrongChoice);
  await advanceTime(INPUT_LOCK_MS);
  return element;
}

/**
 * Plays a run with choices to its summary; the first `missCount` answers are wrong. Returns the
 * elements in the order of asking.
 */
export async function finishRun({ missCount = 0, questionCount = QUESTION_COUNT } = {}) {
  const askedElements = [];
  for (let index = 0; index < questionCount; index += 1) {
    askedElements.push(await pressChoice(index >= missCount));
    await pressQuizButton(index === questionCount - 1 ? 'Finish' : 'Next');
  }
  return askedElements;
}
