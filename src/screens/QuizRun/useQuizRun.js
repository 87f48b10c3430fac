import { useState } from 'react';

import { createQuizRun, createReviewRun } from '../../../utils/quiz/createRun';
import { getBestScores } from '../../../utils/quiz/getBestScores';
import { getMissedElements, getScore } from '../../../utils/quiz/runResults';
import {
  advanceRun,
  answerQuestion,
  getCurrentAnswer,
  isRunFinished,
} from '../../../utils/quiz/runSteps';
import { useTranslation } from '../../hooks/useTranslation';
import { useActions, useAppStore } from '../../store/useAppStore';
import { useInputLock } from './useInputLock';

const getElapsedSec = (startTimeMs) => Math.round((performance.now() - startTimeMs) / 1000);

/**
 * Holds a run of `level`, or a review, and saves its outcome. `result` is null until the run is
 * finished, and then `{durationSec, isNewBest}`; a review has no `isNewBest`.
 */
export function useQuizRun(level, isReview) {
  const { language } = useTranslation();
  const { addAttempt, addMissedElements, removeMissedElement } = useActions();
  const attempts = useAppStore((state) => state.attempts);
  const missedElements = useAppStore((state) => state.missedElements);
  const pressGuard = useInputLock();
  const options = { language, random: Math.random };
  const [state, setState] = useState(createInitialState);
  const { run, startTimeMs, result } = state;

  function createInitialState() {
    const missedAtomicNumbers = missedElements.map(({ z }) => z);
    return {
      run: isReview ? createReviewRun(missedAtomicNumbers, options) : createQuizRun(level, options),
      startTimeMs: performance.now(),
      result: null,
    };
  }

  function applyStep(changes) {
    pressGuard.lock();
    setState({ ...state, ...changes });
  }

  function finishRun() {
    const durationSec = getElapsedSec(startTimeMs);
    if (isReview) return { durationSec };
    const score = getScore(run);
    const previousBestScore = getBestScores(attempts)[level] ?? 0;
    addAttempt({ level, score, durationSec });
    addMissedElements(getMissedElements(run));
    return { durationSec, isNewBest: score > previousBestScore };
  }

  function submitAnswer(response) {
    const answeredRun = answerQuestion(run, response, options);
    const { z, isCorrect } = getCurrentAnswer(answeredRun);
    if (isReview && isCorrect) removeMissedElement(z);
    applyStep({ run: answeredRun });
  }

  function advance() {
    const nextRun = advanceRun(run);
    applyStep({ run: nextRun, result: isRunFinished(nextRun) ? finishRun() : null });
  }

  const restart = () => applyStep(createInitialState());

  return { run, result, pressGuard, submitAnswer, advance, restart };
}
