import { fireEvent, waitFor } from '@testing-library/react-native';

import { saveCollection } from '../../../src/store/collections';
import { deleteItems, updateItemWithPhoto } from '../../../src/store/items';
import { BOOK, FILM, openItemDetail, openLibrary, RESTAURANT, SONG } from '../../support/library';
import { overwriteRow } from '../../support/localRows';
import { listImageUris } from '../../support/screenHelpers';

async function openPhotoViewer() {
  const { app, phone, item } = await openItemDetail({ kind: 'photo', title: 'Tiles' });
  await updateItemWithPhoto(phone.account, item.id, { photoUri: 'file:///cache/tiles.heic' });
  await app.pressButton('View photo');
  return app;
}

describe('Item detail', () => {
  test('shows the comment', async () => {
    const { app } = await openItemDetail(FILM);

    expect(app.getByText('For a slow Sunday')).toBeOnTheScreen();
  });

  test('shows the source link', async () => {
    const { app } = await openItemDetail(FILM);

    expect(app.getByRole('link', { name: 'letterboxd.com' })).toBeOnTheScreen();
  });

  test('shows the address and coordinates of a place', async () => {
    const { app } = await openItemDetail(RESTAURANT);

    expect(app.getByText(RESTAURANT.address)).toBeOnTheScreen();
    expect(app.getByText(/40\.4142° N/)).toBeOnTheScreen();
  });

  test('has no credit line on a first save', async () => {
    const { app } = await openItemDetail(FILM);

    expect(app.queryByText(/First found by/)).toBeNull();
  });

  test('credits a former member when the first finder deleted their account', async () => {
    const { app } = await openItemDetail({ ...BOOK, originItemId: 'source', originUserId: null });

    expect(app.getByText('First found by a former member')).toBeOnTheScreen();
  });

  test('lists the collections that hold the item', async () => {
    const { app, phone, item } = await openItemDetail(FILM);

    await saveCollection(phone.account, { title: 'Kitchen radio' });
    await saveCollection(phone.account, { title: 'Rainy Sundays', itemIds: [item.id] });

    expect(await app.findByText('In Rainy Sundays')).toBeOnTheScreen();
    expect(app.queryByText('In Kitchen radio')).toBeNull();
  });

  test.each([
    ['Watched', FILM],
    ['Read', BOOK],
    ['Listened', SONG],
    ['Visited', RESTAURANT],
  ])('marks an item as "%s"', async (name, fields) => {
    const { app } = await openItemDetail(fields);

    await app.pressControl('checkbox', name);

    expect(await app.findByRole('checkbox', { name, checked: true })).toBeOnTheScreen();
  });

  test('clears the done marker', async () => {
    const { app, getItem } = await openItemDetail({ ...FILM, doneAt: Date.now() });

    await app.pressControl('checkbox', 'Watched');

    await waitFor(() => expect(getItem().doneAt).toBeNull());
  });

  test('makes the item private', async () => {
    const { app, getItem } = await openItemDetail(FILM);

    await app.pressControl('switch', 'Keep private');

    await waitFor(() => expect(getItem().isPrivate).toBe(true));
  });

  test('shares the title and link without the comment', async () => {
    const { app, phone } = await openItemDetail(FILM);

    await app.pressButton('Share');

    expect(phone.device.shares.sharedTexts).toEqual([`Perfect Days\n${FILM.url}`]);
  });

  test('copies the link', async () => {
    const { app, phone } = await openItemDetail(FILM);
    await app.pressButton('More');

    await app.pressButton('Copy link');

    await app.findByText('Link copied');
    expect(await phone.device.clipboard.readText()).toBe(FILM.url);
  });

  test('says that an item saved offline is waiting', async () => {
    const { app } = await openItemDetail(FILM);

    expect(app.getByText(/It syncs when you’re back online/)).toBeOnTheScreen();
  });

  test('queues a failed item again on Retry', async () => {
    const { app, phone, item, getItem } = await openItemDetail(FILM);
    await overwriteRow(phone.account, 'items', item.id, { syncState: 'failed' });

    await app.pressButton('Retry');

    await waitFor(() => expect(getItem().syncState).toBe('pending'));
  });

  test('says that the item is gone when it is deleted elsewhere', async () => {
    const { app, phone, item } = await openItemDetail(FILM);

    await deleteItems(phone.account, [item.id]);

    expect(await app.findByText('This save is gone.')).toBeOnTheScreen();
  });

  test('returns to the Library after deleting', async () => {
    const { app } = await openItemDetail(FILM);
    await app.pressButton('More');

    await app.pressButton('Delete');

    expect(await app.findByText(/Nothing saved yet/)).toBeOnTheScreen();
  });

  test('Undo after deleting restores the comment, the photo and the collection position', async () => {
    const { app, phone, items } = await openLibrary([BOOK, FILM, SONG]);
    const { photos } = phone.device;
    const itemIds = items.map((item) => item.id);
    const collection = await saveCollection(phone.account, { title: 'Rainy Sundays', itemIds });
    await updateItemWithPhoto(phone.account, itemIds[1], { photoUri: 'file:///cache/poster.jpg' });
    const [photoPath] = photos.bytesByPath.keys();
    await app.pressButton(FILM.title);
    await app.pressButton('More');
    await app.pressButton('Delete');
    await app.findByText('2 saves');

    await app.pressButton('Undo');

    expect(await app.findByText(FILM.comment)).toBeOnTheScreen();
    expect(listImageUris(app)).toContain(photos.getUri(photoPath));
    expect(photos.bytesByPath.has(photoPath)).toBe(true);
    expect(phone.getTables().collections.get(collection.id).itemIds).toEqual(itemIds);
  });
});

describe('Photo viewer', () => {
  test('opens from the hero image', async () => {
    const app = await openPhotoViewer();

    expect(await app.findByLabelText('Photo of Tiles')).toBeOnTheScreen();
  });

  test('loads the photo again after a failure', async () => {
    const app = await openPhotoViewer();
    fireEvent(await app.findByLabelText('Photo of Tiles'), 'error', {
      nativeEvent: { error: 'Timeout' },
    });
    await app.findByText('The photo didn’t load.');

    await app.pressButton('Try again');

    expect(await app.findByLabelText('Photo of Tiles')).toBeOnTheScreen();
  });
});
