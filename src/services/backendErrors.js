import { FirebaseError } from 'firebase/app';

import { BackendError } from '../domain/errors';

/** Every other status is transient, and maps to `unreachable`. */
const ERROR_CODES_BY_STATUS = {
  'already-exists': 'refused',
  'failed-precondition': 'refused',
  'invalid-argument': 'refused',
  'not-found': 'refused',
  'out-of-range': 'refused',
  'permission-denied': 'refused',
  'resource-exhausted': 'rateLimited',
  unauthenticated: 'unauthenticated',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/user-disabled': 'unauthenticated',
  'auth/user-token-expired': 'unauthenticated',
};

/** From Firestore, these mean transaction contention or an index that is still being built. */
const TRANSIENT_FIRESTORE_STATUSES = ['already-exists', 'failed-precondition'];

/** Returns the BackendError for a Firebase `status`, such as 'permission-denied'. */
export function createBackendError(status, options) {
  return new BackendError(ERROR_CODES_BY_STATUS[status] ?? 'unreachable', options);
}

export function convertToBackendError(error) {
  if (!(error instanceof FirebaseError)) return error;
  const status = TRANSIENT_FIRESTORE_STATUSES.includes(error.code) ? 'unavailable' : error.code;
  return createBackendError(status, { cause: error });
}

export function throwBackendError(error) {
  throw convertToBackendError(error);
}
