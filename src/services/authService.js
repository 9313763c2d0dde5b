import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';

import { throwBackendError } from './backendErrors';

export function createAuthService({ auth, callFunction }) {
  return {
    requestLoginCode: (email) => callFunction('requestLoginCode', { email }, { isPublic: true }),

    /** Resolves with the user's id. */
    async signInWithCode({ email, code }) {
      const { token } = await callFunction('verifyLoginCode', { email, code }, { isPublic: true });
      const { user } = await signInWithCustomToken(auth, token).catch(throwBackendError);
      return user.uid;
    },

    signOut: () => signOut(auth),

    /** Calls `listener` with the signed-in user's id or null: once Auth has loaded, then on change. */
    watchUserId: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
  };
}
