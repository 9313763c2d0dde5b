import { createItem } from '../../../src/domain/items';
import { mergeRows, reconcileRow } from '../../../src/domain/mergeRows';
import { editRow, markDeleted, omitLocalFields } from '../../../src/domain/rows';

const SYNCED_ITEM = {
  ...createItem({ id: 'item', ownerId: 'ana', kind: 'film', title: 'Heat' }),
  syncState: 'synced',
};

function mergeItems(localRow, remoteRow) {
  return mergeRows({ tableName: 'items', localRow, remoteRow: omitLocalFields(remoteRow) });
}

function reconcileItem(localRow, remoteRow) {
  return reconcileRow({ tableName: 'items', localRow, remoteRow: omitLocalFields(remoteRow) });
}

describe('mergeRows', () => {
  test('keeps an item private when a stale phone later edits its title', () => {
    const remoteRow = editRow(SYNCED_ITEM, { isPrivate: true }, 1000);
    const localRow = editRow(SYNCED_ITEM, { title: 'Thief' }, 2000);

    expect(mergeItems(localRow, remoteRow)).toMatchObject({ isPrivate: true, title: 'Thief' });
  });

  test.each([
    [3000, 'Local'],
    [1000, 'Remote'],
  ])(
    'resolves a local edit at %i against a remote one at 2000 as %s',
    (editTime, expectedTitle) => {
      const remoteRow = editRow(SYNCED_ITEM, { title: 'Remote' }, 2000);
      const localRow = editRow(SYNCED_ITEM, { title: 'Local' }, editTime);

      expect(mergeItems(localRow, remoteRow).title).toBe(expectedTitle);
    },
  );

  test('lets an edit replace a value that came from a clock in the future', () => {
    const remoteRow = editRow(SYNCED_ITEM, { title: 'Remote' }, 9000);
    const localRow = editRow(remoteRow, { title: 'Local' }, 1000);

    expect(mergeItems(localRow, remoteRow).title).toBe('Local');
  });

  test('does not revive a tombstone', () => {
    const tombstone = mergeItems(markDeleted(SYNCED_ITEM), SYNCED_ITEM);

    expect(mergeItems(editRow(SYNCED_ITEM, { title: 'Thief' }), tombstone)).toEqual(tombstone);
  });

  test('sends no local field', () => {
    const localRow = { ...SYNCED_ITEM, localImagePath: 'photos/a.jpg' };

    const mergedRow = mergeRows({ tableName: 'items', localRow, remoteRow: null });

    expect(mergedRow).not.toHaveProperty('localImagePath');
    expect(mergedRow).not.toHaveProperty('syncState');
  });
});

describe('reconcileRow', () => {
  const photoItem = {
    ...SYNCED_ITEM,
    imageUrl: 'https://example.org/a',
    localImagePath: 'photos/a.jpg',
  };

  test('keeps the local file of an unchanged photo', () => {
    const remoteRow = editRow(photoItem, { title: 'Thief' });

    expect(reconcileItem(photoItem, remoteRow).localImagePath).toBe('photos/a.jpg');
  });

  test('drops the local file of a photo that another phone replaced', () => {
    const remoteRow = editRow(photoItem, { imageUrl: 'https://example.org/b' });

    expect(reconcileItem(photoItem, remoteRow).localImagePath).toBeUndefined();
  });
});
