import { recoverCorruptShards } from '../store/corruption';
import { createDatabase, eraseDatabase } from '../store/database/database';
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
export async function openAccount({
  userId,
  email,
  backend,
  device,
  deviceDatabase,
  onAccountDeleted,
}) {
  const database = createDatabase({
    storage: device.storage,
    scope: userId,
    shardCapacities: ACCOUNT_TABLES,
  });
  await recoverCorruptShards(database, await database.load());
  database.subscribeToChanges((changes) => deleteUnreferencedPhotos(device.photos, changes));

  const sync = createSyncEngine({
    userId,
    database,
    deviceDatabase,
    backend,
    device,
    onAccountDeleted,
  });
  sync.start();
  return { userId, email, database, sync, backend, device };
}

export async function closeAccount(account) {
  account.sync.stop();
  await account.database.close();
}

/** Erases the rows and photos of a closed account. Drafts belong to the phone, and stay. */
export async function eraseAccount({ userId, database, device }) {
  const { items, profile } = database.getTables();
  for (const { localImagePath } of [...items.values(), ...profile.values()]) {
    if (localImagePath) await device.photos.deletePhoto(localImagePath);
  }
  await eraseDatabase({ storage: device.storage, scope: userId });
}
