import { getFirestore } from 'firebase-admin/firestore';
import * as v from 'valibot';

import { deleteUnreferencedMedia } from './mediaCleanup.js';
import { defineCallable } from '../callable.js';
import { MINUTE_MS } from '../durations.js';
import { idSchema } from '../idSchemas.js';

export const DELETE_MEDIA_RATE_LIMIT = { maxCalls: 300, windowMs: MINUTE_MS };

/** Deletes an unused photo of the caller. Any other id is ignored, so a retry succeeds too. */
export const deleteMedia = defineCallable(
  {
    name: 'deleteMedia',
    schema: v.object({ mediaId: idSchema }),
    rateLimit: DELETE_MEDIA_RATE_LIMIT,
  },
  async ({ data: { mediaId }, userId }) => {
    await deleteUnreferencedMedia(getFirestore(), { userId, mediaId });
    return {};
  },
);
