import { getAskedElements, getElementStatuses, getMissedElements, getScore } from './runResults';

// A review of four elements in which 19 was missed and waits at the end.
const RUN = {
  questions: [19, 51, 74, 80, 19].map((z) => ({ z })),
  answers: [
    { z: 19, isCorrect: false },
    { z: 51, isCorrect: true },
  ],
  questionIndex: 2,
};

test('counts the correct answers', () => {
  expect(getScore(RUN)).toBe(1);
});

test('lists the missed elements', () => {
  expect(getMissedElements(RUN)).toEqual([19]);
});

test('lists a repeated element once', () => {
  expect(getAskedElements(RUN)).toEqual([19, 51, 74, 80]);
});

test('gives each element its status', () => {
  expect(getElementStatuses(RUN)).toEqual(['wrong', 'correct', 'current', 'pending']);
});

test('marks no element as current during the feedback', () => {
  expect(getElementStatuses({ ...RUN, questionIndex: 1 })).not.toContain('current');
});
