import { STORAGE_KEYS } from '../constants/storage';
import { encodeStoredValue } from '../utils/storage/storedValue';

/** Turns `{favourites: […], settings: {…}}` into the keys and texts that the app stores. */
export function encodeRecords(records) {
  return Object.fromEntries(
    Object.entries(records).map(([name, data]) => [STORAGE_KEYS[name], encodeStoredValue(data)]),
  );
}

/** Returns the data of record type `name` in an in-memory storage, or undefined if none is stored. */
export function readStoredRecords(storage, name) {
  const text = storage.items[STORAGE_KEYS[name]];
  return text === undefined ? undefined : JSON.parse(text).data;
}
