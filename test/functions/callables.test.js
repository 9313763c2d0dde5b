import { PROJECT_ID } from '../../dev/backend/settings';
import {
  EMAIL_MAX_LENGTH,
  PHOTO_MAX_BYTES,
  REPORT_DETAILS_MAX_LENGTH,
  URL_MAX_LENGTH,
} from '../../functions/shared/limits';
import { DELETE_ACCOUNT_RATE_LIMIT } from '../../functions/src/account/deleteAccount';
import { MINUTE_MS } from '../../functions/src/durations';
import { DELETE_MEDIA_RATE_LIMIT } from '../../functions/src/media/deleteMedia';
import { UPLOAD_RATE_LIMIT } from '../../functions/src/media/uploadMedia';
import { getCounterReference } from '../../functions/src/rateLimit';
import { REPORT_RATE_LIMIT } from '../../functions/src/safety/submitReport';
import { openAdminProject } from '../support/adminProject';
import { callFunction, createCaller, FUNCTIONS_URL } from '../support/callFunction';

const REPORT = { targetType: 'item', targetId: 'heat', reason: 'spam', details: '' };
const EMAIL = 'ana@example.com';

const SIGNED_IN_CALLS = [
  {
    name: 'inspectLink',
    data: { url: FUNCTIONS_URL },
    rateLimit: { maxCalls: 1200, windowMs: 10 * MINUTE_MS },
  },
  { name: 'uploadMedia', data: { jpegBase64: '' }, rateLimit: UPLOAD_RATE_LIMIT },
  { name: 'deleteMedia', data: { mediaId: 'photo' }, rateLimit: DELETE_MEDIA_RATE_LIMIT },
  { name: 'submitReport', data: REPORT, rateLimit: REPORT_RATE_LIMIT },
];
const DELETE_ACCOUNT_CALL = {
  name: 'deleteAccount',
  data: {},
  rateLimit: DELETE_ACCOUNT_RATE_LIMIT,
};

const admin = openAdminProject(PROJECT_ID);
afterAll(() => admin.close());

/** Fills the current window, and the next one in case it starts during the test. */
async function exhaustRateLimit({ name, userId, maxCalls, windowMs }) {
  const currentEndMs = Math.ceil(Date.now() / windowMs) * windowMs;
  for (const windowEndMs of [currentEndMs, currentEndMs + windowMs]) {
    await getCounterReference(admin.firestore, { name, userId, windowEndMs }).set({
      callCount: maxCalls,
    });
  }
}

describe.each([...SIGNED_IN_CALLS, DELETE_ACCOUNT_CALL])('$name', ({ name, data, rateLimit }) => {
  test('refuses a signed-out caller', async () => {
    const { error } = await callFunction(name, data);

    expect(error).toMatchObject({ status: 'UNAUTHENTICATED', details: { reason: 'signed-out' } });
  });

  test('refuses a caller who is over the rate limit', async () => {
    const caller = await createCaller();
    await exhaustRateLimit({ name, userId: caller.userId, ...rateLimit });

    const { error } = await callFunction(name, data, caller);

    expect(error).toMatchObject({
      status: 'RESOURCE_EXHAUSTED',
      details: { reason: 'rate-limited' },
    });
  });
});

test.each(SIGNED_IN_CALLS)(
  '$name refuses the token of a deleted account',
  async ({ name, data }) => {
    const caller = await createCaller();
    await callFunction('deleteAccount', {}, caller);

    const { error } = await callFunction(name, data, caller);

    expect(error).toMatchObject({
      status: 'UNAUTHENTICATED',
      details: { reason: 'account-deleted' },
    });
  },
);

test('deleteAccount succeeds again after a lost reply', async () => {
  const caller = await createCaller();
  await callFunction('deleteAccount', {}, caller);

  expect(await callFunction('deleteAccount', {}, caller)).toEqual({ result: {} });
});

test.each([
  ['requestLoginCode', 'missing', 'data', null],
  ['requestLoginCode', 'malformed', 'email', { email: 'ana@example' }],
  ['requestLoginCode', 'multi-line', 'email', { email: `${EMAIL}\r\nBcc: ben@example.com` }],
  ['requestLoginCode', 'oversized', 'email', { email: EMAIL.padStart(EMAIL_MAX_LENGTH + 1, 'a') }],
  ['verifyLoginCode', 'malformed', 'code', { email: EMAIL, code: 123456 }],
  ['verifyLoginCode', 'oversized', 'code', { email: EMAIL, code: '1234567' }],
  ['inspectLink', 'malformed', 'url', { url: 'heat' }],
  ['inspectLink', 'oversized', 'url', { url: FUNCTIONS_URL.padEnd(URL_MAX_LENGTH + 1, 'a') }],
  ['uploadMedia', 'malformed', 'jpegBase64', { jpegBase64: [255, 216] }],
  [
    'uploadMedia',
    'oversized',
    'jpegBase64',
    { jpegBase64: Buffer.alloc(PHOTO_MAX_BYTES + 3).toString('base64') },
  ],
  ['deleteMedia', 'malformed', 'mediaId', { mediaId: 'photo/chunks/0' }],
  ['deleteMedia', 'oversized', 'mediaId', { mediaId: 'a'.repeat(2000) }],
  ['submitReport', 'malformed', 'targetType', { ...REPORT, targetType: 'users' }],
  ['submitReport', 'malformed', 'targetId', { ...REPORT, targetId: 'a/b/c' }],
  ['submitReport', 'missing', 'conversationId', { ...REPORT, targetType: 'message' }],
  [
    'submitReport',
    'oversized',
    'details',
    { ...REPORT, details: 'a'.repeat(REPORT_DETAILS_MAX_LENGTH + 1) },
  ],
  ['deleteAccount', 'unexpected', 'userId', { userId: 'ben' }],
])('%s refuses %s %s', async (name, description, field, data) => {
  const { error } = await callFunction(name, data, await createCaller());

  expect(error).toMatchObject({
    status: 'INVALID_ARGUMENT',
    details: { reason: 'invalid-input', field },
  });
});
