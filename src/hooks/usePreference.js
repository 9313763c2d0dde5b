import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';
import { selectPreference } from '../store/preferences';
import { writeValue } from '../store/values';

/** Returns a preference of this phone, and an async function that stores a new value. */
export function usePreference(name) {
  const { deviceDatabase } = useRuntime();
  const value = useStore(deviceDatabase.store, (tables) => selectPreference(tables, name));
  return [value, (nextValue) => writeValue(deviceDatabase, name, nextValue)];
}
