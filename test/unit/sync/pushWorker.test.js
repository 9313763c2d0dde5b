import { COLLECTION_MAX_ENTRIES } from '../../../functions/shared/limits';
import { BackendError } from '../../../src/domain/errors';
import { addToCollection, saveCollection, updateCollection } from '../../../src/store/collections';
import { openConversation } from '../../../src/store/conversations';
import { deleteItems, saveItems, updateItems } from '../../../src/store/items';
import { sendMessage } from '../../../src/store/messages';
import { UNDO_PERIOD_MS } from '../../../src/store/undo';
import { discardFailedRow } from '../../../src/store/unsyncedRows';
import { REQUEST_TIMEOUT_MS } from '../../../src/sync/connection';
import {
  advanceUntilSettled,
  createMemoryPhone,
  interceptMethod,
  saveSyncedItem,
} from '../../support/memoryPhones';

const FILM = { kind: 'film', title: 'Heat' };

jest.useFakeTimers();

/** Returns the list to which the ids of each pushed batch are appended. */
function recordBatches(phone, sendBatch = ({ sendRequest }) => sendRequest()) {
  const batches = [];
  interceptMethod(phone, 'updateRows', (request) => {
    batches.push(request.args[1]);
    return sendBatch(request);
  });
  return batches;
}

function refuseRow(phone, refusedId) {
  return recordBatches(phone, ({ args, sendRequest }) => {
    if (args[1].includes(refusedId)) throw new BackendError('refused');
    return sendRequest();
  });
}

describe('order', () => {
  test('is by createdAt, with imported rows last', async () => {
    const phone = await createMemoryPhone();
    const batches = recordBatches(phone);

    await saveItems(phone.account, [
      { ...FILM, id: 'imported', createdAt: 1, isImported: true },
      { ...FILM, id: 'newer', createdAt: 3 },
      { ...FILM, id: 'older', createdAt: 2 },
    ]);
    await advanceUntilSettled();

    expect(batches.flat()).toEqual(['older', 'newer', 'imported']);
  });

  test('of a conversation’s messages survives a refusal', async () => {
    const phone = await createMemoryPhone();
    const createMessage = jest.fn().mockRejectedValueOnce(new BackendError('refused'));
    phone.link.backend.createMessage = createMessage;
    const conversationId = await openConversation(phone.account, { id: 'note', authorId: 'noor' });

    await sendMessage(phone.account, conversationId, 'First');
    await sendMessage(phone.account, conversationId, 'Second');
    await advanceUntilSettled();

    const sentBodies = createMessage.mock.calls.map(([{ message }]) => message.body);
    expect(sentBodies).toEqual(['First', 'First', 'Second']);
  });

  test('puts 100 items in a transaction', async () => {
    const phone = await createMemoryPhone();
    const batches = recordBatches(phone);

    await saveItems(phone.account, Array(250).fill(FILM));
    await advanceUntilSettled();

    expect(batches.map((ids) => ids.length)).toEqual([100, 100, 50]);
  });
});

describe('an unreachable server', () => {
  test('reads as offline and never fails a row', async () => {
    const phone = await createMemoryPhone();
    phone.link.isServerReachable = false;

    const [item] = await saveItems(phone.account, [FILM]);
    await advanceUntilSettled();

    expect(phone.account.sync.store.getState().isReachable).toBe(false);
    expect(phone.getTables().items.get(item.id).syncState).toBe('pending');
  });

  test('is retried without any action by the user', async () => {
    const phone = await createMemoryPhone();
    phone.link.isServerReachable = false;
    await saveItems(phone.account, [FILM]);
    await advanceUntilSettled();

    phone.link.isServerReachable = true;
    await advanceUntilSettled();

    expect(phone.server.listRows('items')).toMatchObject([FILM]);
  });
});

describe('a stalled push', () => {
  async function stallPush() {
    const phone = await createMemoryPhone();
    const batches = recordBatches(phone, () => new Promise(() => {}));
    await saveItems(phone.account, [FILM]);
    return { phone, batches };
  }

  test('reads as offline after the timeout', async () => {
    const { phone } = await stallPush();

    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(phone.account.sync.store.getState().isReachable).toBe(false);
  });

  test('is not sent again before it settles', async () => {
    const { batches } = await stallPush();

    await advanceUntilSettled();

    expect(batches).toHaveLength(1);
  });
});

describe('a refused row', () => {
  test('fails on the fifth refusal and is kept', async () => {
    const phone = await createMemoryPhone();
    const batches = refuseRow(phone, 'refused');

    await saveItems(phone.account, [{ ...FILM, id: 'refused' }]);
    await advanceUntilSettled();

    expect(batches).toHaveLength(5);
    expect(phone.getTables().items.get('refused')).toMatchObject({ ...FILM, syncState: 'failed' });
  });

  test('does not block the rest of its batch', async () => {
    const phone = await createMemoryPhone();
    refuseRow(phone, 'refused');

    await saveItems(phone.account, [
      { ...FILM, id: 'refused' },
      { ...FILM, id: 'accepted' },
    ]);
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.server.listRows('items')).toMatchObject([{ id: 'accepted' }]);
  });

  test('returns to its last synced copy on Discard', async () => {
    const phone = await createMemoryPhone();
    const item = await saveSyncedItem(phone, FILM);
    refuseRow(phone, item.id);
    await updateItems(phone.account, [item.id], { title: 'Thief' });
    await advanceUntilSettled();

    await discardFailedRow(phone.account, 'items', item.id);

    expect(phone.getTables().items.get(item.id)).toEqual(item);
  });
});

describe('an error that is not from the backend', () => {
  test('does not block later rows when one row causes it', async () => {
    const phone = await createMemoryPhone();
    recordBatches(phone, ({ args, sendRequest }) => {
      if (args[1].includes('malformed')) throw new TypeError('Cannot serialize row');
      return sendRequest();
    });

    await saveItems(phone.account, [
      { ...FILM, id: 'malformed' },
      { ...FILM, id: 'accepted' },
    ]);
    await advanceUntilSettled();

    expect(phone.server.listRows('items')).toMatchObject([{ id: 'accepted' }]);
  });

  test('counts against no row when the disk is full', async () => {
    const phone = await createMemoryPhone();
    phone.link.isServerReachable = false;
    const [item] = await saveItems(phone.account, [FILM]);
    phone.device.storage.setDiskFull(true);
    phone.link.isServerReachable = true;
    await advanceUntilSettled();

    phone.device.storage.setDiskFull(false);
    await advanceUntilSettled();

    expect(phone.getTables().items.get(item.id).syncState).toBe('synced');
  });
});

test('a collection that a merge took above its limit can still be made private', async () => {
  const phone = await createMemoryPhone();
  const { id } = await saveCollection(phone.account, { title: 'Films', visibility: 'followers' });
  await advanceUntilSettled();
  const otherPhone = await createMemoryPhone(phone.server);
  phone.link.isServerReachable = false;
  const itemIds = Array.from({ length: COLLECTION_MAX_ENTRIES }, (_, index) => `item-${index}`);
  await addToCollection(otherPhone.account, id, itemIds);
  await addToCollection(phone.account, id, ['excess']);
  await updateCollection(phone.account, id, { visibility: 'private' });
  await advanceUntilSettled();

  phone.link.isServerReachable = true;
  await advanceUntilSettled();

  expect(phone.server.listRows('collections')).toMatchObject([{ visibility: 'private' }]);
  expect(phone.getTables().collections.get(id).itemIds).toContain('excess');
});

describe('a row edited in flight', () => {
  test('is pushed again', async () => {
    const phone = await createMemoryPhone();
    recordBatches(phone, async ({ args, sendRequest }) => {
      await updateItems(phone.account, args[1], { title: 'Thief' });
      return sendRequest();
    });

    await saveSyncedItem(phone, FILM);

    expect(phone.server.listRows('items')).toMatchObject([{ title: 'Thief' }]);
  });
});

describe('a deletion', () => {
  test('is not pushed during its Undo period', async () => {
    const phone = await createMemoryPhone();
    const item = await saveSyncedItem(phone, FILM);

    await deleteItems(phone.account, [item.id]);
    await jest.advanceTimersByTimeAsync(UNDO_PERIOD_MS - 1);

    expect(phone.server.listRows('items')).toMatchObject([{ deletedAt: null }]);
  });

  test('is pushed at once when the user leaves the app', async () => {
    const phone = await createMemoryPhone();
    const item = await saveSyncedItem(phone, FILM);
    await deleteItems(phone.account, [item.id]);

    phone.device.appState.setActive(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.server.listRows('items')).toMatchObject([{ deletedAt: expect.any(Number) }]);
  });

  test('has its whole Undo period after a slow write', async () => {
    const phone = await createMemoryPhone();
    const item = await saveSyncedItem(phone, FILM);
    jest
      .spyOn(phone.device.storage, 'beforeWrite')
      .mockImplementationOnce(() => jest.advanceTimersByTime(UNDO_PERIOD_MS / 2));
    const undoDeletion = await deleteItems(phone.account, [item.id]);

    await jest.advanceTimersByTimeAsync(UNDO_PERIOD_MS - 1);
    await undoDeletion();

    expect(phone.getTables().items.get(item.id)).toMatchObject({ ...FILM, deletedAt: null });
  });

  test('cannot be undone once it is pushed', async () => {
    const phone = await createMemoryPhone();
    const item = await saveSyncedItem(phone, FILM);
    const undoDeletion = await deleteItems(phone.account, [item.id]);

    await advanceUntilSettled();

    await expect(undoDeletion()).rejects.toThrow('too late');
  });
});
