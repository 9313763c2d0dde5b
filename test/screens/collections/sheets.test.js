import { fireEvent } from '@testing-library/react-native';

import { saveCollection } from '../../../src/store/collections';
import { createItemIds, listEntryTitles } from '../../support/collectionData';
import { renderWithCollection } from '../../support/collectionScreens';
import { listPrivateTitles } from '../../support/localRows';

async function openCollectSheet(title, fields) {
  const context = await renderWithCollection(fields);
  await context.app.pressButton(title);
  await context.app.pressButton('Collect');
  return context;
}

describe('collecting a saved item', () => {
  test('checking a collection adds the item', async () => {
    const { app, account, collection } = await openCollectSheet('Ronin', {
      otherTitles: ['Ronin'],
    });

    await app.pressControl('checkbox', 'Heists');

    await app.findByRole('checkbox', { name: 'Heists', checked: true });
    expect(listEntryTitles(account, collection.id)).toEqual(['Ronin']);
  });

  test('unchecking a collection removes the item', async () => {
    const { app, account, collection } = await openCollectSheet('Heat', {
      entryTitles: ['Heat', 'Thief'],
    });

    await app.pressControl('checkbox', 'Heists');

    await app.findByRole('checkbox', { name: 'Heists', checked: false });
    expect(listEntryTitles(account, collection.id)).toEqual(['Thief']);
  });

  test('a new collection starts with the item', async () => {
    const { app } = await openCollectSheet('Ronin', { otherTitles: ['Ronin'] });

    await app.pressButton('New collection');
    await app.enterText('Collection title', 'Car chases');
    await app.pressButton('Create collection');

    const row = await app.findByRole('checkbox', { name: 'Car chases', checked: true });
    expect(row).toHaveTextContent(/1 save · Private/);
  });

  test('a new collection for followers asks about a private item', async () => {
    const { app, account } = await openCollectSheet('Ronin', {
      otherTitles: ['Ronin'],
      privateTitles: ['Ronin'],
    });

    await app.pressButton('New collection');
    await app.enterText('Collection title', 'Car chases');
    await app.pressControl('radio', 'Followers');
    await app.pressButton('Create collection');
    await app.pressButton('Keep private');

    await app.findByRole('checkbox', { name: 'Car chases', checked: true });
    expect(listPrivateTitles(account)).toEqual(['Ronin']);
  });

  test('a full collection refuses a private item without asking about it', async () => {
    const { app } = await openCollectSheet('Ronin', {
      itemIds: createItemIds(500),
      visibility: 'followers',
      otherTitles: ['Ronin'],
      privateTitles: ['Ronin'],
    });

    await app.pressControl('checkbox', 'Heists');

    expect(await app.findByText(/^“Heists” is full/)).toBeOnTheScreen();
  });

  test('a long list of collections can be searched', async () => {
    const { app, account } = await openCollectSheet('Ronin', { otherTitles: ['Ronin'] });
    for (let year = 2020; year < 2030; year += 1) {
      await saveCollection(account, { title: `Best of ${year}` });
    }

    await app.enterText('Search your collections', 'heist');

    expect(app.getByRole('checkbox')).toHaveAccessibleName('Heists');
  });
});

test('a collection that has some of the selected items receives the others', async () => {
  const { app, account, collection } = await renderWithCollection({
    entryTitles: ['Heat'],
    otherTitles: ['Ronin'],
  });
  fireEvent(await app.findByRole('button', { name: 'Heat' }), 'longPress');
  await app.pressControl('checkbox', 'Ronin');
  await app.pressButton('Collect');
  await app.findByText('Has 1 of these 2');

  await app.pressControl('checkbox', 'Heists');

  await app.findByRole('checkbox', { name: 'Heists', checked: true });
  expect(listEntryTitles(account, collection.id)).toEqual(['Heat', 'Ronin']);
});

describe('choosing collections in Quick save', () => {
  async function openPicker(fields) {
    const context = await renderWithCollection(fields);
    await context.app.findByRole('heading', { name: 'Your library.' });
    await context.phone.device.shares.receiveShare({ text: 'https://letterboxd.com/film/ronin/' });
    await context.app.pressButton('Add to collection');
    return context;
  }

  test('a new collection is selected', async () => {
    const { app } = await openPicker();

    await app.pressButton('New collection');
    await app.enterText('Collection title', 'Car chases');
    await app.pressButton('Create collection');

    expect(
      await app.findByRole('checkbox', { name: 'Car chases', checked: true }),
    ).toBeOnTheScreen();
  });

  test('a full collection cannot be selected', async () => {
    const { app } = await openPicker({ itemIds: createItemIds(500) });

    await app.pressControl('checkbox', 'Heists');

    await app.findByText(/^“Heists” is full/);
    expect(app.getByRole('checkbox', { name: 'Heists' })).not.toBeChecked();
  });
});
