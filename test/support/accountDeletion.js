import { openAdminProject } from './adminProject';
import { waitUntil } from './waitUntil';
import { PROJECT_ID } from '../../dev/backend/settings';

const RETRY_INTERVAL_MS = 1000;

/** Deletes the phone's account, and resolves when the server has removed all of it. */
export async function deleteAccountCompletely(phone) {
  const markerPath = `deletionMarkers/${phone.user.userId}`;
  const project = openAdminProject(PROJECT_ID);

  // The emulator fails the trigger once for each closed stream that had watched the profile, and it
  // retries no event. Writing the marker again delivers the retry that production would make.
  async function retryUnlessFinished() {
    const { before: marker } = await project.updateDocument(markerPath, {});
    return marker.expiresAt;
  }

  await phone.runtime.session.deleteAccount();
  await waitUntil(retryUnlessFinished, { intervalMs: RETRY_INTERVAL_MS });
  await project.close();
}
