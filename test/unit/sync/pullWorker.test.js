import { BackendError } from '../../../src/domain/errors';
import { CORRUPTION_NOTICE_KEY } from '../../../src/store/corruption';
import { saveItems } from '../../../src/store/items';
import { selectValue } from '../../../src/store/values';
import {
  advanceUntilSettled,
  createMemoryPhone,
  interceptMethod,
  saveSyncedItem,
} from '../../support/memoryPhones';
import { buildItem } from '../../support/serverDocuments';

const FILM = { kind: 'film', title: 'Heat' };

jest.useFakeTimers();

async function createPhoneWithItems(itemCount) {
  const phone = await createMemoryPhone();
  await saveItems(phone.account, Array(itemCount).fill(FILM));
  await advanceUntilSettled();
  return phone;
}

function recordFetchedRows(phone) {
  const fetchedRows = [];
  interceptMethod(phone, 'fetchRows', async ({ sendRequest }) => {
    const rows = await sendRequest();
    fetchedRows.push(...rows);
    return rows;
  });
  return fetchedRows;
}

describe('pull', () => {
  test('restores several pages on a new phone', async () => {
    const phone = await createPhoneWithItems(1100);

    const newPhone = await createMemoryPhone(phone.server);

    expect(newPhone.getTables().items.size).toBe(1100);
  });

  test('finds a row that commits after one with a later timestamp', async () => {
    const phone = await createMemoryPhone();
    phone.server.commitRows('items', [{ id: 'early', ...buildItem('ana') }]);
    await phone.account.sync.syncNow();

    phone.server.commitRows('items', [{ id: 'late', ...buildItem('ana') }], {
      timestampOffsetMs: -3000,
    });
    await advanceUntilSettled();

    expect(phone.getTables().items.has('late')).toBe(true);
  });

  test('fetches no rows on a start when nothing changed', async () => {
    const phone = await createPhoneWithItems(300);
    const fetchedRows = recordFetchedRows(phone);

    await phone.restartApp();
    await advanceUntilSettled();

    expect(fetchedRows).toEqual([]);
  });

  test.each(['refused', 'rateLimited'])('pauses sync while it is %s', async (code) => {
    const phone = await createMemoryPhone();
    interceptMethod(phone, 'fetchRows', () => Promise.reject(new BackendError(code)));

    await phone.account.sync.syncNow();

    expect(phone.account.sync.store.getState().blockingError).toMatchObject({ code });
  });

  test('ends the pause when it succeeds again', async () => {
    const phone = await createMemoryPhone();
    interceptMethod(phone, 'fetchRows', () => Promise.reject(new BackendError('rateLimited')));
    await phone.account.sync.syncNow();

    interceptMethod(phone, 'fetchRows', ({ sendRequest }) => sendRequest());
    await advanceUntilSettled();

    expect(phone.account.sync.store.getState().blockingError).toBeNull();
  });

  test.each([
    ['fails', () => Promise.reject(new BackendError('unreachable'))],
    ['returns nothing', async () => []],
  ])('deletes nothing when it %s', async (_, handleRequest) => {
    const phone = await createMemoryPhone();
    const item = await saveSyncedItem(phone, FILM);
    interceptMethod(phone, 'fetchRows', handleRequest);

    await phone.account.sync.syncNow();

    expect(phone.getTables().items.get(item.id)).toBe(item);
  });
});

describe('a burst of changes', () => {
  const BATCH_SIZE = 100;

  /** Commits one batch a second, as the push of an import does. */
  async function commitBatches(server, batchCount) {
    for (let batchIndex = 0; batchIndex < batchCount; batchIndex += 1) {
      const rows = Array.from({ length: BATCH_SIZE }, (_, index) =>
        buildItem('ana', { id: `${batchIndex}-${index}` }),
      );
      server.commitRows('items', rows);
      await jest.advanceTimersByTimeAsync(1000);
    }
  }

  test('reads each row fewer than three times on average', async () => {
    const phone = await createMemoryPhone();
    const fetchedRows = recordFetchedRows(phone);

    await commitBatches(phone.server, 50);
    await advanceUntilSettled();

    expect(fetchedRows.length).toBeLessThan(3 * phone.getTables().items.size);
  });

  test('is pulled to its last row', async () => {
    const phone = await createMemoryPhone();

    await commitBatches(phone.server, 12);
    await advanceUntilSettled();

    expect(phone.getTables().items.size).toBe(12 * BATCH_SIZE);
  });

  test('does not hide a row that commits during its last pull', async () => {
    const phone = await createMemoryPhone();
    await commitBatches(phone.server, 5);
    const lateRows = [buildItem('ana', { id: 'late' })];
    interceptMethod(phone, 'fetchRows', async ({ sendRequest }) => {
      const rows = await sendRequest();
      if (rows.length === 0) phone.server.commitRows('items', lateRows.splice(0));
      return rows;
    });

    await advanceUntilSettled();

    expect(phone.getTables().items.has('late')).toBe(true);
  });
});

describe('a corrupt shard', () => {
  const CORRUPT_TEXT = '[{"id":"trunc';

  async function restartWithCorruptShard() {
    const phone = await createPhoneWithItems(200);
    phone.device.network.setConnected(false);
    phone.device.storage.valuesByKey.set('findling/v1/ana/items/1', CORRUPT_TEXT);
    await phone.restartApp();
    return phone;
  }

  test('is reported', async () => {
    const phone = await restartWithCorruptShard();

    expect(selectValue(phone.getTables(), CORRUPTION_NOTICE_KEY)).toBe(true);
  });

  test('leaves the other shards readable', async () => {
    const phone = await restartWithCorruptShard();

    expect(phone.getTables().items.size).toBe(200 - 64);
  });

  test('keeps its text in storage', async () => {
    const phone = await restartWithCorruptShard();

    expect([...phone.device.storage.valuesByKey.values()]).toContain(CORRUPT_TEXT);
  });

  test('is restored from the server', async () => {
    const phone = await restartWithCorruptShard();

    phone.device.network.setConnected(true);
    await advanceUntilSettled();

    expect(phone.getTables().items.size).toBe(200);
  });
});
