import { StorageError } from '../../../src/domain/errors';
import { saveItems, updateItems } from '../../../src/store/items';
import { openOfflineAccount } from '../../support/offlineAccount';

const FILM = { kind: 'film', title: 'Heat' };
const LARGEST_ITEM = {
  kind: 'place',
  title: '語'.repeat(200),
  comment: '語'.repeat(500),
  address: '語'.repeat(300),
  url: `https://example.org/${'語'.repeat(2000)}`,
  imageUrl: `https://example.org/${'語'.repeat(2000)}`,
};

async function reopenItems({ device }, userId) {
  const { database } = await openOfflineAccount({ device, userId });
  return database.getTables().items;
}

describe('database', () => {
  test('has a save on disk when the action resolves', async () => {
    const account = await openOfflineAccount();

    const [item] = await saveItems(account, [FILM]);

    expect((await reopenItems(account)).get(item.id)).toEqual(item);
  });

  test('loads 10,000 items from storage that refuses values over 2 MB', async () => {
    const account = await openOfflineAccount();

    await saveItems(account, [...Array(200).fill(LARGEST_ITEM), ...Array(9800).fill(FILM)]);

    expect((await reopenItems(account)).size).toBe(10_000);
  });

  test('rewrites one shard for one edit', async () => {
    const account = await openOfflineAccount();
    const items = await saveItems(account, Array(500).fill(FILM));
    account.device.storage.beforeWrite = jest.fn();

    await updateItems(account, [items[250].id], { title: 'Thief' });

    expect(account.device.storage.beforeWrite).toHaveBeenCalledTimes(1);
  });

  test('rejects a save on a full disk and does not show it', async () => {
    const account = await openOfflineAccount();
    account.device.storage.setDiskFull(true);

    await expect(saveItems(account, [FILM])).rejects.toThrow(StorageError);

    expect(account.database.getTables().items.size).toBe(0);
  });

  test('shows exactly what is on disk after a batch fails halfway', async () => {
    const account = await openOfflineAccount();
    const { storage } = account.device;
    storage.beforeWrite = () => storage.setDiskFull(true);

    await expect(saveItems(account, Array(200).fill(FILM))).rejects.toThrow(StorageError);

    expect(account.database.getTables().items).toEqual(await reopenItems(account));
  });

  test('applies concurrent edits of one row in turn', async () => {
    const account = await openOfflineAccount();
    const [{ id }] = await saveItems(account, [FILM]);

    await Promise.all([
      updateItems(account, [id], { title: 'Thief' }),
      updateItems(account, [id], { comment: 'Neon' }),
    ]);

    expect((await reopenItems(account)).get(id)).toMatchObject({ title: 'Thief', comment: 'Neon' });
  });

  test('writes nothing when one row of a batch is invalid', async () => {
    const account = await openOfflineAccount();

    await expect(saveItems(account, [FILM, { ...FILM, title: ' ' }])).rejects.toThrow(
      'Give it a title.',
    );

    expect((await reopenItems(account)).size).toBe(0);
  });

  test('shows a second account nothing of the first', async () => {
    const account = await openOfflineAccount();

    await saveItems(account, [FILM]);

    expect((await reopenItems(account, 'noor')).size).toBe(0);
  });
});
