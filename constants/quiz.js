export const QUIZ_LEVELS = ['easy', 'medium', 'hard'];

/** A level asks about the elements from z = 1 to `maxZ`. With `isTyped` it offers no choices. */
export const LEVEL_RULES = {
  easy: { maxZ: 20, isTyped: false },
  medium: { maxZ: 54, isTyped: false },
  hard: { maxZ: 118, isTyped: true },
};

export const QUESTION_COUNT = 10;
export const CHOICE_COUNT = 4;
export const MAX_ANSWER_LENGTH = 40;
export const RECENT_ATTEMPT_COUNT = 5;

/** The lowest score that the summary calls good. */
export const MIN_GOOD_SCORE = 7;

/** Input is ignored for this long after each step of a run, which covers a double tap. */
export const INPUT_LOCK_MS = 400;
