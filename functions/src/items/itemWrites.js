import { advanceChangeMarker } from './changeMarker.js';
import { updateCredit } from './credit.js';
import { copyResavePhoto } from './resavePhoto.js';
import { fanOutChange } from '../feed/fanOut.js';
import { deleteReplacedMedia } from '../media/mediaCleanup.js';

/** Each step returns without a read when the write did not change the fields that it depends on. */
export async function handleItemWrite(firestore, change) {
  const { before, after } = change;

  // Before the fan-out, so that followers fetch the verified credit and the copied photo.
  await updateCredit(firestore, change);
  await copyResavePhoto(firestore, change);
  await advanceChangeMarker(firestore, change);
  await fanOutChange(firestore, 'save', change);
  await deleteReplacedMedia(firestore, {
    userId: before?.ownerId,
    previousUrl: before?.imageUrl,
    nextUrl: after?.imageUrl,
  });
}
