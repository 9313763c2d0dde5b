import * as Location from 'expo-location';

import { location } from '../../src/device/location';
import { waitUntil } from '../support/waitUntil';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const NATIVE_LOCATION = { coords: { latitude: 38.71, longitude: -9.14, accuracy: 12 } };
const POSITION = { lat: 38.71, lng: -9.14, accuracyMeters: 12 };

test('converts the current location to a position', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(NATIVE_LOCATION);

  expect(await location.getCurrentPosition()).toEqual(POSITION);
});

test('has no last known position on a phone without a recent fix', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);

  expect(await location.getLastKnownPosition()).toBeNull();
});

test('reports position updates to a watcher', () => {
  Location.watchPositionAsync.mockImplementation(async (options, emitUpdate) =>
    emitUpdate(NATIVE_LOCATION),
  );
  const listener = jest.fn();

  location.watchPosition(listener);

  expect(listener).toHaveBeenCalledWith(POSITION);
});

test('stops a watch that is cancelled before it has started', async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValue({ remove });

  const stopWatching = location.watchPosition(jest.fn());
  stopWatching();

  await waitUntil(() => remove.mock.lastCall);
  expect(remove).toHaveBeenCalledTimes(1);
});
