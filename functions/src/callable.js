import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';
import * as v from 'valibot';

import { isAccountDeleted } from './access.js';
import { createDocumentReader } from './documents.js';
import { enforceRateLimit } from './rateLimit.js';
import { REGION } from './settings.js';

function parseData({ name, schema }, data) {
  const result = v.safeParse(schema, data, { abortEarly: true });
  if (result.success) return result.output;

  const [issue] = result.issues;
  const field = v.getDotPath(issue) ?? 'data';
  // The issue's own message can quote the input, which may be megabytes long.
  throw new HttpsError('invalid-argument', `${name}: ${field} failed the ${issue.type} check.`, {
    reason: 'invalid-input',
    field,
  });
}

export async function assertAccountIsActive(readDocument, userId) {
  if (await isAccountDeleted(readDocument, userId)) {
    throw new HttpsError('unauthenticated', `Account ${userId} is deleted.`, {
      reason: 'account-deleted',
    });
  }
}

async function authenticateCaller({ name, canRunAfterDeletion }, auth) {
  if (!auth) {
    throw new HttpsError('unauthenticated', `${name} requires an ID token.`, {
      reason: 'signed-out',
    });
  }
  if (!canRunAfterDeletion) {
    await assertAccountIsActive(createDocumentReader(getFirestore()), auth.uid);
  }
  return auth.uid;
}

/**
 * Defines a callable function that runs `handleCall({ data, userId })` after these checks:
 * - the caller is signed in, unless `isPublic`;
 * - their account has no deletion marker, unless `canRunAfterDeletion`;
 * - the data matches the valibot `schema`, whose output becomes `data`;
 * - the caller is within `rateLimit: { maxCalls, windowMs }`. A public function has no caller to
 *   count against, and limits itself.
 * `options` go to `onCall`.
 */
export function defineCallable(definition, handleCall) {
  const { name, isPublic, rateLimit, options } = definition;

  return onCall({ region: REGION, ...options }, async (request) => {
    if (isPublic) return handleCall({ data: parseData(definition, request.data), userId: null });

    const userId = await authenticateCaller(definition, request.auth);
    const data = parseData(definition, request.data);
    await enforceRateLimit(getFirestore(), { name, userId, ...rateLimit, nowMs: Date.now() });
    return handleCall({ data, userId });
  });
}
