import { act, renderHook } from '@testing-library/react-native';

import { AccountContext } from '../../../src/hooks/useAccount';
import { RuntimeContext } from '../../../src/hooks/useRuntime';
import {
  PUSH_TIMEOUT_MS,
  RETURN_DELAY_MS,
  useReturnToSource,
} from '../../../src/screens/quickSave/useReturnToSource';
import { saveItems } from '../../../src/store/items';
import { createMemoryPhone, interceptMethod } from '../../support/memoryPhones';

jest.useFakeTimers();

/** Saves an item whose push stalls, and returns how often the app has returned after `elapsedMs`. */
async function countReturns({ elapsedMs, isConnected = true, hasDrafts = false }) {
  const phone = await createMemoryPhone();
  interceptMethod(phone, 'updateRows', () => new Promise(() => {}));
  phone.device.network.setConnected(isConnected);
  await saveItems(phone.account, [{ kind: 'film', title: 'Heat' }]);
  const { result } = renderHook(() => useReturnToSource({ hasDrafts }), {
    wrapper: ({ children }) => (
      <RuntimeContext value={phone.runtime}>
        <AccountContext value={phone.account}>{children}</AccountContext>
      </RuntimeContext>
    ),
  });

  act(() => result.current(true));
  await act(() => jest.advanceTimersByTimeAsync(elapsedMs));
  return phone.device.shares.returnCount;
}

test('waits while the save is being pushed', async () => {
  expect(await countReturns({ elapsedMs: RETURN_DELAY_MS })).toBe(0);
});

test('returns although the push has stalled', async () => {
  expect(await countReturns({ elapsedMs: PUSH_TIMEOUT_MS })).toBe(1);
});

test('does not wait for a push while offline', async () => {
  expect(await countReturns({ elapsedMs: RETURN_DELAY_MS, isConnected: false })).toBe(1);
});

test('stays while another share is waiting', async () => {
  expect(await countReturns({ elapsedMs: PUSH_TIMEOUT_MS, hasDrafts: true })).toBe(0);
});
