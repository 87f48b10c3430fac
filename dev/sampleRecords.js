import { QUESTION_COUNT, QUIZ_LEVELS } from '../constants/quiz';
import { calculateMolarMass } from '../utils/formula/calculateMolarMass';

const NEWEST_TIME_MS = Date.UTC(2027, 0, 10, 18);
const RECORD_INTERVAL_MS = 7 * 3_600_000;

function getTimestamp(index) {
  return new Date(NEWEST_TIME_MS - index * RECORD_INTERVAL_MS).toISOString();
}

export function createFavourites(atomicNumbers) {
  return atomicNumbers.map((z, index) => ({ z, addedAt: getTimestamp(index) }));
}

export function createHistory(formulas) {
  return formulas.map((formula, index) => ({
    id: `entry-${index}`,
    formula,
    molarMass: calculateMolarMass(formula).total,
    createdAt: getTimestamp(index),
  }));
}

/** Returns the formulas of the first `count` alkanes after methane, as distinct history entries. */
export function createAlkaneFormulas(count) {
  return Array.from({ length: count }, (_, index) => `C${index + 2}H${2 * index + 6}`);
}

export function createAttempts(count) {
  return Array.from({ length: count }, (_, index) => ({
    id: `attempt-${index}`,
    level: QUIZ_LEVELS[index % QUIZ_LEVELS.length],
    score: QUESTION_COUNT - 2 - (index % 5),
    durationSec: 41 + (index % 7) * 13,
    finishedAt: getTimestamp(index),
  }));
}

export function createMissedElements(atomicNumbers) {
  return atomicNumbers.map((z, index) => ({ z, missedAt: getTimestamp(index) }));
}

export function createSampleRecords() {
  return {
    favourites: createFavourites([79, 10, 6, 92, 105, 53]),
    history: createHistory(['CuSO4·5H2O', 'Ca(OH)2', 'C6H12O6', 'K4[Fe(CN)6]']),
    attempts: createAttempts(5),
    missedElements: createMissedElements([19, 51, 74]),
  };
}
