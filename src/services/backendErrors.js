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

/** Returns the BackendError for a Firebase `status`, such as 'permission-denied'. */
export function createBackendError(status, options) {
  return new BackendError(ERROR_CODES_BY_STATUS[status] ?? 'unreachable', options);
}

export function toBackendError(error) {
  return error instanceof FirebaseError ? createBackendError(error.code, { cause: error }) : error;
}

export function throwBackendError(error) {
  throw toBackendError(error);
}
