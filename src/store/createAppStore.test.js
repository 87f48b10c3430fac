import { STORAGE_KEYS } from '../../constants/storage';
import { createMemoryStorage } from '../../dev/createMemoryStorage';
import storageVersion1 from '../../dev/fixtures/storageVersion1.json';
import {
  createAttempts,
  createFavourites,
  createHistory,
  createSampleRecords,
} from '../../dev/sampleRecords';
import { encodeRecords, readStoredRecords } from '../../dev/storedRecords';
import { createAppStore } from './createAppStore';

const WATER = { formula: 'H2O', molarMass: 18.015 };
const FAVOURITES_KEY = STORAGE_KEYS.favourites;

async function openStore(items, { shouldRejectReads = false } = {}) {
  const storage = Object.assign(createMemoryStorage(items), { shouldRejectReads });
  const store = await createAppStore({ storage, defaultLanguage: 'fr' });
  return { storage, getState: store.getState, actions: store.getState().actions };
}

async function openStoreAfterFailedRead(records) {
  const opened = await openStore(encodeRecords(records), { shouldRejectReads: true });
  opened.storage.shouldRejectReads = false;
  return opened;
}

const getAtomicNumbers = (records) => records.map(({ z }) => z);
const getStoredFavourites = (storage) => getAtomicNumbers(readStoredRecords(storage, 'favourites'));

describe('reading', () => {
  test('a fresh install has no records and the default settings', async () => {
    const { getState } = await openStore({});
    expect(getState()).toMatchObject({
      settings: { language: 'fr', theme: 'system', reducedMotion: 'system', defaultView: 'grid' },
      favourites: [],
      history: [],
      attempts: [],
      missedElements: [],
    });
  });

  test('format version 1 opens whole', async () => {
    const { getState } = await openStore(storageVersion1);
    expect(getState()).toMatchObject({
      settings: { language: 'ja', theme: 'dark', reducedMotion: 'on', defaultView: 'list' },
      favourites: [{ z: 79, addedAt: '2027-01-10T18:00:00.000Z' }, { z: 6 }],
      history: [
        { formula: 'CuSO4·5H2O', molarMass: 249.677, createdAt: '2027-01-10T17:00:00.000Z' },
      ],
      attempts: [
        { level: 'medium', score: 8, durationSec: 64, finishedAt: '2027-01-10T16:00:00.000Z' },
      ],
      missedElements: [{ z: 51 }],
    });
  });

  test('opening the store writes nothing', async () => {
    const { storage } = await openStore(storageVersion1);
    expect(storage.items).toEqual(storageVersion1);
  });

  test('an invalid record is dropped alone', async () => {
    const favourites = [null, 'Fe', { z: 26 }, ...createFavourites([119, 79, 79, 6])];
    const { getState } = await openStore(encodeRecords({ favourites }));
    expect(getAtomicNumbers(getState().favourites)).toEqual([79, 6]);
  });

  test('an invalid setting is dropped alone', async () => {
    const { getState } = await openStore(
      encodeRecords({ settings: { language: 'ko', theme: 'sepia' } }),
    );
    expect(getState().settings).toMatchObject({ language: 'ko', theme: 'system' });
  });
});

describe('writing', () => {
  test('records are there after a restart', async () => {
    const { storage, actions } = await openStore({});
    await actions.addFavourite(26);
    const { getState } = await openStore(storage.items);
    expect(getAtomicNumbers(getState().favourites)).toEqual([26]);
  });

  test('a slow write is not overtaken by a later one', async () => {
    const { storage, actions } = await openStore({});
    const { setItem } = storage;
    storage.setItem = jest.fn(setItem).mockImplementationOnce(async (key, text) => {
      await new Promise((resolve) => setTimeout(resolve, 100));
      await setItem(key, text);
    });
    actions.addFavourite(26);
    await jest.advanceTimersByTimeAsync(10);
    actions.removeFavourite(26);
    await jest.advanceTimersByTimeAsync(200);
    expect(getStoredFavourites(storage)).toEqual([]);
  });

  test('a failed write shows a toast and keeps the state in memory', async () => {
    const { storage, actions, getState } = await openStore({});
    storage.shouldRejectWrites = true;
    expect(await actions.addFavourite(26)).toBe(false);
    expect(getState()).toMatchObject({
      favourites: [{ z: 26 }],
      toast: { messageKey: 'common.saveFailed' },
    });
  });

  test('the next successful write also saves what failed under another key', async () => {
    const { storage, actions } = await openStore({});
    storage.shouldRejectWrites = true;
    await actions.addFavourite(26);
    storage.shouldRejectWrites = false;
    await actions.changeSetting('theme', 'dark');
    expect(getStoredFavourites(storage)).toEqual([26]);
  });
});

describe('after a failed read', () => {
  test('the records start empty', async () => {
    const { getState } = await openStoreAfterFailedRead(createSampleRecords());
    expect(getState().favourites).toEqual([]);
  });

  test('a new record is merged with the stored ones', async () => {
    const { storage, actions } = await openStoreAfterFailedRead({ attempts: createAttempts(3) });
    await actions.addAttempt({ level: 'hard', score: 1, durationSec: 5 });
    expect(readStoredRecords(storage, 'attempts').map(({ score }) => score)).toEqual([1, 8, 7, 6]);
  });

  test('changing one setting keeps the other stored settings', async () => {
    const { storage, actions } = await openStoreAfterFailedRead({ settings: { language: 'ko' } });
    await actions.changeSetting('theme', 'dark');
    expect(readStoredRecords(storage, 'settings')).toMatchObject({ language: 'ko', theme: 'dark' });
  });

  test('nothing is written while reads still fail', async () => {
    const { storage, actions } = await openStore(storageVersion1, { shouldRejectReads: true });
    expect(await actions.addFavourite(26)).toBe(false);
    expect(storage.items).toEqual(storageVersion1);
  });

  test('clearing the history spares the entries that the user could not see', async () => {
    const history = createHistory(['NaCl']);
    const { storage, actions } = await openStore(encodeRecords({ history }), {
      shouldRejectReads: true,
    });
    await actions.addHistoryEntry(WATER);
    storage.shouldRejectReads = false;
    await actions.clearHistory();
    expect(readStoredRecords(storage, 'history')).toEqual(history);
  });
});

describe('an unparseable value', () => {
  test.each(['{"version":1,"da', 'null', '[]', '{"version":1,"data":{}}'])(
    '%p is kept under a backup key',
    async (text) => {
      const { storage, actions } = await openStore({ [FAVOURITES_KEY]: text });
      await actions.addFavourite(26);
      expect(storage.items[`${FAVOURITES_KEY}.backup.0`]).toBe(text);
    },
  );

  test('does not replace an earlier backup', async () => {
    const { storage } = await openStore({
      [FAVOURITES_KEY]: 'second',
      [`${FAVOURITES_KEY}.backup.0`]: 'first',
    });
    expect(storage.items).toMatchObject({
      [`${FAVOURITES_KEY}.backup.0`]: 'first',
      [`${FAVOURITES_KEY}.backup.1`]: 'second',
    });
  });

  test('is not overwritten while its backup cannot be written', async () => {
    const storage = createMemoryStorage({ [FAVOURITES_KEY]: 'damaged' });
    const { setItem } = storage;
    storage.setItem = (key, text) =>
      key === FAVOURITES_KEY ? setItem(key, text) : Promise.reject(new Error('Full'));
    const store = await createAppStore({ storage, defaultLanguage: 'en' });
    await store.getState().actions.addFavourite(26);
    expect(storage.items[FAVOURITES_KEY]).toBe('damaged');
  });
});

describe('data of a newer format version', () => {
  const newerItems = { [FAVOURITES_KEY]: '{"version":2,"data":{"starred":[79]}}' };

  test('is not overwritten by a change', async () => {
    const { storage, actions } = await openStore(newerItems);
    expect(await actions.addFavourite(26)).toBe(false);
    expect(storage.items).toEqual(newerItems);
  });

  test('is not overwritten by a reset', async () => {
    const { storage, actions } = await openStore(newerItems);
    await actions.resetUserData();
    expect(storage.items).toMatchObject(newerItems);
  });
});

describe('a reset', () => {
  test.each(['favourites', 'history', 'attempts', 'missedElements'])('empties %s', async (name) => {
    const { storage, actions } = await openStore(storageVersion1);
    await actions.resetUserData();
    expect(readStoredRecords(storage, name)).toEqual([]);
  });

  test('keeps the settings', async () => {
    const { storage, actions } = await openStore(storageVersion1);
    await actions.resetUserData();
    expect(storage.items[STORAGE_KEYS.settings]).toBe(storageVersion1[STORAGE_KEYS.settings]);
  });

  test('removes the backups', async () => {
    const { storage, actions } = await openStore({ [FAVOURITES_KEY]: 'damaged' });
    await actions.resetUserData();
    expect(Object.values(storage.items)).not.toContain('damaged');
  });
});

describe('the history', () => {
  test('keeps the 50 newest entries', async () => {
    const { actions, getState } = await openStore({});
    for (let count = 1; count <= 51; count += 1) {
      await actions.addHistoryEntry({ formula: `C${count}`, molarMass: 12.011 * count });
    }
    const formulas = getState().history.map(({ formula }) => formula);
    expect([formulas.length, formulas[0], formulas.at(-1)]).toEqual([50, 'C51', 'C2']);
  });

  test('moves a repeated formula to the top', async () => {
    const { actions, getState } = await openStore(
      encodeRecords({ history: createHistory(['NaCl', 'H2O']) }),
    );
    await actions.addHistoryEntry(WATER);
    expect(getState().history.map(({ formula }) => formula)).toEqual(['H2O', 'NaCl']);
  });
});
