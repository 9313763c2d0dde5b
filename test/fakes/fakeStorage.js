/** Android's AsyncStorage cannot read back a larger value. */
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** AsyncStorage in memory. A test may replace `beforeWrite` or `beforeRead` with one that throws. */
export function createFakeStorage(entries = []) {
  const valuesByKey = new Map(entries);

  const storage = {
    valuesByKey,
    beforeRead() {},
    beforeWrite() {},

    async getItem(key) {
      storage.beforeRead(key);
      return valuesByKey.get(key) ?? null;
    },
    async setItem(key, value) {
      storage.beforeWrite(key, value);
      if (Buffer.byteLength(value) > MAX_VALUE_BYTES) {
        throw new Error(`Value of ${key} exceeds ${MAX_VALUE_BYTES} bytes`);
      }
      valuesByKey.set(key, value);
    },
    async removeItem(key) {
      storage.beforeWrite(key, null);
      valuesByKey.delete(key);
    },
    getAllKeys: async () => [...valuesByKey.keys()],
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await storage.getItem(key)])),
    multiRemove: (keys) => Promise.all(keys.map(storage.removeItem)),

    setDiskFull(isFull) {
      storage.beforeWrite = (key, value) => {
        if (isFull && value !== null) throw new Error('SQLITE_FULL: database or disk is full');
      };
    },
  };
  return storage;
}
