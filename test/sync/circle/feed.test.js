import { CIRCLE_PAGE_SIZE } from '../../../functions/shared/limits';
import { addToCollection } from '../../../src/store/collections';
import { FEED_CURSOR_ID } from '../../../src/store/feed';
import {
  createFollowingPhones,
  listFeedSourceIds,
  publishBooks,
  publishCollection,
  publishItem,
  publishItemEdit,
  recordDocumentReads,
  syncAfterFanOut,
} from '../../support/circle';
import { pushNote } from '../../support/conversations';
import { followAndSync } from '../../support/follows';
import { createSignedInPhone, waitForRow } from '../../support/phones';
import { waitUntil } from '../../support/waitUntil';

function waitForFeedLength(phone, rowCount) {
  return waitUntil(() => listFeedSourceIds(phone).length === rowCount);
}

test('a sync stores saves, collections and notes, newest first', async () => {
  const { ana, noor } = await createFollowingPhones();
  const item = await publishItem(noor);
  const collection = await publishCollection(noor);
  const note = await pushNote(noor);

  await syncAfterFanOut(ana, 3);

  expect(listFeedSourceIds(ana)).toEqual([note.id, collection.id, item.id]);
});

test('following fills the feed with earlier saves', async () => {
  const [ana, noor] = await Promise.all([createSignedInPhone(), createSignedInPhone()]);
  const item = await publishItem(noor);

  await followAndSync(ana, noor);

  await waitForFeedLength(ana, 1);
  expect(listFeedSourceIds(ana)).toEqual([item.id]);
});

describe('while the app is open', () => {
  test('a new save costs the read of that one item', async () => {
    const { ana, noor } = await createFollowingPhones({ isLive: true });
    await publishBooks(noor, 3);
    await syncAfterFanOut(ana, 3);
    const reads = recordDocumentReads(ana);

    const item = await publishItem(noor);

    await waitForFeedLength(ana, 4);
    expect(reads).toEqual([['items', item.id]]);
  });

  test('a changed collection moves to the top with its new entry', async () => {
    const { ana, noor } = await createFollowingPhones({ isLive: true });
    const collection = await publishCollection(noor);
    const item = await publishItem(noor);
    await waitForFeedLength(ana, 2);

    await addToCollection(noor.account, collection.id, [item.id]);

    await waitForRow(ana, 'circleCollections', collection.id, (row) => row.lastAddedItemId);
    expect(listFeedSourceIds(ana)).toEqual([collection.id, item.id]);
  });

  test('a save that turns private leaves the phone', async () => {
    const { ana, noor } = await createFollowingPhones({ isLive: true });
    const item = await publishItem(noor);
    await waitForFeedLength(ana, 1);

    await publishItemEdit(noor, item, { isPrivate: true });

    await waitUntil(() => !ana.getTables().circleItems.has(item.id));
    expect(listFeedSourceIds(ana)).toEqual([]);
  });
});

describe('with more rows than one page', () => {
  const ROW_COUNT = CIRCLE_PAGE_SIZE + 2;

  async function createLongFeed(options) {
    const phones = await createFollowingPhones(options);
    await publishBooks(phones.noor, ROW_COUNT);
    await syncAfterFanOut(phones.ana, ROW_COUNT);
    return { ...phones, feed: phones.ana.account.sync.workers.feed };
  }

  test('the next page completes the feed, although all rows have one timestamp', async () => {
    const { ana, feed } = await createLongFeed();
    expect(listFeedSourceIds(ana)).toHaveLength(CIRCLE_PAGE_SIZE);

    await feed.requestOlderPage();

    expect(listFeedSourceIds(ana)).toHaveLength(ROW_COUNT);
    expect(ana.getTables().cursors.get(FEED_CURSOR_ID).hasOlderRows).toBe(false);
  });

  test('a refresh drops older pages and their items', async () => {
    const { ana, feed } = await createLongFeed();
    await feed.requestOlderPage();

    await ana.account.sync.syncNow();

    expect(ana.getTables().circleItems.size).toBe(CIRCLE_PAGE_SIZE);
  });

  test('a refresh keeps the pages that are being read', async () => {
    const { ana, feed } = await createLongFeed();
    await feed.requestOlderPage();
    feed.retainLoadedPages();

    await ana.account.sync.syncNow();

    expect(listFeedSourceIds(ana)).toHaveLength(ROW_COUNT);
  });

  test('a live save keeps the row that it pushes off the first page', async () => {
    const { ana, noor } = await createLongFeed({ isLive: true });
    const previousIds = listFeedSourceIds(ana);

    const item = await publishItem(noor);

    await waitForRow(ana, 'circleItems', item.id);
    expect(listFeedSourceIds(ana)).toEqual([item.id, ...previousIds]);
  });
});
