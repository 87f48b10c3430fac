import { getElement } from '../dataset/elements';
import { createReviewQuestion } from './createRun';
import { isAcceptedName } from './isAcceptedName';

/** Returns the answer `{z, chosenZ, isCorrect}` to the current question, or undefined. */
export function getCurrentAnswer(run) {
  return run.answers[run.questionIndex];
}

/** Returns whether the run has moved past its last question. */
export function isRunFinished(run) {
  return run.questionIndex === run.questions.length;
}

/**
 * Returns `run` with its current question graded. The response has `chosenZ` or `typedText`, or
 * neither for a skipped question. A review asks a missed element again after the others.
 */
export function answerQuestion(run, { chosenZ, typedText = '' }, options) {
  if (getCurrentAnswer(run)) return run;
  const { z, choices } = run.questions[run.questionIndex];
  const isCorrect = choices
    ? chosenZ === z
    : isAcceptedName(typedText, getElement(z), options.language);
  const shouldRepeat = run.isReview && !isCorrect;
  return {
    ...run,
    answers: [...run.answers, { z, chosenZ, isCorrect }],
    questions: shouldRepeat ? [...run.questions, createReviewQuestion(z, options)] : run.questions,
  };
}

/** Returns `run` moved past its current question, provided that this has an answer. */
export function advanceRun(run) {
  return getCurrentAnswer(run) ? { ...run, questionIndex: run.questionIndex + 1 } : run;
}
