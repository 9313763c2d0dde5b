import { openAdminProject } from './adminProject';
import { waitUntil } from './waitUntil';
import { PROJECT_ID } from '../../dev/backend/settings';

/** Deletes the phone's account, and resolves when the server has removed all of it. */
export async function deleteAccountCompletely(phone) {
  const { userId } = phone.user;
  const markerPath = `deletionMarkers/${userId}`;
  const project = openAdminProject(PROJECT_ID);

  await phone.runtime.session.deleteAccount();
  // The emulator can fail the trigger while it notifies a closed stream of the profile's deletion,
  // and it retries no event. Writing the marker again delivers the retry.
  await waitUntil(async () => !(await project.readDocument(`users/${userId}`)));
  await project.updateDocument(markerPath, {});
  await waitUntil(async () => (await project.readDocument(markerPath)).expiresAt);
  await project.close();
}
