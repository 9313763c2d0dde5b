import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const AccountContext = createContext(null);

/** Returns the open account, or null on the screens before sign-in. */
export function useAccount() {
  return useContext(AccountContext);
}

/** Subscribes to the account's tables. `selector` must return the same value for the same data. */
export function useTables(selector) {
  return useStore(useAccount().database.store, selector);
}

/** Returns one row, or undefined, and re-renders only when that row changes. */
export function useRow(tableName, rowId) {
  return useTables((tables) => tables[tableName].get(rowId));
}
