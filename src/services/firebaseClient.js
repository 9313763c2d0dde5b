import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  disableNetwork,
  enableNetwork,
  getFirestore,
  terminate,
} from 'firebase/firestore';

/** `appName` tells several clients in one process apart. */
export function createFirebaseClient({ config, authPersistence, appName }) {
  const app = initializeApp(config.firebase, appName);
  const auth = initializeAuth(app, { persistence: authPersistence });
  const firestore = getFirestore(app);

  if (config.emulators) {
    const { host, authPort, firestorePort } = config.emulators;
    connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });
    connectFirestoreEmulator(firestore, host, firestorePort);
  }

  let isNetworkEnabled = true;

  /** Firestore cannot see the phone's connectivity, and would back off long after it returns. */
  async function setNetworkEnabled(isEnabled) {
    // Enabling an enabled network opens a second stream, which crashes the SDK.
    if (isEnabled === isNetworkEnabled) return;
    isNetworkEnabled = isEnabled;
    await (isEnabled ? enableNetwork(firestore) : disableNetwork(firestore));
  }

  async function closeClient() {
    await terminate(firestore);
    await deleteApp(app);
  }

  return { auth, firestore, setNetworkEnabled, closeClient };
}
