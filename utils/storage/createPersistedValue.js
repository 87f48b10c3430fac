import { addBackup } from './backups';
import { decodeStoredValue, encodeStoredValue } from './storedValue';

async function readData(storage, recordType) {
  const text = await storage.getItem(recordType.key);
  if (text === null) return recordType.emptyData;
  const { status, data } = decodeStoredValue(text, recordType);
  if (status === 'readable') return data;
  if (status === 'newerVersion') throw new Error(`${recordType.key} has a newer format version`);
  await addBackup(storage, recordType.key, text);
  return recordType.emptyData;
}

/**
 * Holds the data of one record type in memory and writes it to its key. The key is never written
 * before it has been read: until a read succeeds, changes are kept as functions, and are then
 * applied to what was read. `onChange` receives the data whenever it changes.
 */
export function createPersistedValue(storage, recordType, onChange) {
  let data = recordType.emptyData;
  let savedData = data;
  let isLoaded = false;
  let changesBeforeLoad = [];

  function setData(nextData) {
    data = nextData;
    onChange(data);
  }

  async function load() {
    savedData = await readData(storage, recordType);
    setData(changesBeforeLoad.reduce((result, applyChange) => applyChange(result), savedData));
    changesBeforeLoad = [];
    isLoaded = true;
  }

  function update(applyChange) {
    if (!isLoaded) changesBeforeLoad.push(applyChange);
    setData(applyChange(data));
  }

  async function save() {
    if (changesBeforeLoad.length > 0) await load();
    const dataToSave = data;
    if (dataToSave === savedData) return;
    await storage.setItem(recordType.key, encodeStoredValue(dataToSave));
    savedData = dataToSave;
  }

  return { load, update, save };
}
