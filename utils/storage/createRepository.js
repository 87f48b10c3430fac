import { removeBackups } from './backups';
import { createPersistedValue } from './createPersistedValue';

/**
 * Keeps every record type in memory and writes changes through to `storage`, in order.
 * `onChange(name, data)` reports new data and `onSaveError()` a change that was not saved.
 */
export function createRepository({ storage, recordTypes, onChange, onSaveError }) {
  const valuesByName = {};
  for (const [name, recordType] of Object.entries(recordTypes)) {
    valuesByName[name] = createPersistedValue(storage, recordType, (data) => onChange(name, data));
  }
  const values = Object.values(valuesByName);
  let writeQueue = Promise.resolve();

  function enqueueWrites(writes) {
    writeQueue = writeQueue.then(async () => {
      const results = await Promise.allSettled(writes.map((write) => write()));
      const isSaved = results.every(({ status }) => status === 'fulfilled');
      if (!isSaved) onSaveError();
      return isSaved;
    });
    return writeQueue;
  }

  // Every type is offered a save, so that one success also stores what an earlier failure left.
  const saves = values.map((value) => value.save);

  return {
    /** Reads every type. One that cannot be read starts empty and is read again before a write. */
    async load() {
      await Promise.allSettled(values.map((value) => value.load()));
    },

    /** Applies the pure function `applyChange` at once. Resolves to whether it was saved. */
    update(name, applyChange) {
      valuesByName[name].update(applyChange);
      return enqueueWrites(saves);
    },

    /** Empties the named types and removes all backups. Resolves to whether that was saved. */
    async reset(names) {
      for (const name of names) valuesByName[name].update(() => []);
      // Saving comes first: it can back up an unparseable value that must then be removed too.
      const isSaved = await enqueueWrites(saves);
      const backupRemovals = Object.values(recordTypes).map(
        (recordType) => () => removeBackups(storage, recordType.key),
      );
      return (await enqueueWrites(backupRemovals)) && isSaved;
    },
  };
}
