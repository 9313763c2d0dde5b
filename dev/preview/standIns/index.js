import { browserLocalPersistence } from 'firebase/auth';

import { createAppState } from './appState';
import { createFiles } from './files';
import { createLocation } from './location';
import { createMapStandIn } from './map';
import { createNotifications } from './notifications';
import { createPhotos } from './photos';
import { createStorage, sessionStorage } from './storage';
import { clipboard, createNetwork, createShares, createSystem, haptics } from './system';
import { createWebPage } from './WebPage';

/** Returns the browser's counterpart of `createDevice()`. */
export async function createStandIns(simulator) {
  return {
    appState: createAppState(simulator),
    authPersistence: browserLocalPersistence,
    clipboard,
    createId: () => crypto.randomUUID(),
    files: createFiles(simulator),
    haptics,
    location: createLocation(simulator),
    map: createMapStandIn(),
    network: createNetwork(simulator),
    notifications: createNotifications(simulator),
    photos: await createPhotos(simulator),
    sessionStorage,
    shares: createShares(simulator),
    storage: createStorage(simulator),
    system: createSystem(simulator),
    browserTab: { isRequired: async () => false },
    WebPage: createWebPage(simulator),
  };
}
