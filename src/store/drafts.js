// A draft is a share that has not been saved or discarded yet. Its id becomes its item's id.
import { SHARED_TEXT_MAX_LENGTH } from '../../functions/shared/limits';
import { truncateText } from '../../functions/shared/text';

/** Copies photos into the app's storage, and returns `{ photos, unreadablePhotoCount }`. */
export async function storePhotos(device, imageUris) {
  const photos = [];
  let unreadablePhotoCount = 0;
  // One at a time, because a decoded photo takes tens of megabytes.
  for (const imageUri of imageUris) {
    try {
      photos.push({ id: device.createId(), path: await device.photos.storePhoto(imageUri) });
    } catch {
      unreadablePhotoCount += 1;
    }
  }
  return { photos, unreadablePhotoCount };
}

export function deletePhotos(device, photos) {
  return Promise.all(photos.map(({ path }) => device.photos.deletePhoto(path)));
}

export async function storeDraft({ device, deviceDatabase }, { title, text, imageUris }) {
  const fullText = text.includes(title) ? text : `${title}\n${text}`.trim();
  const draft = {
    id: device.createId(),
    createdAt: Date.now(),
    text: truncateText(fullText, SHARED_TEXT_MAX_LENGTH),
    ...(await storePhotos(device, imageUris)),
  };
  await deviceDatabase.write((batch) => batch.putRow('drafts', draft));
}

export function deleteDraft({ deviceDatabase }, draftId) {
  return deviceDatabase.write((batch) => batch.deleteRow('drafts', draftId));
}
