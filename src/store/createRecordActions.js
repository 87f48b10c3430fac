import { randomUUID } from 'expo-crypto';

import { MAX_HISTORY_ENTRIES } from '../../constants/storage';

const USER_RECORD_NAMES = ['favourites', 'history', 'attempts', 'missedElements'];

const getTimestamp = () => new Date().toISOString();
const withoutElement = (records, z) => records.filter((record) => record.z !== z);

function sortNewestFirst(records, timestampField) {
  const getTime = (record) => Date.parse(record[timestampField]);
  return records.sort((first, second) => getTime(second) - getTime(first));
}

/**
 * Returns the actions that change stored records. Each resolves to whether the change was saved.
 * Lists are kept newest first. A change function may be applied again to data that is read late,
 * so it states an outcome (add, remove) and never a toggle.
 */
export function createRecordActions({ update, reset }, getState) {
  function putFavourite(favourite) {
    return update('favourites', (favourites) =>
      sortNewestFirst([favourite, ...withoutElement(favourites, favourite.z)], 'addedAt'),
    );
  }

  function removeHistoryEntries(ids) {
    return update('history', (history) => history.filter(({ id }) => !ids.includes(id)));
  }

  return {
    changeSetting: (name, value) =>
      update('settings', (settings) => ({ ...settings, [name]: value })),

    addFavourite: (z) => putFavourite({ z, addedAt: getTimestamp() }),
    restoreFavourite: putFavourite,
    removeFavourite: (z) => update('favourites', (favourites) => withoutElement(favourites, z)),

    addHistoryEntry({ formula, molarMass }) {
      const entry = { id: randomUUID(), formula, molarMass, createdAt: getTimestamp() };
      return update('history', (history) => {
        const otherEntries = history.filter((other) => other.formula !== formula);
        return [entry, ...otherEntries].slice(0, MAX_HISTORY_ENTRIES);
      });
    },
    restoreHistoryEntry: (entry) =>
      update('history', (history) => {
        if (history.some(({ formula }) => formula === entry.formula)) return history;
        return sortNewestFirst([entry, ...history], 'createdAt').slice(0, MAX_HISTORY_ENTRIES);
      }),
    removeHistoryEntry: (id) => removeHistoryEntries([id]),
    // By id, so that entries which could not be read, and which the user never saw, survive.
    clearHistory: () => removeHistoryEntries(getState().history.map(({ id }) => id)),

    addAttempt({ level, score, durationSec }) {
      const attempt = { id: randomUUID(), level, score, durationSec, finishedAt: getTimestamp() };
      return update('attempts', (attempts) => [attempt, ...attempts]);
    },

    addMissedElements(atomicNumbers) {
      const missedAt = getTimestamp();
      return update('missedElements', (missedElements) => [
        ...atomicNumbers.map((z) => ({ z, missedAt })),
        ...missedElements.filter(({ z }) => !atomicNumbers.includes(z)),
      ]);
    },
    removeMissedElement: (z) => update('missedElements', (records) => withoutElement(records, z)),

    resetUserData: () => reset(USER_RECORD_NAMES),
  };
}
