import { createSyncTask, keepListening } from './syncTask';
import { putPulledRows } from '../store/remoteRows';

/** Pulls the user's profile, or learns that they have none yet. */
export function createProfileWorker(context) {
  const { backend, connection, database, userId } = context;

  const requestRun = createSyncTask(context, async () => {
    const profile = await connection.trackRequest(backend.fetchRow('users', userId));
    if (profile) await database.write((batch) => putPulledRows(batch, 'profile', [profile]));
    connection.store.setState({ isProfileMissing: profile === null });
  });

  return {
    requestRun,
    startListening: () =>
      keepListening(context, (onError) => backend.watchRow('users', userId, requestRun, onError)),
  };
}
