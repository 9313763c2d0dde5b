import http from 'node:http';

import { ADMIN_ENVIRONMENT } from '../../dev/backend/settings';

Object.assign(process.env, ADMIN_ENVIRONMENT);

// While a test blocks the event loop, an emulator can close an idle connection, and the next request
// would then be sent on it and fail. So no connection is reused.
const nodeFetch = globalThis.nodeFetch ?? fetch;
http.globalAgent.keepAlive = false;
globalThis.fetch = function fetchWithoutKeepAlive(resource, options) {
  const headers = new Headers(options?.headers ?? resource.headers);
  headers.set('Connection', 'close');
  return nodeFetch(resource, { ...options, headers });
};
