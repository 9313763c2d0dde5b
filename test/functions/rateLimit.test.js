import { enforceRateLimit } from '../../functions/src/rateLimit';
import { setUpIsolatedProject } from '../support/adminProject';

const project = setUpIsolatedProject();

function countCall(fields) {
  const call = { name: 'uploadMedia', userId: 'ana', maxCalls: 2, windowMs: 1000, nowMs: 400 };
  return enforceRateLimit(project.firestore, { ...call, ...fields });
}

describe('after maxCalls calls', () => {
  beforeEach(async () => {
    await countCall();
    await countCall();
  });

  test('refuses the next call until the window ends', async () => {
    await expect(countCall()).rejects.toMatchObject({
      code: 'resource-exhausted',
      details: { reason: 'rate-limited', retryAfterMs: 600 },
    });
  });

  test.each([
    ['in the next window', { nowMs: 1000 }],
    ['by another user', { userId: 'ben' }],
    ['to another function', { name: 'deleteMedia' }],
  ])('accepts a call %s', async (description, fields) => {
    await expect(countCall(fields)).resolves.toBeUndefined();
  });
});

test('accepts no more than maxCalls of many parallel calls', async () => {
  const results = await Promise.allSettled(Array.from({ length: 10 }, () => countCall()));

  expect(results.filter(({ status }) => status === 'fulfilled').length).toBeLessThanOrEqual(2);
});
