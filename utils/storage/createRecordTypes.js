import { ELEMENT_COUNT } from '../../constants/periodicTable';
import { QUESTION_COUNT, QUIZ_LEVELS } from '../../constants/quiz';
import { DEFAULT_SETTINGS, SETTING_OPTIONS } from '../../constants/settings';
import { STORAGE_KEYS } from '../../constants/storage';

const isText = (value) => typeof value === 'string' && value !== '';
const isTimestamp = (value) => isText(value) && !Number.isNaN(Date.parse(value));
const isIntegerBetween = (value, min, max) =>
  Number.isInteger(value) && value >= min && value <= max;
const isAtomicNumber = (value) => isIntegerBetween(value, 1, ELEMENT_COUNT);

function isFavourite({ z, addedAt }) {
  return isAtomicNumber(z) && isTimestamp(addedAt);
}

function isCalcEntry({ id, formula, molarMass, createdAt }) {
  return isText(id) && isText(formula) && Number.isFinite(molarMass) && isTimestamp(createdAt);
}

function isQuizAttempt({ id, level, score, durationSec, finishedAt }) {
  return (
    isText(id) &&
    QUIZ_LEVELS.includes(level) &&
    isIntegerBetween(score, 0, QUESTION_COUNT) &&
    isIntegerBetween(durationSec, 0, Infinity) &&
    isTimestamp(finishedAt)
  );
}

function isMissedElement({ z, missedAt }) {
  return isAtomicNumber(z) && isTimestamp(missedAt);
}

function createListType(key, isValidRecord, identityField) {
  function keepValid(records) {
    const identities = new Set();
    return records.filter((record) => {
      if (!record || !isValidRecord(record) || identities.has(record[identityField])) return false;
      identities.add(record[identityField]);
      return true;
    });
  }
  return { key, emptyData: [], isContainer: Array.isArray, keepValid };
}

function createSettingsType(defaultLanguage) {
  const emptyData = { language: defaultLanguage, ...DEFAULT_SETTINGS };
  function keepValid(settings) {
    const validEntries = Object.entries(SETTING_OPTIONS)
      .filter(([name, options]) => options.includes(settings[name]))
      .map(([name]) => [name, settings[name]]);
    return { ...emptyData, ...Object.fromEntries(validEntries) };
  }
  const isContainer = (data) => typeof data === 'object' && data !== null && !Array.isArray(data);
  return { key: STORAGE_KEYS.settings, emptyData, isContainer, keepValid };
}

/**
 * Describes each stored record type: its key, its data when nothing is stored, and how to drop
 * invalid records one by one.
 */
export function createRecordTypes(defaultLanguage) {
  return {
    settings: createSettingsType(defaultLanguage),
    favourites: createListType(STORAGE_KEYS.favourites, isFavourite, 'z'),
    history: createListType(STORAGE_KEYS.history, isCalcEntry, 'id'),
    attempts: createListType(STORAGE_KEYS.attempts, isQuizAttempt, 'id'),
    missedElements: createListType(STORAGE_KEYS.missedElements, isMissedElement, 'z'),
  };
}
