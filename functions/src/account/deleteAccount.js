import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import * as v from 'valibot';

import { defineCallable } from '../callable.js';
import { HOUR_MS } from '../durations.js';

export const DELETE_ACCOUNT_RATE_LIMIT = { maxCalls: 10, windowMs: HOUR_MS };

/**
 * Writes the deletion marker, which ends the account's access at once. The marker's trigger removes
 * the data. A repeated call succeeds, because the first reply may have been lost.
 */
export const deleteAccount = defineCallable(
  {
    name: 'deleteAccount',
    schema: v.strictObject({}),
    rateLimit: DELETE_ACCOUNT_RATE_LIMIT,
    canRunAfterDeletion: true,
  },
  async ({ userId }) => {
    await getFirestore()
      .doc(`deletionMarkers/${userId}`)
      .set({ serverCreatedAt: FieldValue.serverTimestamp(), expiresAt: null });
    return {};
  },
);
