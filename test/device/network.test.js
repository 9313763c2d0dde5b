import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from '../../src/device/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('turns the reachability probe off', () => {
  createNetwork();

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  { isConnected: true, expected: true },
  { isConnected: false, expected: false },
  { isConnected: null, expected: true },
])('reports $expected when isConnected is $isConnected', ({ isConnected, expected }) => {
  NetInfo.addEventListener.mockImplementation((handleState) =>
    handleState({ isConnected, isInternetReachable: false }),
  );
  const listener = jest.fn();

  createNetwork().subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
