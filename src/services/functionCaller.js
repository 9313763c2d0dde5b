import axios from 'axios';

import { createBackendError, throwBackendError } from './backendErrors';
import { BackendError } from '../domain/errors';

const DEFAULT_TIMEOUT_MS = 30_000;

/** Returns `callFunction(name, data, options)`, which speaks the protocol of callable functions. */
export function createFunctionCaller({ auth, functionsUrl }) {
  async function getAuthorizationHeader() {
    await auth.authStateReady();
    if (!auth.currentUser) throw new BackendError('unauthenticated');
    const idToken = await auth.currentUser.getIdToken().catch(throwBackendError);
    return { Authorization: `Bearer ${idToken}` };
  }

  return async function callFunction(
    name,
    data,
    { isPublic, timeoutMs = DEFAULT_TIMEOUT_MS } = {},
  ) {
    // An invalid token is refused even by a public function, so those calls carry none.
    const headers = isPublic ? {} : await getAuthorizationHeader();
    const response = await axios
      .post(
        `${functionsUrl}/${name}`,
        { data },
        { headers, timeout: timeoutMs, validateStatus: null },
      )
      .catch((error) => {
        throw new BackendError('unreachable', { cause: error });
      });

    const { result, error } = response.data ?? {};
    if (result !== undefined) return result;
    // A reply with neither field comes from a proxy or a captive portal, and maps to `unreachable`.
    const status = error?.status?.toLowerCase().replaceAll('_', '-');
    throw createBackendError(status, { cause: error, details: error?.details });
  };
}
