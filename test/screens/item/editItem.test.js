import { waitFor } from '@testing-library/react-native';

import { deleteItems, updateItems } from '../../../src/store/items';
import { BOOK, FILM, openItemDetail, RESTAURANT } from '../../support/library';
import { createSecondPhone, waitForRow } from '../../support/phones';

async function openEditItem(fields) {
  const detail = await openItemDetail(fields);
  await detail.app.pressButton('More');
  await detail.app.pressButton('Edit');
  await detail.app.findByText('Edit save.');
  return detail;
}

async function saveChanges(app) {
  await app.pressButton('Save changes');
  await app.findByRole('button', { name: 'Collect' });
}

describe('Edit item', () => {
  test.each([
    ['Title', 'title', 'Sobrino de Botín'],
    ['Link address', 'url', 'https://example.org/botin'],
    ['Address', 'address', 'Plaza Mayor'],
    ['Comment', 'comment', 'Book ahead'],
  ])('saves the field "%s"', async (label, fieldName, text) => {
    const { app, getItem } = await openEditItem(RESTAURANT);
    await app.enterText(label, text);

    await saveChanges(app);

    expect(getItem()[fieldName]).toBe(text);
  });

  test('changes the kind', async () => {
    const { app, getItem } = await openEditItem(FILM);
    await app.pressControl('radio', 'Book');

    await saveChanges(app);

    expect(getItem()).toMatchObject({ kind: 'book', isKindCustom: true });
  });

  test('warns that a place loses its pin as another kind', async () => {
    const { app } = await openEditItem({ ...RESTAURANT, lat: 40.41, lng: -3.71 });

    await app.pressControl('radio', 'Photo');

    expect(await app.findByText(/Only places have a pin/)).toBeOnTheScreen();
  });

  test('changes the privacy', async () => {
    const { app, getItem } = await openEditItem(FILM);
    await app.pressControl('switch', 'Keep private');

    await saveChanges(app);

    expect(getItem().isPrivate).toBe(true);
  });

  test('removes the link when its field is cleared', async () => {
    const { app, getItem } = await openEditItem(FILM);
    await app.enterText('Link address', ' ');

    await saveChanges(app);

    expect(getItem().url).toBeNull();
  });

  test.each([
    ['Title', 'Keep it to 200 characters. That’s 3 over.', 'a'.repeat(203)],
    ['Title', 'Give it a title.', ' '],
    ['Comment', 'Keep it to 500 characters. That’s 1 over.', 'a'.repeat(501)],
    ['Link address', 'A link starts with https:// and has no spaces.', 'letterboxd dot com'],
  ])('keeps the text of "%s" and says "%s"', async (label, message, text) => {
    const { app, item, getItem } = await openEditItem(FILM);
    await app.enterText(label, text);

    await app.pressButton('Save changes');

    expect(await app.findByText(message)).toBeOnTheScreen();
    expect(app.getByLabelText(label)).toHaveDisplayValue(text);
    expect(getItem()).toBe(item);
  });

  test('keeps link metadata that arrives while the form is open', async () => {
    const { app, phone, item, getItem } = await openEditItem(FILM);
    const metadata = { title: 'Perfect Days (2023)', imageUrl: 'https://example.org/poster.jpg' };
    await app.enterText('Comment', 'With Noor');
    phone.linkMetadataByUrl.set(FILM.url, metadata);
    phone.device.network.setConnected(true);
    await waitForRow(phone, 'items', item.id, (row) => row.isInspected);

    await saveChanges(app);

    expect(getItem()).toMatchObject({ ...metadata, comment: 'With Noor' });
  });

  test('keeps an edit that another phone makes while the form is open', async () => {
    const { app, phone, item, getItem } = await openEditItem(BOOK);
    await app.enterText('Comment', 'Lent to Teo');
    phone.device.network.setConnected(true);
    const secondPhone = await createSecondPhone(phone.user);
    await waitForRow(secondPhone, 'items', item.id);
    await updateItems(secondPhone.account, [item.id], { isPrivate: true });
    await waitForRow(phone, 'items', item.id, (row) => row.isPrivate);

    await saveChanges(app);

    expect(getItem()).toMatchObject({ isPrivate: true, comment: 'Lent to Teo' });
  });

  test('keeps the typed text when the item is deleted meanwhile', async () => {
    const { app, phone, item } = await openEditItem(FILM);
    await app.enterText('Comment', 'With Noor');

    await deleteItems(phone.account, [item.id]);

    expect(await app.findByText(/deleted on another phone/)).toBeOnTheScreen();
    expect(app.getByLabelText('Comment')).toHaveDisplayValue('With Noor');
  });

  test('keeps the typed text when the disk is full', async () => {
    const { app, phone } = await openEditItem(FILM);
    await app.enterText('Comment', 'With Noor');
    phone.device.storage.setDiskFull(true);

    await app.pressButton('Save changes');

    expect(await app.findByText(/Free some space/)).toBeOnTheScreen();
    expect(app.getByLabelText('Comment')).toHaveDisplayValue('With Noor');
  });

  test('asks before discarding changes', async () => {
    const { app } = await openEditItem(FILM);
    await app.enterText('Comment', 'With Noor');

    await app.pressButton('Close');

    expect(await app.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('Edit item photo', () => {
  async function addPhoto(app, sourceLabel) {
    await app.pressButton('Add a photo');
    await app.pressButton(sourceLabel);
    await app.findByRole('button', { name: 'Change photo' });
  }

  test.each(['Choose a photo', 'Take a photo'])(
    'stores the photo from "%s"',
    async (sourceLabel) => {
      const { app, phone, getItem } = await openEditItem(BOOK);
      await addPhoto(app, sourceLabel);

      await saveChanges(app);

      expect([...phone.device.photos.bytesByPath.keys()]).toEqual([getItem().localImagePath]);
    },
  );

  test('removes the image', async () => {
    const { app, getItem } = await openEditItem({
      ...BOOK,
      imageUrl: 'https://example.org/cover.jpg',
    });
    await app.pressButton('Change photo');
    await app.pressButton('Remove photo');

    await saveChanges(app);

    expect(getItem().imageUrl).toBeNull();
  });

  test('leaves no file behind when the edit cannot be stored', async () => {
    const { app, phone } = await openEditItem(BOOK);
    await addPhoto(app, 'Choose a photo');
    phone.device.storage.setDiskFull(true);

    await app.pressButton('Save changes');

    await app.findByText(/Free some space/);
    expect(phone.device.photos.bytesByPath.size).toBe(0);
  });

  test('offers Settings when the camera is blocked', async () => {
    const { app, phone } = await openEditItem(BOOK);
    phone.device.photos.cameraPermissionState.status = 'blocked';
    await app.pressButton('Add a photo');
    await app.pressButton('Take a photo');

    await app.pressButton('Open Settings');

    await waitFor(() => expect(phone.device.system.settingsOpenCount).toBe(1));
  });
});
