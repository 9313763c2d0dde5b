import { expectEntries, openCollectionDetail } from '../support/collectionScreens';
import { waitForRow } from '../support/phones';

const entryTitles = ['Heat', 'Rififi', 'Thief'];

async function deleteItem(app, title) {
  await app.pressButton(title);
  await app.findByRole('heading', { name: title });
  await app.pressButton('More');
  await app.pressButton('Delete');
}

describe('check 9: the middle one of a collection’s 3 items is deleted', () => {
  test('the collection shows 2 items, renumbered', async () => {
    const { app } = await openCollectionDetail({ entryTitles });

    await deleteItem(app, 'Rififi');

    expect(await app.findByRole('heading', { name: '2 saves' })).toBeOnTheScreen();
    await expectEntries(app, ['01 Heat', '02 Thief']);
  });

  test('the server holds the 2 entries at consecutive indexes', async () => {
    const { app, phone, collection } = await openCollectionDetail({ entryTitles });
    const [firstId, , lastId] = collection.itemIds;

    await deleteItem(app, 'Rififi');
    await app.findByRole('heading', { name: '2 saves' });
    phone.device.network.setConnected(true);
    await waitForRow(phone, 'collections', collection.id, (row) => row.syncState === 'synced');

    const serverCollection = await phone.account.backend.fetchRow('collections', collection.id);
    expect(serverCollection.itemIds).toEqual([firstId, lastId]);
  });
});
