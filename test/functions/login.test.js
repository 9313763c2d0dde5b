import { randomUUID } from 'node:crypto';

import { readLoginCode, readMails } from '../../dev/backend/inbox';
import { PROJECT_ID } from '../../dev/backend/settings';
import { openAdminProject } from '../support/adminProject';
import { callFunction } from '../support/callFunction';

const admin = openAdminProject(PROJECT_ID);
afterAll(() => admin.close());

function createEmail(domain = 'example.com') {
  return `${randomUUID()}@${domain}`;
}

async function requestCode(email) {
  await callFunction('requestLoginCode', { email });
  return readLoginCode(email.toLowerCase());
}

/** Signs in through both functions, and returns the uid in the custom token. */
async function signInByMail(email) {
  const { result } = await callFunction('verifyLoginCode', {
    email,
    code: await requestCode(email),
  });
  const [, payload] = result.token.split('.');
  return JSON.parse(Buffer.from(payload, 'base64url')).uid;
}

test('mails the code in the subject, the text and the HTML', async () => {
  const email = createEmail();

  const code = await requestCode(email);

  const textWithCode = expect.stringContaining(code);
  expect(readMails(email)).toEqual([
    { recipient: email, subject: textWithCode, text: textWithCode, html: textWithCode },
  ]);
});

test('signs an address in to the same user whatever its case', async () => {
  const email = createEmail();
  const firstUserId = await signInByMail(email);

  expect(await signInByMail(email.toUpperCase())).toBe(firstUserId);
});

test('gives known and unknown addresses the same reply', async () => {
  const knownEmail = createEmail();
  await signInByMail(knownEmail);

  const knownReply = await callFunction('requestLoginCode', { email: knownEmail });
  const unknownReply = await callFunction('requestLoginCode', { email: createEmail() });

  expect([knownReply, unknownReply]).toEqual([{ result: {} }, { result: {} }]);
});

test('refuses a second request within the resend interval', async () => {
  const email = createEmail();
  await requestCode(email);

  const { error } = await callFunction('requestLoginCode', { email });

  expect(error).toMatchObject({
    status: 'RESOURCE_EXHAUSTED',
    details: { reason: 'rate-limited', retryAfterMs: expect.any(Number) },
  });
});

test('does not start the resend interval when SMTP refuses the mail', async () => {
  const email = createEmail('smtp-down.example');
  await callFunction('requestLoginCode', { email });

  const { error } = await callFunction('requestLoginCode', { email });

  expect(error).toMatchObject({ status: 'UNAVAILABLE', details: { reason: 'mail-failed' } });
});

test('grants no attempts for a code that SMTP refused', async () => {
  const email = createEmail('smtp-down.example');
  await callFunction('requestLoginCode', { email });

  const { error } = await callFunction('verifyLoginCode', { email, code: '123456' });

  expect(error).toMatchObject({ status: 'FAILED_PRECONDITION', details: { reason: 'code-void' } });
});

test('reports the attempts that are left after a wrong code', async () => {
  const email = createEmail();
  const wrongCode = (await requestCode(email)) === '111111' ? '222222' : '111111';

  const { error } = await callFunction('verifyLoginCode', { email, code: wrongCode });

  expect(error).toMatchObject({
    status: 'PERMISSION_DENIED',
    details: { reason: 'wrong-code', attemptsLeft: 4 },
  });
});

test('gives an address a new uid when its previous account has a deletion marker', async () => {
  const email = createEmail();
  const deletedUserId = await signInByMail(email);
  // With `expiresAt` set the trigger does nothing, so the Auth user remains as during a deletion.
  await admin.seedDocuments({ [`deletionMarkers/${deletedUserId}`]: { expiresAt: new Date() } });

  expect(await signInByMail(email)).not.toBe(deletedUserId);
});

test('does not sign an address in to an account that set it without verification', async () => {
  const email = createEmail();
  const otherUser = await admin.auth.createUser({ email, emailVerified: false });

  expect(await signInByMail(email)).not.toBe(otherUser.uid);
});
