import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import * as v from 'valibot';

import { preparePhoto } from './jpeg.js';
import { addMedia, hasQuotaFor, MEDIA_QUOTA_BYTES } from './mediaDocuments.js';
import { PHOTO_MAX_BYTES } from '../../shared/limits.js';
import { assertAccountIsActive, defineCallable } from '../callable.js';
import { createDocumentReader } from '../documents.js';
import { MINUTE_MS } from '../durations.js';

// Five photos a second, which an import on a fast connection does not reach.
export const UPLOAD_RATE_LIMIT = { maxCalls: 300, windowMs: MINUTE_MS };

const BASE64_MAX_LENGTH = Math.ceil(PHOTO_MAX_BYTES / 3) * 4;

/** Stores a JPEG with its thumbnail, and returns the media id. */
export async function storeUpload(firestore, { ownerId, bytes }) {
  const photo = await preparePhoto(bytes);
  if (!(await hasQuotaFor(firestore, { ownerId, photo }))) {
    throw new HttpsError(
      'failed-precondition',
      `The photos of user ${ownerId} would exceed ${MEDIA_QUOTA_BYTES} bytes.`,
      { reason: 'quota-exceeded', quotaBytes: MEDIA_QUOTA_BYTES },
    );
  }
  return firestore.runTransaction(async (transaction) => {
    // The account may have been deleted while the photo was decoded.
    await assertAccountIsActive(createDocumentReader(firestore, transaction), ownerId);
    return addMedia(firestore, transaction, { ownerId, photo });
  });
}

export const uploadMedia = defineCallable(
  {
    name: 'uploadMedia',
    schema: v.object({ jpegBase64: v.pipe(v.string(), v.maxLength(BASE64_MAX_LENGTH)) }),
    rateLimit: UPLOAD_RATE_LIMIT,
    options: { memory: '1GiB', concurrency: 4 },
  },
  async ({ data, userId }) => {
    const bytes = Buffer.from(data.jpegBase64, 'base64');
    return { mediaId: await storeUpload(getFirestore(), { ownerId: userId, bytes }) };
  },
);
