import { recoverCorruptShards } from '../store/corruption';
import { createDatabase } from '../store/database/database';
import { ACCOUNT_TABLES } from '../store/database/tables';
import { createSyncEngine } from '../sync/syncEngine';

function deleteUnreferencedPhotos(photos, changes) {
  for (const { previousRow, nextRow } of changes) {
    const photoPath = previousRow?.localImagePath;
    if (!photoPath || photoPath === nextRow?.localImagePath) continue;
    // A file that cannot be deleted costs only space, and sign-out removes it.
    photos
      .deletePhoto(photoPath)
      .catch((error) => console.warn(`Cannot delete ${photoPath}`, error));
  }
}

/** Loads one user's data from the phone and starts syncing it. Every action takes the result. */
export async function openAccount({ userId, email, backend, device, deviceDatabase }) {
  const database = createDatabase({
    storage: device.storage,
    scope: userId,
    shardCapacities: ACCOUNT_TABLES,
  });
  await recoverCorruptShards(database, await database.load());
  database.subscribeToChanges((changes) => deleteUnreferencedPhotos(device.photos, changes));

  const sync = createSyncEngine({ userId, database, deviceDatabase, backend, device });
  sync.start();
  return { userId, email, database, sync, backend, device };
}

export async function closeAccount(account) {
  account.sync.stop();
  await account.database.close();
}
