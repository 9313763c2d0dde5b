import { findCurrentPosition, LOCATION_TIMEOUT_MS } from '../../../src/store/location';
import { createFakeLocation } from '../../fakes/fakeLocation';

jest.useFakeTimers();

test('findCurrentPosition fails with noFix when no position arrives in time', async () => {
  const location = { ...createFakeLocation(), getCurrentPosition: () => new Promise(() => {}) };

  const [result] = await Promise.allSettled([
    findCurrentPosition({ location }),
    jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS),
  ]);

  expect(result.reason).toMatchObject({ reason: 'noFix' });
});
