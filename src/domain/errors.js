/** An expected failure whose message is written for the user. */
export class UserFacingError extends Error {}

/** A read or write of the phone's storage failed. */
export class StorageError extends Error {}

/**
 * A failed request. `code` is one of:
 * - `unreachable`: no usable reply arrived; the request may still have been applied;
 * - `refused`: the server rejected the request;
 * - `rateLimited`: the request may succeed later;
 * - `unauthenticated`: the session is no longer valid.
 * `details` holds the `reason` and values that a function sent with the error.
 */
export class BackendError extends Error {
  constructor(code, { cause, details = {} } = {}) {
    super(`Backend request failed with code ${code}: ${cause?.message ?? 'no cause'}`, { cause });
    this.code = code;
    this.details = details;
  }
}

export function isRefusal(error) {
  return error instanceof BackendError && error.code === 'refused';
}

/** True for a failure of the network, the session or the disk, which is no fault of a row. */
export function isTransientError(error) {
  return error instanceof StorageError || (error instanceof BackendError && !isRefusal(error));
}

const BACKEND_ERROR_MESSAGES = {
  unreachable: 'Can’t reach Findling right now. Check your connection and try again.',
  refused: 'That didn’t go through. Try again.',
  rateLimited: 'That’s a lot at once. Wait a moment and try again.',
  unauthenticated: 'Your session has ended. Sign in again to continue.',
};

/** Returns the sentence that the user sees for any error. */
export function describeError(error) {
  if (error instanceof UserFacingError) return error.message;
  if (error instanceof BackendError) return BACKEND_ERROR_MESSAGES[error.code];
  if (error instanceof StorageError) {
    return 'Findling couldn’t use this phone’s storage. Free some space and try again.';
  }
  return 'Something went wrong. Try again.';
}
