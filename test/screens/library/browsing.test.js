import { act, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { saveCollection } from '../../../src/store/collections';
import { saveItems } from '../../../src/store/items';
import { selectPreference } from '../../../src/store/preferences';
import { BOOK, FILM, openLibrary, RESTAURANT } from '../../support/library';
import { createSignedInPhone } from '../../support/phones';
import { renderApp } from '../../support/renderApp';
import { expectTextToDisappear, listImageUris } from '../../support/screenHelpers';

describe('Library', () => {
  test('counts and lists saves but not places', async () => {
    const { app } = await openLibrary([FILM, BOOK, RESTAURANT]);

    expect(await app.findByText('Perfect Days')).toBeOnTheScreen();
    expect(app.getByText('2 saves')).toBeOnTheScreen();
    expect(app.queryByText('Botín')).toBeNull();
  });

  test('does not truncate the credit of a re-save', async () => {
    const { app } = await openLibrary([{ ...BOOK, originItemId: 'source', originUserId: null }]);

    const creditLine = await app.findByText('Book · first found by a former member');

    expect(creditLine).not.toHaveProp('numberOfLines');
  });

  test('offers an import when it is empty', async () => {
    const { app } = await openLibrary([]);

    expect(app.getByText('Nothing saved yet — tap + to save your first thing.')).toBeOnTheScreen();
    expect(app.getByRole('button', { name: 'Import from another app' })).toBeOnTheScreen();
  });

  test('points to the map when it holds only places', async () => {
    const { app } = await openLibrary([RESTAURANT]);

    await app.pressButton('Open the map');

    expect(await app.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
  });

  test('shows only the kind of the selected chip', async () => {
    const { app } = await openLibrary([FILM, BOOK]);

    await app.pressControl('radio', 'Book');

    await expectTextToDisappear(app, 'Perfect Days');
    expect(app.getByText('The Summer Book')).toBeOnTheScreen();
  });

  test('hides what is done under "Not yet"', async () => {
    const { app } = await openLibrary([{ ...FILM, doneAt: Date.now() }, BOOK]);

    await app.pressControl('checkbox', 'Not yet');

    await expectTextToDisappear(app, 'Perfect Days');
    expect(app.getByText('The Summer Book')).toBeOnTheScreen();
  });

  test('names the "Not yet" chip after the selected kind', async () => {
    const { app } = await openLibrary([FILM]);

    await app.pressControl('radio', 'Film');

    expect(await app.findByRole('checkbox', { name: 'Not watched' })).toBeOnTheScreen();
  });

  test('scrolls to the top for a new save', async () => {
    const { app, phone } = await openLibrary([FILM]);
    await app.findByText('Perfect Days');
    ScrollView.prototype.scrollTo.mockClear();

    await act(() => saveItems(phone.account, [BOOK]));

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ x: 0, y: 0, animated: false });
  });

  test('leads back to all saves from a kind that has none', async () => {
    const { app } = await openLibrary([FILM]);
    await app.pressControl('radio', 'Song');
    await app.findByText('No songs yet.');

    await app.pressButton('Show all saves');

    expect(await app.findByText('Perfect Days')).toBeOnTheScreen();
  });

  test('stores the grid layout as a preference', async () => {
    const { app, phone } = await openLibrary([FILM]);

    await app.pressButton('Show as grid');

    expect(await app.findByText('Film · today')).toBeOnTheScreen();
    expect(selectPreference(phone.runtime.deviceDatabase.getTables(), 'libraryLayout')).toBe(
      'grid',
    );
  });

  test('lists collections in its second segment', async () => {
    const { app, phone } = await openLibrary([FILM]);
    await saveCollection(phone.account, { title: 'Rainy Sundays' });

    await app.pressTab('Collections');

    expect(await app.findByText('Rainy Sundays')).toBeOnTheScreen();
    expect(app.getByText('1 collection')).toBeOnTheScreen();
  });

  test('completes an imported link once its row is shown', async () => {
    const { app, phone } = await openLibrary([{ ...FILM, isImported: true }]);
    phone.linkMetadataByUrl.set(FILM.url, { title: 'Perfect Days (2023)' });

    phone.device.network.setConnected(true);

    expect(await app.findByText('Perfect Days (2023)')).toBeOnTheScreen();
  });

  test('still shows a photo after the document directory changes', async () => {
    const phone = await createSignedInPhone();
    const localImagePath = await phone.device.photos.storePhoto('file:///cache/tiles.heic');
    await saveItems(phone.account, [{ kind: 'photo', title: 'Tiles', localImagePath }]);
    await phone.killApp();
    phone.device.photos.documentDirectory = 'file:///updated-app/documents/';

    const app = renderApp(phone);

    await waitFor(() =>
      expect(listImageUris(app)).toEqual([`file:///updated-app/documents/${localImagePath}`]),
    );
  });
});

describe('Library search', () => {
  test('finds the restaurant Botín for "botin"', async () => {
    const { app } = await openLibrary([FILM, RESTAURANT]);

    await app.enterText('Search your saves', 'botin');

    expect(await app.findByRole('button', { name: 'Botín' })).toBeOnTheScreen();
    expect(app.getByRole('heading', { name: '1 place' })).toBeOnTheScreen();
  });

  test('shows a matching collection in its own section', async () => {
    const { app, phone } = await openLibrary([FILM]);
    await saveCollection(phone.account, { title: 'Rainy Sundays' });

    await app.enterText('Search your saves', 'sunday');

    expect(await app.findByRole('button', { name: 'Rainy Sundays' })).toBeOnTheScreen();
    expect(app.getByRole('heading', { name: '1 collection' })).toBeOnTheScreen();
  });

  test('expands a shortened section', async () => {
    const books = Array.from({ length: 6 }, (_, index) => ({ ...BOOK, title: `Madrid ${index}` }));
    const { app } = await openLibrary([...books, RESTAURANT]);
    await app.enterText('Search your saves', 'madrid');

    await app.pressButton('Show all saves');

    await waitFor(() => expect(app.getAllByText(/^Madrid \d$/).length).toBe(6));
  });

  test('says that nothing matches', async () => {
    const { app } = await openLibrary([FILM]);

    await app.enterText('Search your saves', 'zebra');

    expect(await app.findByText('Nothing matches “zebra”.')).toBeOnTheScreen();
  });

  test('offers to search everything when a chip hides the match', async () => {
    const { app } = await openLibrary([FILM, BOOK]);
    await app.pressControl('radio', 'Book');
    await app.enterText('Search your saves', 'perfect');

    await app.pressButton('Search everything');

    expect(await app.findByText('Perfect Days')).toBeOnTheScreen();
  });
});
