const getUniqueAtomicNumbers = (records) => [...new Set(records.map(({ z }) => z))];

/** Returns the atomic numbers that the run asks about, each once, in the order of asking. */
export function getAskedElements(run) {
  return getUniqueAtomicNumbers(run.questions);
}

/** Returns the atomic numbers that were answered wrongly or skipped, each once. */
export function getMissedElements(run) {
  return getUniqueAtomicNumbers(run.answers.filter(({ isCorrect }) => !isCorrect));
}

/** Returns the number of correct answers so far. */
export function getScore(run) {
  return run.answers.filter(({ isCorrect }) => isCorrect).length;
}

/** Returns 'correct', 'wrong', 'current' or 'pending' for each element of getAskedElements. */
export function getElementStatuses(run) {
  const statusesByZ = new Map(run.questions.map(({ z }) => [z, 'pending']));
  for (const { z, isCorrect } of run.answers) statusesByZ.set(z, isCorrect ? 'correct' : 'wrong');
  const unansweredQuestion = run.answers[run.questionIndex]
    ? null
    : run.questions[run.questionIndex];
  if (unansweredQuestion) statusesByZ.set(unansweredQuestion.z, 'current');
  return [...statusesByZ.values()];
}
