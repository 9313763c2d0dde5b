import { createStore } from 'zustand/vanilla';

import { CONDITIONS_STORAGE_KEY, DEFAULT_CONDITIONS } from './conditions.mjs';
import { createSamplePhotoUris } from './samplePhotos';

function createConditionsStore() {
  const storedConditions = JSON.parse(localStorage.getItem(CONDITIONS_STORAGE_KEY));
  const store = createStore(() => ({ ...DEFAULT_CONDITIONS, ...storedConditions }));
  store.subscribe((state) => localStorage.setItem(CONDITIONS_STORAGE_KEY, JSON.stringify(state)));
  return store;
}

function createEmitter() {
  const listeners = new Set();
  return {
    emit: (event) => Promise.all([...listeners].map((listener) => listener(event))),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** The state and events of the simulated phone: stand-ins read them, and the controls set them. */
export function createSimulator() {
  const conditions = createConditionsStore();
  const shares = createEmitter();

  return {
    conditions,
    shares,
    deepLinks: createEmitter(),
    notificationOpens: createEmitter(),
    /** Requests of the app to the operating system, as `{ text, notificationUrl }`. */
    systemEvents: createEmitter(),

    receiveShare: ({ text = '', title = '', photoCount = 0 }) =>
      shares.emit({ text, title, imageUris: createSamplePhotoUris(photoCount) }),

    async requestPermission(conditionName) {
      const { [conditionName]: permission, permissionAnswer } = conditions.getState();
      if (permission === 'askable') conditions.setState({ [conditionName]: permissionAnswer });
      return conditions.getState()[conditionName];
    },

    assertDiskHasSpace() {
      if (conditions.getState().isDiskFull) {
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      }
    },
  };
}
