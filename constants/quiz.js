export const QUIZ_LEVELS = ['easy', 'medium', 'hard'];

export const QUESTION_COUNT = 10;
