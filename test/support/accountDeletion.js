import { openAdminProject } from './adminProject';
import { waitUntil } from './waitUntil';
import { PROJECT_ID } from '../../dev/backend/settings';

/** Deletes the phone's account, and resolves when the server has removed all of it. */
export async function deleteAccountCompletely(phone) {
  const markerPath = `deletionMarkers/${phone.user.userId}`;
  const project = openAdminProject(PROJECT_ID);

  await phone.runtime.session.deleteAccount();
  await waitUntil(async () => (await project.readDocument(markerPath)).expiresAt);
  await project.close();
}
