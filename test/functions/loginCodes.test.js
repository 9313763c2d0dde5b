import {
  LOGIN_CODE_LIFETIME_MS,
  LOGIN_CODE_MAX_ATTEMPTS,
  LOGIN_CODE_RESEND_INTERVAL_MS,
} from '../../functions/shared/limits';
import { consumeLoginCode, reserveSend, storeLoginCode } from '../../functions/src/auth/loginCodes';
import { HOUR_MS, MINUTE_MS } from '../../functions/src/durations';
import { setUpIsolatedProject } from '../support/adminProject';

const LOGIN = { hashKey: 'test-key', email: 'ana@example.com', code: '314159', nowMs: 0 };
const WRONG_CODE = '000000';

const project = setUpIsolatedProject();

/** Resolves to `{ reason: 'accepted' }`, or to the details of the refusal. */
async function getResult(request) {
  try {
    await request;
    return { reason: 'accepted' };
  } catch (error) {
    if (!error.details?.reason) throw error;
    return error.details;
  }
}

function storeCode(fields) {
  return storeLoginCode(project.firestore, { ...LOGIN, ...fields });
}

function guessCode(fields) {
  return getResult(consumeLoginCode(project.firestore, { ...LOGIN, ...fields }));
}

async function guessWrongCodes(guessCount) {
  for (let index = 0; index < guessCount; index += 1) await guessCode({ code: WRONG_CODE });
}

function reserveSendAt(nowMs) {
  return getResult(reserveSend(project.firestore, { ...LOGIN, nowMs }));
}

describe('a stored code', () => {
  beforeEach(() => storeCode());

  test('works once', async () => {
    expect([await guessCode(), await guessCode()]).toEqual([
      { reason: 'accepted' },
      { reason: 'code-void' },
    ]);
  });

  test.each([
    [LOGIN_CODE_LIFETIME_MS - 1, 'accepted'],
    [LOGIN_CODE_LIFETIME_MS, 'code-void'],
  ])('after %d ms is %s', async (nowMs, reason) => {
    expect(await guessCode({ nowMs })).toEqual({ reason });
  });

  test.each([
    [LOGIN_CODE_MAX_ATTEMPTS - 1, 'accepted'],
    [LOGIN_CODE_MAX_ATTEMPTS, 'code-void'],
  ])('after %d wrong guesses is %s', async (guessCount, reason) => {
    await guessWrongCodes(guessCount);

    expect(await guessCode()).toEqual({ reason });
  });

  test('gives twenty parallel guesses five attempts in all', async () => {
    const guesses = Array.from({ length: 20 }, (_, index) =>
      guessCode({ code: `${100000 + index}` }),
    );

    const results = await Promise.all(guesses);

    const attempts = results.filter(({ reason }) => reason === 'wrong-code');
    expect(attempts.map(({ attemptsLeft }) => attemptsLeft).sort()).toEqual([0, 1, 2, 3, 4]);
  });

  test('is replaced by a newer code', async () => {
    await storeCode({ code: '271828' });

    expect(await guessCode()).toMatchObject({ reason: 'wrong-code' });
  });

  test('does not work for another address', async () => {
    expect(await guessCode({ email: 'ben@example.com' })).toEqual({ reason: 'code-void' });
  });

  test('leaves neither the code nor the address in Firestore', async () => {
    const { docs } = await project.firestore.collection('loginCodes').get();

    expect(JSON.stringify([docs[0].id, docs[0].data()])).not.toMatch(/314159|ana@/);
  });
});

describe('the send limits', () => {
  test('allow a mail once the resend interval has passed', async () => {
    await reserveSendAt(0);

    expect(await reserveSendAt(LOGIN_CODE_RESEND_INTERVAL_MS)).toEqual({ reason: 'accepted' });
  });

  test.each([
    { mailCount: 5, period: 'an hour', intervalMs: MINUTE_MS, retryAfterMs: 55 * MINUTE_MS },
    { mailCount: 15, period: 'a day', intervalMs: HOUR_MS, retryAfterMs: 9 * HOUR_MS },
  ])(
    'refuse more than $mailCount mails in $period',
    async ({ mailCount, intervalMs, retryAfterMs }) => {
      for (let index = 0; index < mailCount; index += 1) await reserveSendAt(index * intervalMs);

      expect(await reserveSendAt(mailCount * intervalMs)).toEqual({
        reason: 'rate-limited',
        retryAfterMs,
      });
    },
  );

  test('still apply after the attempts are spent', async () => {
    await reserveSendAt(0);
    await storeCode();
    await guessWrongCodes(LOGIN_CODE_MAX_ATTEMPTS);

    expect(await reserveSendAt(1)).toMatchObject({ reason: 'rate-limited' });
  });
});
