import { BackendError } from '../../src/domain/errors';
import { deleteItems, saveItems, updateItems } from '../../src/store/items';
import {
  createSecondPhone,
  createSignedInPhone,
  waitForRow,
  waitUntilPushed,
} from '../support/phones';
import { waitUntil } from '../support/waitUntil';

const FILM = { kind: 'film', title: 'Heat' };

function fetchServerItems({ account }) {
  return account.backend.fetchRows('ownRows', { tableName: 'items', userId: account.userId });
}

/** Lets the next push commit, then cuts the connection before its reply arrives. */
function dropNextPushReply({ link }) {
  return new Promise((resolve) => {
    const { interceptRequest } = link;
    link.interceptRequest = async ({ methodName, sendRequest }) => {
      if (methodName !== 'updateRows') return sendRequest();
      Object.assign(link, { interceptRequest, isServerReachable: false });
      resolve(await sendRequest());
      throw new BackendError('unreachable');
    };
  });
}

async function reconnectAndPush(phone) {
  phone.link.isServerReachable = true;
  await phone.account.sync.syncNow();
  await waitUntilPushed(phone);
}

describe('push', () => {
  test('sends a save made in airplane mode after reconnecting', async () => {
    const phone = await createSignedInPhone();
    phone.device.network.setConnected(false);
    await saveItems(phone.account, [FILM]);

    phone.device.network.setConnected(true);
    await waitUntilPushed(phone);

    expect(await fetchServerItems(phone)).toMatchObject([FILM]);
  });

  test('sends a save that was pending when the app was killed', async () => {
    const phone = await createSignedInPhone();
    phone.link.isServerReachable = false;
    await saveItems(phone.account, [FILM]);

    await phone.restartApp();
    await reconnectAndPush(phone);

    expect(await fetchServerItems(phone)).toMatchObject([FILM]);
  });

  test('sends 110 items within the limits of the rules', async () => {
    const phone = await createSignedInPhone();

    await saveItems(phone.account, Array(110).fill({ ...FILM, isImported: true, isPrivate: true }));
    await waitUntilPushed(phone);

    expect(await fetchServerItems(phone)).toHaveLength(110);
  });

  test('sends text that has half of a surrogate pair', async () => {
    const phone = await createSignedInPhone();

    await saveItems(phone.account, [{ ...FILM, comment: '🔥 Tense \ud83d' }]);
    await waitUntilPushed(phone);

    expect(await fetchServerItems(phone)).toMatchObject([{ comment: '🔥 Tense' }]);
  });

  test('leaves one item on the server when a reply is lost', async () => {
    const phone = await createSignedInPhone();
    const droppedReply = dropNextPushReply(phone);
    await saveItems(phone.account, [FILM]);
    await droppedReply;

    await reconnectAndPush(phone);

    expect(await fetchServerItems(phone)).toMatchObject([FILM]);
  });

  test('does not republish an item when it repeats a push whose reply was lost', async () => {
    const firstPhone = await createSignedInPhone();
    const secondPhone = await createSecondPhone(firstPhone.user);
    const [item] = await saveItems(firstPhone.account, [{ ...FILM, isPrivate: true }]);
    await waitUntilPushed(firstPhone);
    dropNextPushReply(firstPhone);
    await updateItems(firstPhone.account, [item.id], { isPrivate: false });
    await waitForRow(secondPhone, 'items', item.id, (row) => !row.isPrivate);
    await updateItems(secondPhone.account, [item.id], { isPrivate: true });
    await waitUntilPushed(secondPhone);

    await reconnectAndPush(firstPhone);

    expect(await fetchServerItems(firstPhone)).toMatchObject([{ isPrivate: true }]);
  });

  test('leaves a tombstone without content for a deleted item', async () => {
    const phone = await createSignedInPhone();
    const [item] = await saveItems(phone.account, [{ ...FILM, comment: 'The diner scene' }]);
    await waitUntilPushed(phone);

    await deleteItems(phone.account, [item.id]);
    await phone.restartApp();
    await waitUntilPushed(phone);

    expect(await fetchServerItems(phone)).toMatchObject([
      { title: null, comment: null, deletedAt: expect.any(Number) },
    ]);
  });

  test('keeps a save pending while the session is expired', async () => {
    const phone = await createSignedInPhone();
    await phone.expireSession();
    await waitUntil(() => phone.account.sync.store.getState().isAuthenticated === false);

    const [item] = await saveItems(phone.account, [FILM]);
    await phone.account.sync.syncNow();

    expect(phone.getTables().items.get(item.id)).toEqual(item);
  });
});
