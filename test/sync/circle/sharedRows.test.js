import { listUncheckedEntryIds } from '../../../src/store/circleRows';
import { MAX_PARALLEL_READS } from '../../../src/sync/limitedReader';
import {
  BOOK_FIELDS,
  createFollowingPhones,
  OLD_BOOK_FIELDS,
  PLACE_FIELDS,
  publishCollection,
  publishItem,
  publishItemEdit,
  recordDocumentReads,
  recordQueryNames,
  syncAfterFanOut,
} from '../../support/circle';

async function shareOldCollection(fieldsList) {
  const { ana, noor } = await createFollowingPhones();
  const items = await Promise.all(fieldsList.map((fields) => publishItem(noor, fields)));
  const collection = await publishCollection(noor, { items, isImported: true });
  await ana.account.sync.syncNow();
  return { ana, noor, items, collection };
}

function openCollection(phone, collection) {
  return phone.account.sync.workers.followees.loadEntries(collection.id);
}

test('a sync stores places that are not in the feed, but no other entries', async () => {
  const { ana, items } = await shareOldCollection([
    { ...PLACE_FIELDS, isImported: true },
    OLD_BOOK_FIELDS,
  ]);

  expect([...ana.getTables().circleItems.keys()]).toEqual([items[0].id]);
});

test('opening a collection stores its entries, without the private ones', async () => {
  const { ana, items, collection } = await shareOldCollection([
    { ...OLD_BOOK_FIELDS, isPrivate: true },
    OLD_BOOK_FIELDS,
  ]);

  await openCollection(ana, collection);

  const { circleCollections, circleItems } = ana.getTables();
  expect([...circleItems.keys()]).toEqual([items[1].id]);
  expect(listUncheckedEntryIds(circleCollections.get(collection.id), circleItems)).toEqual([]);
});

test('an entry that turns private before its first revalidation is evicted', async () => {
  const { ana, noor, items, collection } = await shareOldCollection([OLD_BOOK_FIELDS]);
  await openCollection(ana, collection);
  await publishItemEdit(noor, items[0], { isPrivate: true });

  await ana.account.sync.syncNow();

  expect(ana.getTables().circleItems.size).toBe(0);
});

test('a reopen reads only the change marker of a person with no change', async () => {
  const { ana, noor, collection } = await shareOldCollection([
    OLD_BOOK_FIELDS,
    BOOK_FIELDS,
    PLACE_FIELDS,
  ]);
  await openCollection(ana, collection);
  await syncAfterFanOut(ana, 2);
  const reads = recordDocumentReads(ana);

  await ana.killApp();
  await ana.runtime.syncInBackground();

  expect(reads).toEqual([['changeMarkers', noor.user.userId]]);
});

test('a private save causes no query of its owner’s rows', async () => {
  const { ana, noor } = await createFollowingPhones();
  await publishItem(noor, { ...PLACE_FIELDS, isPrivate: true });
  const queryNames = recordQueryNames(ana);

  await ana.account.sync.syncNow();

  expect(queryNames).not.toContain('personPlaces');
});

test('a place that turns private during a pull is evicted by the next one', async () => {
  const { ana, noor } = await createFollowingPhones();
  const place = await publishItem(noor, { ...PLACE_FIELDS, isImported: true });
  ana.link.interceptRequest = async ({ args, sendRequest }) => {
    const result = await sendRequest();
    if (args[0] === 'personPlaces') await publishItemEdit(noor, place, { isPrivate: true });
    return result;
  };
  await ana.account.sync.syncNow();
  expect(ana.getTables().circleItems.size).toBe(1);

  await ana.account.sync.syncNow();

  expect(ana.getTables().circleItems.size).toBe(0);
});

test('a new save does not cause verified entries to be read again', async () => {
  const { ana, noor, items, collection } = await shareOldCollection([OLD_BOOK_FIELDS]);
  await openCollection(ana, collection);
  await publishItem(noor);
  await syncAfterFanOut(ana, 1);
  await publishItem(noor);
  const reads = recordDocumentReads(ana);

  await syncAfterFanOut(ana, 2);

  expect(reads).not.toContainEqual(['items', items[0].id]);
});

test('the entries of a large collection are read with bounded concurrency', async () => {
  const { ana, noor } = await createFollowingPhones();
  const items = Array.from({ length: 3 * MAX_PARALLEL_READS }, () => ({
    id: noor.device.createId(),
  }));
  const collection = await publishCollection(noor, { items, isImported: true });
  await ana.account.sync.syncNow();
  const requestCounts = { active: 0, peak: 0 };
  ana.link.interceptRequest = ({ sendRequest }) => {
    requestCounts.active += 1;
    requestCounts.peak = Math.max(requestCounts.peak, requestCounts.active);
    return sendRequest().finally(() => {
      requestCounts.active -= 1;
    });
  };

  await openCollection(ana, collection);

  expect(requestCounts.peak).toBe(MAX_PARALLEL_READS);
});
