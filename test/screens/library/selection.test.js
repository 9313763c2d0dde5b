import { fireEvent, waitFor } from '@testing-library/react-native';

import { saveCollection } from '../../../src/store/collections';
import { deleteItems } from '../../../src/store/items';
import { BOOK, FILM, openLibrary, SONG } from '../../support/library';
import { listPrivateTitles } from '../../support/localRows';
import { expectTextToDisappear, mockAndroidBackButton } from '../../support/screenHelpers';

afterEach(() => jest.restoreAllMocks());

/** Opens a library of a film, a book and a song, and selects the first two. */
async function selectFilmAndBook(commonFields = {}) {
  const library = await openLibrary(
    [FILM, BOOK, SONG].map((fields) => ({ ...fields, ...commonFields })),
  );
  fireEvent(await library.app.findByRole('button', { name: FILM.title }), 'longPress');
  await library.app.pressControl('checkbox', BOOK.title);
  await library.app.findByText('2 selected.');
  return library;
}

describe('Library selection', () => {
  test('deletes the selected items', async () => {
    const { app } = await selectFilmAndBook();

    await app.pressButton('Delete');

    expect(await app.findByText('1 save')).toBeOnTheScreen();
    expect(app.getByText(SONG.title)).toBeOnTheScreen();
  });

  test('restores the deleted items on Undo', async () => {
    const { app } = await selectFilmAndBook();
    await app.pressButton('Delete');

    await app.pressButton('Undo');

    expect(await app.findByText('3 saves')).toBeOnTheScreen();
  });

  test('makes the selected items private', async () => {
    const { app, phone } = await selectFilmAndBook();

    await app.pressButton('Make private');

    await app.findByText('Made 2 saves private');
    expect(listPrivateTitles(phone.account)).toEqual([FILM.title, BOOK.title]);
  });

  test('makes private items visible after a confirmation', async () => {
    const { app, phone } = await selectFilmAndBook({ isPrivate: true });
    await app.pressButton('Make visible');

    await app.pressButton('Show to followers');

    await waitFor(() => expect(listPrivateTitles(phone.account)).toEqual([SONG.title]));
  });

  test('adds the selected items to a collection', async () => {
    const {
      app,
      phone,
      items: [film, book],
    } = await selectFilmAndBook();
    const { id } = await saveCollection(phone.account, { title: 'Rainy Sundays' });
    await app.pressButton('Collect');

    await app.pressControl('checkbox', 'Rainy Sundays');

    await waitFor(() =>
      expect(phone.getTables().collections.get(id).itemIds).toEqual([film.id, book.id]),
    );
  });

  test('is kept when Collect is closed without a change', async () => {
    const { app } = await selectFilmAndBook();
    await app.pressButton('Collect');

    await app.pressButton('Close');

    expect(await app.findByText('2 selected.')).toBeOnTheScreen();
  });

  test('is kept when the deletion cannot be stored', async () => {
    const { app, phone } = await selectFilmAndBook();
    phone.device.storage.setDiskFull(true);

    await app.pressButton('Delete');

    expect(await app.findByText(/Free some space/)).toBeOnTheScreen();
    expect(app.getByText('2 selected.')).toBeOnTheScreen();
  });

  test('drops an item that is deleted elsewhere', async () => {
    const { app, phone, items } = await selectFilmAndBook();

    await deleteItems(phone.account, [items[0].id]);

    expect(await app.findByText('1 selected.')).toBeOnTheScreen();
  });

  test('ends on Cancel', async () => {
    const { app } = await selectFilmAndBook();

    await app.pressButton('Cancel selection');

    await expectTextToDisappear(app, '2 selected.');
  });

  test('ends on Android back', async () => {
    const pressBack = mockAndroidBackButton();
    const { app } = await selectFilmAndBook();

    await pressBack();

    await expectTextToDisappear(app, '2 selected.');
  });
});
