import { FirebaseError } from 'firebase/app';

import { createBackendError, convertToBackendError } from '../../../src/services/backendErrors';

test.each(['aborted', 'already-exists', 'failed-precondition'])(
  'the Firestore status %s is transient',
  (status) => {
    expect(convertToBackendError(new FirebaseError(status, 'Contention')).code).toBe('unreachable');
  },
);

test('the status failed-precondition of a function is a refusal', () => {
  expect(createBackendError('failed-precondition').code).toBe('refused');
});
