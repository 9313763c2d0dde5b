import { createAuthService } from './authService';
import { createFirebaseClient } from './firebaseClient';
import { createFunctionCaller } from './functionCaller';
import { createMediaStore } from './mediaStore';
import { createRowReader } from './rowReader';
import { createRowWriter } from './rowWriter';

/** Everything the app asks of the server. A failed request rejects with a BackendError. */
export function createBackend({ config, device, appName }) {
  const { functionsUrl } = config;
  const { auth, firestore, setNetworkEnabled, closeClient } = createFirebaseClient({
    config,
    authPersistence: device.authPersistence,
    appName,
  });
  const callFunction = createFunctionCaller({ auth, functionsUrl });

  return {
    ...createAuthService({ auth, callFunction }),
    ...createRowReader(firestore),
    ...createRowWriter(firestore),
    mediaStore: createMediaStore({
      callFunction,
      functionsUrl,
      readBase64: device.photos.readBase64,
    }),
    inspectLink: (url) => callFunction('inspectLink', { url }),
    submitReport: (report) => callFunction('submitReport', report),
    deleteAccount: () => callFunction('deleteAccount', {}),
    setNetworkEnabled,
    close: closeClient,
  };
}
