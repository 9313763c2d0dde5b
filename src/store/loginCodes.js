import { LOGIN_CODE_RESEND_INTERVAL_MS } from '../../functions/shared/limits';

/**
 * Mails a code, and returns `{ email, resendAt }`, the time from which another can be requested.
 * A rate limit is no failure: it means that a code is already in the inbox.
 */
export async function sendLoginCode(backend, email) {
  try {
    await backend.requestLoginCode(email);
    return { email, resendAt: Date.now() + LOGIN_CODE_RESEND_INTERVAL_MS };
  } catch (error) {
    if (error.details?.reason !== 'rate-limited') throw error;
    return { email, resendAt: Date.now() + error.details.retryAfterMs };
  }
}
