import { BackendError } from '../../../src/domain/errors';
import { updateCollection } from '../../../src/store/collections';
import { selectPlaces } from '../../../src/store/places';
import { blockPerson, unfollowPerson } from '../../../src/store/relations';
import {
  BOOK_FIELDS,
  createFollowingPhones,
  listFeedSourceIds,
  PLACE_FIELDS,
  publishCollection,
  publishDeletion,
  publishItem,
  publishItemEdit,
  syncAfterFanOut,
} from '../../support/circle';
import { pushNote } from '../../support/conversations';
import { fetchPerson } from '../../support/follows';
import { waitUntilPushed } from '../../support/phones';

/** Returns the names of the views in which the phone shows the item. */
function listViewsOfItem(phone, { id }) {
  const tables = phone.getTables();
  const isStored = tables.circleItems.has(id);
  const isShownByView = {
    circle: listFeedSourceIds(phone).includes(id),
    map: selectPlaces(tables, { scope: 'circle' }).some((place) => place.id === id),
    collection:
      isStored && [...tables.circleCollections.values()].some((row) => row.itemIds.includes(id)),
    note: isStored && [...tables.circleNotes.values()].some((note) => note.itemId === id),
  };
  return Object.keys(isShownByView).filter((viewName) => isShownByView[viewName]);
}

function readStoredText(phone) {
  return [...phone.device.storage.valuesByKey.values()].join();
}

/** Noor saves an item, collects it and links it from a note. Ana has pulled and verified all three. */
async function shareItemEverywhere(fields) {
  const { ana, noor } = await createFollowingPhones();
  const item = await publishItem(noor, fields);
  const collection = await publishCollection(noor, { items: [item] });
  const note = await pushNote(noor, { itemId: item.id });
  await syncAfterFanOut(ana, 3);
  await ana.account.sync.syncNow();
  return { ana, noor, item, collection, note };
}

const WITHDRAWALS = {
  'its owner makes it private': ({ noor, item }) =>
    publishItemEdit(noor, item, { isPrivate: true }),
  'its owner deletes it': ({ noor, item }) => publishDeletion(noor, 'items', item),
  'the follower unfollows': ({ ana, noor }) => unfollowPerson(ana.account, noor.user.userId),
  'the follower blocks its owner': async ({ ana, noor }) =>
    blockPerson(ana.account, await fetchPerson(ana, noor)),
  'its owner blocks the follower': async ({ ana, noor }) => {
    await blockPerson(noor.account, await fetchPerson(noor, ana));
    await waitUntilPushed(noor);
  },
};

describe.each([
  ['place', PLACE_FIELDS, ['circle', 'map', 'collection', 'note']],
  ['book', BOOK_FIELDS, ['circle', 'collection', 'note']],
])('a shared %s', (description, fields, expectedViews) => {
  test.each(Object.entries(WITHDRAWALS))(
    'leaves the phone at the next sync after %s',
    async (cause, withdrawItem) => {
      const scenario = await shareItemEverywhere(fields);
      const { ana, item } = scenario;
      expect(listViewsOfItem(ana, item)).toEqual(expectedViews);
      await withdrawItem(scenario);

      await ana.account.sync.syncNow();

      expect(listViewsOfItem(ana, item)).toEqual([]);
      expect(readStoredText(ana)).not.toContain(item.title);
    },
  );

  test('is refreshed at the next sync after an edit', async () => {
    const { ana, noor, item } = await shareItemEverywhere(fields);
    await publishItemEdit(noor, item, { title: 'Renamed' });

    await ana.account.sync.syncNow();

    expect(ana.getTables().circleItems.get(item.id).title).toBe('Renamed');
  });
});

test('a place that becomes a link leaves only the map', async () => {
  const { ana, noor, item } = await shareItemEverywhere(PLACE_FIELDS);
  await publishItemEdit(noor, item, { kind: 'link' });

  await ana.account.sync.syncNow();

  expect(listViewsOfItem(ana, item)).toEqual(['circle', 'collection', 'note']);
});

test('a hidden place is evicted although a new one keeps the count the same', async () => {
  const { ana, noor } = await createFollowingPhones();
  const hiddenPlace = await publishItem(noor, { ...PLACE_FIELDS, isImported: true });
  await ana.account.sync.syncNow();
  await publishItemEdit(noor, hiddenPlace, { isPrivate: true });
  const newPlace = await publishItem(noor, { ...PLACE_FIELDS, isImported: true });

  await ana.account.sync.syncNow();

  expect([...ana.getTables().circleItems.keys()]).toEqual([newPlace.id]);
});

test('a collection that turns private leaves the phone', async () => {
  const { ana, noor, collection } = await shareItemEverywhere(BOOK_FIELDS);
  await updateCollection(noor.account, collection.id, { visibility: 'private' });
  await waitUntilPushed(noor);

  await ana.account.sync.syncNow();

  expect(readStoredText(ana)).not.toContain(collection.title);
});

test('a deleted note leaves the phone', async () => {
  const { ana, noor, note } = await shareItemEverywhere(BOOK_FIELDS);
  await publishDeletion(noor, 'notes', note);

  await syncAfterFanOut(ana, 2);

  expect(readStoredText(ana)).not.toContain(note.body);
});

test('an unreachable server evicts nothing', async () => {
  const { ana, item } = await shareItemEverywhere(PLACE_FIELDS);
  ana.link.isServerReachable = false;

  await ana.account.sync.syncNow();

  expect(listViewsOfItem(ana, item)).toHaveLength(4);
});

test('a denial caused by an expired session evicts nothing', async () => {
  const { ana, item } = await shareItemEverywhere(PLACE_FIELDS);
  ana.link.interceptRequest = async () => {
    await ana.expireSession();
    throw new BackendError('refused');
  };

  await ana.account.sync.workers.followees.requestRun();

  expect(listViewsOfItem(ana, item)).toHaveLength(4);
});
