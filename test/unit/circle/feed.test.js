import { subDays } from 'date-fns/subDays';

import {
  applyPinnedOrder,
  getLatestEntryId,
  isLatestChangeAnAddition,
} from '../../../src/domain/feed';
import { selectFeedRows } from '../../../src/store/feed';
import { followPerson, unfollowPerson } from '../../../src/store/relations';
import { openOfflineAccount } from '../../support/offlineAccount';

function buildRow(id, serverCreatedAt) {
  return { id, serverCreatedAt, type: 'save', refId: id, actorId: 'noor' };
}

describe('applyPinnedOrder', () => {
  const pinnedRows = [buildRow('first', 30), buildRow('second', 20)];

  test('defers a new row', () => {
    const result = applyPinnedOrder([buildRow('new', 40), ...pinnedRows], pinnedRows);

    expect(result).toEqual({ displayedRows: pinnedRows, hasNewRows: true });
  });

  test('defers a row that is backfilled between two others', () => {
    const result = applyPinnedOrder(
      [pinnedRows[0], buildRow('new', 25), pinnedRows[1]],
      pinnedRows,
    );

    expect(result).toEqual({ displayedRows: pinnedRows, hasNewRows: true });
  });

  test('keeps the index of a row that moved to the top', () => {
    const result = applyPinnedOrder([buildRow('second', 40), pinnedRows[0]], pinnedRows);

    expect(result).toEqual({ displayedRows: pinnedRows, hasNewRows: true });
  });

  test('appends an older page', () => {
    const rows = [...pinnedRows, buildRow('older', 10)];

    expect(applyPinnedOrder(rows, pinnedRows)).toEqual({ displayedRows: rows, hasNewRows: false });
  });

  test('drops a removed row', () => {
    const rows = [pinnedRows[1]];

    expect(applyPinnedOrder(rows, pinnedRows)).toEqual({ displayedRows: rows, hasNewRows: false });
  });
});

test('a collection offers no entry once the last added one is removed', () => {
  expect(getLatestEntryId({ itemIds: ['kept'], lastAddedItemId: 'removed' })).toBeNull();
});

test.each([
  ['an addition', { title: 1, itemIds: 2, lastAddedItemId: 2 }, true],
  ['a rename', { title: 3, itemIds: 2, lastAddedItemId: 2 }, false],
  ['a reordering', { itemIds: 3, lastAddedItemId: 2 }, false],
])('isLatestChangeAnAddition after %s', (description, editedAt, expected) => {
  expect(isLatestChangeAnAddition({ editedAt })).toBe(expected);
});

describe('selectFeedRows while offline', () => {
  async function openAccountWithSaves(agesInDays) {
    const account = await openOfflineAccount();
    await followPerson(account, { id: 'noor', handle: 'noor' });
    await account.database.write((batch) => {
      for (const ageInDays of agesInDays) {
        const id = `age-${ageInDays}`;
        batch.putRow('circleItems', { id });
        batch.putRow('feedRows', buildRow(id, subDays(Date.now(), ageInDays).getTime()));
      }
    });
    return account;
  }

  test('ends at 14 days', async () => {
    const account = await openAccountWithSaves([13, 15, 1]);

    const rows = selectFeedRows(account.database.getTables());

    expect(rows.map((row) => row.id)).toEqual(['age-1', 'age-13']);
  });

  test('hides a person as soon as they are unfollowed', async () => {
    const account = await openAccountWithSaves([1]);

    await unfollowPerson(account, 'noor');

    expect(selectFeedRows(account.database.getTables())).toEqual([]);
  });
});
