import { keepListening } from './listeners';
import { createSyncTask } from './syncTask';
import { isRefusal } from '../domain/errors';
import { putPulledRows } from '../store/remoteRows';

/** Pulls the user's profile, or learns that they have none yet, or that their account is deleted. */
export function createProfileWorker(context) {
  const { backend, connection, database, onAccountDeleted, userId } = context;

  async function fetchProfile() {
    try {
      return await connection.trackRequest(backend.fetchRow('users', userId));
    } catch (error) {
      // The rules refuse a deleted account everything but its marker.
      const deletionMarker =
        isRefusal(error) && (await backend.fetchRow('deletionMarkers', userId));
      if (deletionMarker) await onAccountDeleted();
      throw error;
    }
  }

  async function pullProfile() {
    const profile = await fetchProfile();
    if (profile) await database.write((batch) => putPulledRows(batch, 'profile', [profile]));
    connection.store.setState({ isProfileMissing: profile === null });
  }

  const requestRun = createSyncTask(context, pullProfile, { isEssential: true });

  return {
    requestRun,
    startListening: () =>
      keepListening(context, (onError) =>
        backend.watchRow('users', userId, requestRun, () => {
          onError();
          requestRun();
        }),
      ),
  };
}
