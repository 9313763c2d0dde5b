import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as v from 'valibot';

import { resolveUserId } from './authUsers.js';
import { consumeLoginCode } from './loginCodes.js';
import { emailSchema, loginCodeSchema } from '../../shared/schemas.js';
import { defineCallable } from '../callable.js';
import { LOGIN_CODE_KEY } from '../settings.js';

/** Exchanges a mailed code for a custom token. */
export const verifyLoginCode = defineCallable(
  {
    name: 'verifyLoginCode',
    schema: v.object({ email: emailSchema, code: loginCodeSchema }),
    isPublic: true,
    options: { secrets: [LOGIN_CODE_KEY] },
  },
  async ({ data: { email, code } }) => {
    const auth = getAuth();
    const firestore = getFirestore();
    const hashKey = LOGIN_CODE_KEY.value();

    await consumeLoginCode(firestore, { hashKey, email, code, nowMs: Date.now() });
    const userId = await resolveUserId({ auth, firestore }, email);
    return { token: await auth.createCustomToken(userId) };
  },
);
