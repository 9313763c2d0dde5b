import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getReactNativePersistence } from 'firebase/auth';

import { appState } from './appState';
import { browserTab } from './browserTab';
import { clipboard } from './clipboard';
import { files } from './files';
import { haptics } from './haptics';
import { location } from './location';
import { createMap } from './map';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { photos } from './photos';
import { sessionStorage } from './sessionStorage';
import { shares } from './shares';
import { createSystem } from './system';
import { WebPage } from './WebPage';

/** Configures the native modules and returns their adapters. An entry point calls it once. */
export function createDevice() {
  return {
    storage: AsyncStorage,
    sessionStorage,
    authPersistence: getReactNativePersistence(AsyncStorage),
    createId: randomUUID,
    network: createNetwork(),
    appState,
    location,
    photos,
    shares,
    files,
    clipboard,
    haptics,
    system: createSystem(),
    notifications: createNotifications(),
    browserTab,
    WebPage,
    map: createMap(),
  };
}
