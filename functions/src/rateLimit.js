import { createHash } from 'node:crypto';

import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

export function createRateLimitError(name, retryAfterMs) {
  return new HttpsError(
    'resource-exhausted',
    `${name} was called too often. Retry after ${retryAfterMs} ms.`,
    { reason: 'rate-limited', retryAfterMs },
  );
}

/** The id is a hash, so that a counter which outlives its account does not hold the uid. */
export function getCounterReference(firestore, { name, userId, windowEndMs }) {
  const counterId = createHash('sha256').update(`${name}:${userId}:${windowEndMs}`).digest('hex');
  return firestore.doc(`rateLimits/${counterId}`);
}

/** Counts one call in the current fixed window, and throws once the count exceeds `maxCalls`. */
export async function enforceRateLimit(firestore, { name, userId, maxCalls, windowMs, nowMs }) {
  const windowEndMs = (Math.floor(nowMs / windowMs) + 1) * windowMs;
  const counterReference = getCounterReference(firestore, { name, userId, windowEndMs });

  // An increment needs no transaction, so parallel calls by one user do not abort each other.
  await counterReference.set(
    { callCount: FieldValue.increment(1), expiresAt: Timestamp.fromMillis(windowEndMs) },
    { merge: true },
  );
  const counter = await counterReference.get();
  if (counter.get('callCount') > maxCalls) throw createRateLimitError(name, windowEndMs - nowMs);
}
