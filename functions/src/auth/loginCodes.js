// loginCodes/{keyed hash of the address} holds the times of recent mails and the current code's
// keyed hash. A successful sign-in deletes the document, which also resets the send limits.
import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import {
  LOGIN_CODE_LENGTH,
  LOGIN_CODE_LIFETIME_MS,
  LOGIN_CODE_MAX_ATTEMPTS,
  LOGIN_CODE_RESEND_INTERVAL_MS,
} from '../../shared/limits.js';
import { DAY_MS, HOUR_MS } from '../durations.js';
import { createRateLimitError } from '../rateLimit.js';

const SEND_LIMITS = [
  { maxMails: 1, windowMs: LOGIN_CODE_RESEND_INTERVAL_MS },
  { maxMails: 5, windowMs: HOUR_MS },
  { maxMails: 15, windowMs: DAY_MS },
];

function computeHash(hashKey, text) {
  return createHmac('sha256', hashKey).update(text).digest();
}

function computeCodeHash({ hashKey, email, code }) {
  return computeHash(hashKey, `${email}:${code}`);
}

function getLoginReference(firestore, { hashKey, email }) {
  return firestore.doc(`loginCodes/${computeHash(hashKey, email).toString('hex')}`);
}

/** Returns the time until every send limit allows another mail; zero or less when they do now. */
function getRetryAfterMs(sendTimesMs, nowMs) {
  const delaysMs = SEND_LIMITS.map(({ maxMails, windowMs }) =>
    sendTimesMs.length < maxMails ? 0 : sendTimesMs.at(-maxMails) + windowMs - nowMs,
  );
  return Math.max(...delaysMs);
}

export function generateLoginCode() {
  return String(randomInt(10 ** LOGIN_CODE_LENGTH)).padStart(LOGIN_CODE_LENGTH, '0');
}

/** Counts a mail to `email` at `nowMs`, or throws when a send limit forbids it. */
export function reserveSend(firestore, { hashKey, email, nowMs }) {
  const reference = getLoginReference(firestore, { hashKey, email });
  return firestore.runTransaction(async (transaction) => {
    const sendTimesMs = (await transaction.get(reference)).get('sendTimesMs') ?? [];
    const retryAfterMs = getRetryAfterMs(sendTimesMs, nowMs);
    if (retryAfterMs > 0) throw createRateLimitError('requestLoginCode', retryAfterMs);

    const recentTimesMs = sendTimesMs.filter((timeMs) => timeMs > nowMs - DAY_MS);
    transaction.set(
      reference,
      { sendTimesMs: [...recentTimesMs, nowMs], expiresAt: Timestamp.fromMillis(nowMs + DAY_MS) },
      { merge: true },
    );
  });
}

/** Reverts the `reserveSend` call that had the same arguments. */
export function cancelSend(firestore, { hashKey, email, nowMs }) {
  return getLoginReference(firestore, { hashKey, email }).update({
    sendTimesMs: FieldValue.arrayRemove(nowMs),
  });
}

/** Makes `code` the only valid code for `email`. */
export function storeLoginCode(firestore, { hashKey, email, code, nowMs }) {
  return getLoginReference(firestore, { hashKey, email }).set(
    {
      codeHash: computeCodeHash({ hashKey, email, code }),
      codeExpiryMs: nowMs + LOGIN_CODE_LIFETIME_MS,
      attemptsLeft: LOGIN_CODE_MAX_ATTEMPTS,
      expiresAt: Timestamp.fromMillis(nowMs + DAY_MS),
    },
    { merge: true },
  );
}

/** Consumes the code when it is correct. Otherwise counts the attempt and throws. */
export async function consumeLoginCode(firestore, { hashKey, email, code, nowMs }) {
  const reference = getLoginReference(firestore, { hashKey, email });

  const { isCorrect, attemptsLeft } = await firestore.runTransaction(async (transaction) => {
    const login = (await transaction.get(reference)).data();
    if (!login?.codeHash || login.attemptsLeft === 0 || login.codeExpiryMs <= nowMs) {
      throw new HttpsError('failed-precondition', 'email has no valid login code.', {
        reason: 'code-void',
      });
    }
    if (timingSafeEqual(login.codeHash, computeCodeHash({ hashKey, email, code }))) {
      transaction.delete(reference);
      return { isCorrect: true };
    }
    transaction.update(reference, { attemptsLeft: login.attemptsLeft - 1 });
    return { isCorrect: false, attemptsLeft: login.attemptsLeft - 1 };
  });

  // Thrown outside the transaction, because an error inside would roll the attempt back.
  if (!isCorrect) {
    throw new HttpsError('permission-denied', `code is wrong; attemptsLeft is ${attemptsLeft}.`, {
      reason: 'wrong-code',
      attemptsLeft,
    });
  }
}
