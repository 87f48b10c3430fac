import { getBestScores } from './getBestScores';

test('gives null for a level with no attempt', () => {
  expect(getBestScores([])).toEqual({ easy: null, medium: null, hard: null });
});

test('gives the highest score of each level', () => {
  const attempts = [
    { level: 'easy', score: 4 },
    { level: 'easy', score: 9 },
    { level: 'hard', score: 3 },
    { level: 'easy', score: 7 },
  ];
  expect(getBestScores(attempts)).toEqual({ easy: 9, medium: null, hard: 3 });
});

test('counts a score of zero as a score', () => {
  expect(getBestScores([{ level: 'medium', score: 0 }]).medium).toBe(0);
});
