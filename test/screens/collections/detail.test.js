import { fireEvent } from '@testing-library/react-native';
import ReorderableList from 'react-native-reorderable-list';

import { addToCollection, deleteCollection } from '../../../src/store/collections';
import { saveItems } from '../../../src/store/items';
import { createItemIds, listEntryTitles } from '../../support/collectionData';
import {
  expectEntries,
  listRenderedEntries,
  openCollectionDetail,
  renderWithCollection,
} from '../../support/collectionScreens';
import { RESTAURANT } from '../../support/library';
import { overwriteRow } from '../../support/localRows';
import { waitUntil } from '../../support/waitUntil';

const entryTitles = ['Heat', 'Rififi', 'Thief'];

// Jest has no layout to drag in, so this emits the event that ends the gesture.
function dropEntry(app, move) {
  fireEvent(app.UNSAFE_getByType(ReorderableList), 'reorder', move);
}

describe('reordering', () => {
  test('a drop stores the new order', async () => {
    const { app, account, collection } = await openCollectionDetail({ entryTitles });

    dropEntry(app, { from: 0, to: 2 });

    await waitUntil(() => listEntryTitles(account, collection.id)[0] !== 'Heat');
    expect(listEntryTitles(account, collection.id)).toEqual(['Rififi', 'Thief', 'Heat']);
  });

  test('a drop is rendered before the write has finished', async () => {
    const { app } = await openCollectionDetail({ entryTitles });

    dropEntry(app, { from: 0, to: 2 });

    expect(listRenderedEntries(app)).toEqual(['01 Rififi', '02 Thief', '03 Heat']);
  });

  test('a drop is reverted when the write fails', async () => {
    const { app, phone } = await openCollectionDetail({ entryTitles });
    phone.device.storage.setDiskFull(true);

    dropEntry(app, { from: 0, to: 2 });

    await app.findByText(/Free some space/);
    await expectEntries(app, ['01 Heat', '02 Rififi', '03 Thief']);
  });

  test('a button moves an entry without dragging', async () => {
    const { app } = await openCollectionDetail({ entryTitles });

    await app.pressButton('Edit list');
    await app.pressButton('Move Heat down');

    await expectEntries(app, ['01 Rififi', '02 Heat', '03 Thief']);
  });

  test('the menu of an entry moves it to the top', async () => {
    const { app } = await openCollectionDetail({ entryTitles });

    await app.pressButton('Move or remove Thief');
    await app.pressButton('Move to top');

    await expectEntries(app, ['01 Thief', '02 Heat', '03 Rififi']);
  });
});

describe('entries', () => {
  test('Undo returns a removed entry to its index', async () => {
    const { app } = await openCollectionDetail({ entryTitles });
    await app.pressButton('Edit list');
    await app.pressButton('Remove Rififi');
    await expectEntries(app, ['01 Heat', '02 Thief']);

    await app.pressButton('Undo');

    await expectEntries(app, ['01 Heat', '02 Rififi', '03 Thief']);
  });

  test('several saves are added at once, in the order of selection', async () => {
    const { app } = await openCollectionDetail({
      entryTitles: ['Heat'],
      otherTitles: ['Ronin', 'Topkapi'],
    });

    await app.pressButton('Add saves');
    await app.pressControl('checkbox', 'Topkapi');
    await app.pressControl('checkbox', 'Ronin');
    await app.pressButton('Add 2 saves');

    await expectEntries(app, ['01 Heat', '02 Topkapi', '03 Ronin']);
  });

  test('a collection of 500 opens with only its first rows mounted', async () => {
    const { app } = await openCollectionDetail({ entryTitles: createItemIds(500) });

    expect(app.getByRole('heading', { name: '500 saves' })).toBeOnTheScreen();
    expect(listRenderedEntries(app)).toHaveLength(10);
  });

  test('"Show on map" lists only the places of the collection', async () => {
    const { app, account, collection } = await openCollectionDetail({ entryTitles });
    const [place] = await saveItems(account, [RESTAURANT, { ...RESTAURANT, title: 'Lhardy' }]);
    await addToCollection(account, collection.id, [place.id]);

    await app.pressButton('Show on map');

    await app.findByRole('tab', { name: 'Map', selected: true });
    expect(await app.findAllByText(RESTAURANT.title)).not.toHaveLength(0);
    expect(app.queryByText('Lhardy')).toBeNull();
  });
});

describe('the entry limit', () => {
  test('a full collection refuses more saves', async () => {
    const { app } = await openCollectionDetail({ itemIds: createItemIds(500) });

    await app.pressButton('Add saves');

    expect(
      await app.findByText('“Heists” is full. A collection holds up to 500 saves.'),
    ).toBeOnTheScreen();
  });

  test('a selection that does not fit stays selected', async () => {
    const { app } = await openCollectionDetail({
      itemIds: createItemIds(499),
      otherTitles: ['Ronin', 'Topkapi'],
    });

    await app.pressButton('Add saves');
    await app.pressControl('checkbox', 'Topkapi');
    await app.pressControl('checkbox', 'Ronin');
    await app.pressButton('Add 2 saves');

    await app.findByText(/has room for 1 more/);
    expect(app.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  test('a collection merged above the limit says how many saves to remove', async () => {
    const { app, account, collection } = await openCollectionDetail();

    await overwriteRow(account, 'collections', collection.id, { itemIds: createItemIds(502) });

    expect(await app.findByText(/Remove 2 saves and it will sync again/)).toBeOnTheScreen();
  });

  test('Sync status says how many saves to remove', async () => {
    const { app, account, collection } = await renderWithCollection();
    await overwriteRow(account, 'collections', collection.id, {
      itemIds: createItemIds(502),
      syncState: 'failed',
    });

    await app.pressButton(/^Sync status/);

    expect(await app.findByText(/Remove 2 saves and it will sync again/)).toBeOnTheScreen();
  });
});

describe('the collection', () => {
  test('Undo returns it to the list after deletion', async () => {
    const { app } = await openCollectionDetail({ entryTitles });
    await app.pressButton('More');
    await app.pressButton('Delete collection');
    await app.findByRole('heading', { name: 'Start a collection.' });

    await app.pressButton('Undo');

    expect(await app.findByRole('button', { name: 'Heists' })).toHaveTextContent(/3 saves/);
  });

  test('says that it is gone when it is deleted while open', async () => {
    const { app, account, collection } = await openCollectionDetail({ entryTitles });

    await deleteCollection(account, collection.id);

    expect(await app.findByRole('heading', { name: 'This collection is gone.' })).toBeOnTheScreen();
  });

  test('Retry queues it again after its push has failed', async () => {
    const { app, account, collection } = await openCollectionDetail({ entryTitles });
    await overwriteRow(account, 'collections', collection.id, { syncState: 'failed' });

    await app.pressButton('Retry');

    expect(await app.findByText('Private collection · Pending')).toBeOnTheScreen();
  });
});
