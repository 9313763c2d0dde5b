// Plain HTTP access to the Functions emulator, which also sends what the app never would.
import { randomUUID } from 'node:crypto';

import { LOOPBACK_HOST, PORTS } from '../../dev/backend/settings';
import { createLocalConfig } from '../../dev/localConfig';

const config = createLocalConfig({ host: LOOPBACK_HOST, ports: PORTS });

const SIGN_IN_URL = `http://${LOOPBACK_HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=${config.firebase.apiKey}`;

export const FUNCTIONS_URL = config.functionsUrl;

async function postJson(url, body, headers) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Resolves to the reply's body: `{ result }` or `{ error: { status, message, details } }`. */
export function callFunction(name, data, { idToken } = {}) {
  const headers = idToken ? { Authorization: `Bearer ${idToken}` } : {};
  return postJson(`${FUNCTIONS_URL}/${name}`, { data }, headers);
}

/** Signs a new user in, and returns `{ userId, idToken }`. */
export async function createCaller() {
  const userId = randomUUID();
  // The Auth emulator accepts plain JSON as a custom token.
  const { idToken } = await postJson(SIGN_IN_URL, { token: JSON.stringify({ uid: userId }) });
  return { userId, idToken };
}
