/**
 * An in-memory stand-in for AsyncStorage. `items` maps keys to stored text. Set `shouldRejectReads`
 * or `shouldRejectWrites` on the result, at any time, to make those calls fail.
 */
export function createMemoryStorage(items = {}) {
  const storage = {
    items: { ...items },
    shouldRejectReads: false,
    shouldRejectWrites: false,

    async getItem(key) {
      if (storage.shouldRejectReads) throw new Error(`Rejected read of ${key}`);
      return storage.items[key] ?? null;
    },
    async setItem(key, text) {
      if (storage.shouldRejectWrites) throw new Error(`Rejected write of ${key}`);
      storage.items[key] = text;
    },
    async removeItem(key) {
      if (storage.shouldRejectWrites) throw new Error(`Rejected removal of ${key}`);
      delete storage.items[key];
    },
  };
  return storage;
}
