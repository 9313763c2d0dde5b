import { startEmulators } from './emulators.mjs';
import { startMailServer } from './mailServer.mjs';
import { checkPortsAreFree, checkPrograms } from './prerequisites.mjs';
import { ADMIN_ENVIRONMENT, LOOPBACK_HOST } from './settings.js';

/**
 * Starts the SMTP server and the emulators, awaits `runTask`, then stops them.
 * `runTask` receives `exitPromise`, which resolves when the emulators exit, as on Ctrl-C.
 */
export async function runWithLocalBackend(runTask, { host = LOOPBACK_HOST, onMail } = {}) {
  checkPrograms();
  await checkPortsAreFree(['auth', 'firestore', 'firestoreWebSocket', 'functions'], host);
  await checkPortsAreFree(['hub', 'logging', 'eventarc', 'tasks', 'smtp'], LOOPBACK_HOST);
  Object.assign(process.env, ADMIN_ENVIRONMENT);

  const mailServer = await startMailServer({ onMail });
  let emulators;
  try {
    emulators = await startEmulators({ host });
    return await runTask({ exitPromise: emulators.exitPromise });
  } finally {
    await emulators?.stop();
    await mailServer.stop();
  }
}
