import { createSyncTask } from './syncTask';
import { isTransientError } from '../domain/errors';
import { applyUploadedPhoto, isAwaitingUpload } from '../domain/photos';

/** Uploads the photos of pending rows, apart from the push so that a slow one blocks nothing. */
export function createPhotoWorker(context) {
  const { backend, database, device, pendingQueue } = context;

  /** Resolves with false when the photo was replaced or its row removed during the upload. */
  function storePhotoUrl({ tableName, row: { id, localImagePath } }, photoUrl) {
    return database.write((batch) => {
      const row = batch.getRow(tableName, id);
      if (row?.localImagePath !== localImagePath) return false;
      batch.putRow(tableName, applyUploadedPhoto(tableName, row, photoUrl));
      return true;
    });
  }

  async function uploadPhoto(entry) {
    let photoUrl;
    try {
      photoUrl = await backend.mediaStore.put(device.photos.getUri(entry.row.localImagePath));
    } catch (error) {
      if (isTransientError(error)) throw error;
      await pendingQueue.recordFailure(entry);
      return;
    }
    const isStored = await storePhotoUrl(entry, photoUrl);
    if (!isStored) await backend.mediaStore.remove(photoUrl);
  }

  const requestRun = createSyncTask(context, async () => {
    const [entry] = pendingQueue.listEntries({ isEligible: isAwaitingUpload, maxCount: 1 });
    if (!entry) return;
    await uploadPhoto(entry);
    requestRun();
  });
  pendingQueue.addListener(requestRun);

  return { requestRun };
}
