import { describeExcessEntries } from '../../src/domain/collections';
import {
  addToCollection,
  removeFromCollection,
  reorderCollection,
  updateCollection,
} from '../../src/store/collections';
import {
  createItemIds,
  getCollection,
  listEntryTitles,
  saveFilmCollection,
  saveFilms,
} from '../support/collectionData';
import {
  createSecondPhone,
  createSignedInPhone,
  waitForRow,
  waitUntilPushed,
} from '../support/phones';
import { waitUntil } from '../support/waitUntil';

const entryTitles = ['Heat', 'Rififi', 'Thief'];

/** Returns two phones of one user in airplane mode, both with the same synced collection. */
async function createOfflinePhones(fields = { entryTitles }) {
  const firstPhone = await createSignedInPhone();
  const { id, itemIds } = await saveFilmCollection(firstPhone.account, fields);
  await waitUntilPushed(firstPhone);
  const secondPhone = await createSecondPhone(firstPhone.user);
  await waitForRow(secondPhone, 'collections', id);

  const phones = [firstPhone, secondPhone];
  for (const phone of phones) phone.device.network.setConnected(false);
  return {
    phones,
    firstAccount: firstPhone.account,
    secondAccount: secondPhone.account,
    id,
    itemIds,
  };
}

/** Pushes the phones in order, and returns each one's entry titles once it has the merged row. */
async function reconnectPhones(phones, collectionId) {
  for (const phone of phones) {
    phone.device.network.setConnected(true);
    await waitUntilPushed(phone);
  }
  const { serverUpdatedAt, itemIds } = await phones[0].account.backend.fetchRow(
    'collections',
    collectionId,
  );
  for (const phone of phones) {
    await waitForRow(
      phone,
      'collections',
      collectionId,
      (row) => row.serverUpdatedAt === serverUpdatedAt,
    );
    await waitUntil(() => itemIds.every((itemId) => phone.getTables().items.has(itemId)));
  }
  return phones.map((phone) => listEntryTitles(phone.account, collectionId));
}

async function addFilm(account, collectionId, title) {
  await addToCollection(account, collectionId, await saveFilms(account, [title]));
}

describe('two phones edit one collection offline', () => {
  test('both keep their additions', async () => {
    const { phones, firstAccount, secondAccount, id } = await createOfflinePhones({
      entryTitles: ['Heat'],
    });
    await addFilm(firstAccount, id, 'Ronin');
    await addFilm(secondAccount, id, 'Topkapi');

    const [firstTitles, secondTitles] = await reconnectPhones(phones, id);

    expect(firstTitles.toSorted()).toEqual(['Heat', 'Ronin', 'Topkapi']);
    expect(secondTitles).toEqual(firstTitles);
  });

  test('both keep their removals', async () => {
    const { phones, firstAccount, secondAccount, id, itemIds } = await createOfflinePhones();
    await removeFromCollection(firstAccount, id, [itemIds[0]]);
    await removeFromCollection(secondAccount, id, [itemIds[2]]);

    expect(await reconnectPhones(phones, id)).toEqual([['Rififi'], ['Rififi']]);
  });

  test('a later addition does not restore a removed entry', async () => {
    const { phones, firstAccount, secondAccount, id, itemIds } = await createOfflinePhones();
    await removeFromCollection(firstAccount, id, [itemIds[1]]);
    await addFilm(secondAccount, id, 'Ronin');

    const expectedTitles = ['Heat', 'Thief', 'Ronin'];
    expect(await reconnectPhones(phones, id)).toEqual([expectedTitles, expectedTitles]);
  });

  test('a later reorder keeps an addition and a removal', async () => {
    const { phones, firstAccount, secondAccount, id, itemIds } = await createOfflinePhones();
    await removeFromCollection(firstAccount, id, [itemIds[1]]);
    await addFilm(firstAccount, id, 'Ronin');
    await reorderCollection(secondAccount, id, itemIds.toReversed());

    const expectedTitles = ['Thief', 'Heat', 'Ronin'];
    expect(await reconnectPhones(phones, id)).toEqual([expectedTitles, expectedTitles]);
  });

  test.each([
    ['first', [0, 1]],
    ['last', [1, 0]],
  ])('a later addition keeps a reorder that is pushed %s', async (_, phoneIndexes) => {
    const { phones, firstAccount, secondAccount, id, itemIds } = await createOfflinePhones();
    await reorderCollection(firstAccount, id, itemIds.toReversed());
    await waitUntil(() => Date.now() > getCollection(firstAccount, id).updatedAt);
    await addFilm(secondAccount, id, 'Ronin');

    const titleLists = await reconnectPhones(
      phoneIndexes.map((index) => phones[index]),
      id,
    );

    const expectedTitles = ['Thief', 'Rififi', 'Heat', 'Ronin'];
    expect(titleLists).toEqual([expectedTitles, expectedTitles]);
  });

  test('a later removal keeps a reorder', async () => {
    const { phones, firstAccount, secondAccount, id, itemIds } = await createOfflinePhones();
    await reorderCollection(firstAccount, id, itemIds.toReversed());
    await waitUntil(() => Date.now() > getCollection(firstAccount, id).updatedAt);
    await removeFromCollection(secondAccount, id, [itemIds[1]]);

    const expectedTitles = ['Thief', 'Heat'];
    expect(await reconnectPhones(phones, id)).toEqual([expectedTitles, expectedTitles]);
  });

  test('an entry that is removed and added again stays last', async () => {
    const { phones, firstAccount, id, itemIds } = await createOfflinePhones();
    await removeFromCollection(firstAccount, id, [itemIds[0]]);
    await addToCollection(firstAccount, id, [itemIds[0]]);

    const expectedTitles = ['Rififi', 'Thief', 'Heat'];
    expect(await reconnectPhones(phones, id)).toEqual([expectedTitles, expectedTitles]);
  });

  test('the later of two reorders wins, although it is pushed first', async () => {
    const { phones, firstAccount, secondAccount, id, itemIds } = await createOfflinePhones();
    await reorderCollection(secondAccount, id, [itemIds[1]]);
    await waitUntil(() => Date.now() > getCollection(secondAccount, id).updatedAt);
    await reorderCollection(firstAccount, id, itemIds.toReversed());

    const expectedTitles = ['Thief', 'Rififi', 'Heat'];
    expect(await reconnectPhones(phones, id)).toEqual([expectedTitles, expectedTitles]);
  });

  test('a later addition does not make a private collection visible again', async () => {
    const { phones, firstAccount, secondAccount, id } = await createOfflinePhones({
      visibility: 'followers',
    });
    await updateCollection(firstAccount, id, { visibility: 'private' });
    await addFilm(secondAccount, id, 'Ronin');

    await reconnectPhones(phones, id);

    expect(getCollection(secondAccount, id).visibility).toBe('private');
  });
});

describe('two phones each add a 500th entry offline', () => {
  async function mergeAboveLimit() {
    const { phones, firstAccount, secondAccount, id } = await createOfflinePhones({
      itemIds: createItemIds(499),
    });
    const [firstPhone, secondPhone] = phones;
    await addToCollection(firstAccount, id, ['first']);
    await addToCollection(secondAccount, id, ['second']);
    firstPhone.device.network.setConnected(true);
    await waitUntilPushed(firstPhone);
    secondPhone.device.network.setConnected(true);
    await waitForRow(secondPhone, 'collections', id, (row) => row.itemIds.includes('first'));
    return { firstPhone, secondAccount, id };
  }

  test('the second phone keeps both, and asks for one removal', async () => {
    const { secondAccount, id } = await mergeAboveLimit();

    expect(describeExcessEntries(getCollection(secondAccount, id))).toContain('Remove 1 save and');
  });

  test('one removal syncs both additions', async () => {
    const { firstPhone, secondAccount, id } = await mergeAboveLimit();

    await removeFromCollection(secondAccount, id, ['item-0']);

    const { itemIds } = await waitForRow(
      firstPhone,
      'collections',
      id,
      (row) => !row.itemIds.includes('item-0'),
    );
    expect(itemIds.slice(-2).toSorted()).toEqual(['first', 'second']);
  });
});
