import { randomUUID } from 'node:crypto';

import { createFakeFiles } from './fakeFiles';
import { createFakeLocation } from './fakeLocation';
import { createFakeMap } from './fakeMap';
import { createFakeNotifications } from './fakeNotifications';
import { createFakePhotos } from './fakePhotos';
import { createFakeShares } from './fakeShares';
import { createFakeStorage } from './fakeStorage';
import { createFakeAppState, createFakeNetwork, createFakeSystem } from './fakeSystem';
import { FakeWebPage } from './FakeWebPage';

function createFakeSessionStorage() {
  let storedRecord = null;
  return {
    readSession: async () => storedRecord,
    async writeSession(record) {
      storedRecord = record;
    },
    async clearSession() {
      storedRecord = null;
    },
  };
}

function createFakeClipboard() {
  let storedText = '';
  return {
    readText: async () => storedText,
    async writeText(text) {
      storedText = text;
    },
  };
}

/** The adapters of src/device, in memory, each with the controls that tests need. */
export function createFakeDevice() {
  return {
    storage: createFakeStorage(),
    sessionStorage: createFakeSessionStorage(),
    authPersistence: [],
    createId: randomUUID,
    network: createFakeNetwork(),
    appState: createFakeAppState(),
    location: createFakeLocation(),
    photos: createFakePhotos(),
    shares: createFakeShares(),
    files: createFakeFiles(),
    clipboard: createFakeClipboard(),
    haptics: { async notifySuccess() {}, async notifySelection() {} },
    system: createFakeSystem(),
    notifications: createFakeNotifications(),
    browserTab: { isRequired: async () => false, async openUrl() {} },
    WebPage: FakeWebPage,
    map: createFakeMap(),
  };
}
