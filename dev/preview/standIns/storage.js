import { createStore, del, delMany, get, getMany, keys, set } from 'idb-keyval';

const SESSION_KEY = 'findling-preview-session';

/** AsyncStorage's interface on IndexedDB, because 10,000 items exceed localStorage's quota. */
export function createStorage(simulator) {
  const store = createStore('findling-storage', 'values');

  return {
    getItem: async (key) => (await get(key, store)) ?? null,
    async setItem(key, value) {
      simulator.assertDiskHasSpace();
      await set(key, value, store);
    },
    removeItem: (key) => del(key, store),
    getAllKeys: () => keys(store),
    async multiGet(requestedKeys) {
      const values = await getMany(requestedKeys, store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    multiRemove: (removedKeys) => delMany(removedKeys, store),
  };
}

export const sessionStorage = {
  readSession: async () => JSON.parse(localStorage.getItem(SESSION_KEY)),
  writeSession: async (record) => localStorage.setItem(SESSION_KEY, JSON.stringify(record)),
  clearSession: async () => localStorage.removeItem(SESSION_KEY),
};
