import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';

import { cancelSend, generateLoginCode, reserveSend, storeLoginCode } from './loginCodes.js';
import { buildLoginMail } from './loginMail.js';
import { emailSchema } from '../../shared/schemas.js';
import { defineCallable } from '../callable.js';
import { sendMail } from '../mail.js';
import { LOGIN_CODE_KEY, SMTP_PASSWORD } from '../settings.js';

/** Mails a login code. It never reads Auth, so known and unknown addresses get the same reply. */
export const requestLoginCode = defineCallable(
  {
    name: 'requestLoginCode',
    schema: v.object({ email: emailSchema }),
    isPublic: true,
    options: { secrets: [LOGIN_CODE_KEY, SMTP_PASSWORD] },
  },
  async ({ data: { email } }) => {
    const firestore = getFirestore();
    const login = { hashKey: LOGIN_CODE_KEY.value(), email, nowMs: Date.now() };
    const code = generateLoginCode();

    await reserveSend(firestore, login);
    try {
      await sendMail({ recipient: email, ...buildLoginMail(code) });
    } catch (error) {
      logger.error('The SMTP server did not accept a login mail.', error);
      await cancelSend(firestore, login);
      throw new HttpsError('unavailable', 'The SMTP server did not accept the login mail.', {
        reason: 'mail-failed',
      });
    }
    // Stored only after the send: failed sends are not limited, so they must not grant attempts.
    await storeLoginCode(firestore, { ...login, code });
    return {};
  },
);
