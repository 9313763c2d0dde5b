import { createEmitter } from './emitter';

export function createFakeNetwork() {
  const emitter = createEmitter();
  let isConnected = true;
  return {
    subscribe(listener) {
      listener(isConnected);
      return emitter.subscribe(listener);
    },

    isConnected: () => isConnected,
    setConnected(isNowConnected) {
      isConnected = isNowConnected;
      emitter.emit(isConnected);
    },
  };
}

export function createFakeAppState() {
  const emitter = createEmitter();
  let isActive = true;
  return {
    isActive: () => isActive,
    subscribe: emitter.subscribe,

    setActive(isNowActive) {
      isActive = isNowActive;
      emitter.emit(isActive);
    },
  };
}

export function createFakeSystem() {
  const emitter = createEmitter();
  const system = {
    openedUrls: [],
    settingsOpenCount: 0,

    async openSettings() {
      system.settingsOpenCount += 1;
    },
    openUrl: async (url) => system.openedUrls.push(url),
    getInitialUrl: async () => null,
    subscribeToUrls: emitter.subscribe,
    usesMetricUnits: () => true,
    async hideSplashScreen() {},
    setAppearance() {},

    receiveUrl: emitter.emit,
  };
  return system;
}
