import { saveItems } from '../../../src/store/items';
import { createPhone, createSignedInPhone } from '../../support/phones';
import { submitQuickSave } from '../../support/quickSave';
import { renderApp } from '../../support/renderApp';
import { signInThroughScreens } from '../../support/signIn';
import { waitUntil } from '../../support/waitUntil';

const SONG_URL = 'https://open.spotify.com/track/4uLU6hMCjMI75M1A2tKUQC';
const PHOTO_URIS = ['file:///cache/1.heic', 'file:///cache/2.heic', 'file:///cache/3.heic'];

async function shareIntoRunningApp(share) {
  const phone = await createSignedInPhone();
  const app = renderApp(phone);
  await phone.device.shares.receiveShare(share);
  return { phone, app };
}

describe('a share', () => {
  test('opens Quick save when it launches the app', async () => {
    const phone = await createSignedInPhone();
    await phone.killApp();

    await phone.device.shares.receiveShare({ text: SONG_URL });
    const app = renderApp(phone);

    expect(await app.findByLabelText('Link or text')).toHaveDisplayValue(SONG_URL);
  });

  test('received while signed out survives process death and sign-in', async () => {
    const { user } = await createSignedInPhone();
    const phone = createPhone();
    await phone.runtime.start();
    await phone.device.shares.receiveShare({ text: SONG_URL });
    await phone.killApp();
    const app = renderApp(phone);

    await signInThroughScreens(app, user.email);

    expect(await app.findByLabelText('Link or text')).toHaveDisplayValue(SONG_URL);
  });

  test('is not offered again when the process died right after its item was stored', async () => {
    const phone = await createSignedInPhone();
    await phone.device.shares.receiveShare({ text: SONG_URL });
    const [draftId] = phone.runtime.deviceDatabase.getTables().drafts.keys();
    await saveItems(phone.account, [{ id: draftId, kind: 'song', title: 'Sodade' }]);
    await phone.killApp();

    const app = renderApp(phone);
    await app.findByText('Sodade');

    expect(app.queryByLabelText('Link or text')).toBeNull();
  });

  test('keeps its typed comment while a later share is saved', async () => {
    const { phone, app } = await shareIntoRunningApp({ text: SONG_URL });
    await app.enterText('Comment', 'For the drive');
    await phone.device.shares.receiveShare({ text: 'https://example.org/essay' });
    await app.findByDisplayValue('https://example.org/essay');

    await app.pressButton('Save');
    await app.findByDisplayValue(SONG_URL);

    expect(app.getByLabelText('Comment')).toHaveDisplayValue('For the drive');
  });

  test('of three photos becomes three items', async () => {
    const { phone, app } = await shareIntoRunningApp({ imageUris: PHOTO_URIS });

    const items = await submitQuickSave({ phone, app }, 'Save all 3');

    expect(items.map((item) => item.kind)).toEqual(['photo', 'photo', 'photo']);
  });

  test('of a song link with its cover becomes one song', async () => {
    const { phone, app } = await shareIntoRunningApp({
      text: SONG_URL,
      imageUris: [PHOTO_URIS[0]],
    });

    const items = await submitQuickSave({ phone, app });

    expect(items).toMatchObject([{ kind: 'song', localImagePath: expect.any(String) }]);
  });

  test('names the photos that could not be read', async () => {
    const phone = await createSignedInPhone();
    jest.spyOn(phone.device.photos, 'storePhoto').mockRejectedValueOnce(new Error('Cannot decode'));

    await phone.device.shares.receiveShare({ imageUris: PHOTO_URIS });
    const app = renderApp(phone);

    expect(await app.findByText(/^1 photo couldn’t be read/)).toBeOnTheScreen();
  });

  test('that cannot be stored is reported', async () => {
    const phone = await createSignedInPhone();
    phone.device.network.setConnected(false);
    phone.device.storage.setDiskFull(true);

    await phone.device.shares.receiveShare({ text: SONG_URL });
    const app = renderApp(phone);

    expect(await app.findAllByText(/Free some space/)).not.toHaveLength(0);
  });

  test('returns to the source app after the save', async () => {
    const { phone, app } = await shareIntoRunningApp({ text: SONG_URL });

    await submitQuickSave({ phone, app });

    expect(await waitUntil(() => phone.device.shares.returnCount)).toBe(1);
  });

  test('keeps the photos of stored items when it is discarded after a partial save', async () => {
    const { phone, app } = await shareIntoRunningApp({ imageUris: PHOTO_URIS });
    await app.findByLabelText('Link or text');
    const [draft] = phone.runtime.deviceDatabase.getTables().drafts.values();
    const { id, path } = draft.photos[1];
    await saveItems(phone.account, [{ id, kind: 'photo', title: 'Tiles', localImagePath: path }]);

    await app.pressButton('Close');
    await app.pressButton('Discard');
    await waitUntil(() => phone.device.photos.bytesByPath.size < PHOTO_URIS.length);

    expect([...phone.device.photos.bytesByPath.keys()]).toEqual([path]);
  });

  test('leaves no draft or photo behind when it is discarded', async () => {
    const { phone, app } = await shareIntoRunningApp({ imageUris: PHOTO_URIS });

    await app.pressButton('Close');
    await app.pressButton('Discard');
    await waitUntil(() => phone.device.photos.bytesByPath.size === 0);

    expect(phone.runtime.deviceDatabase.getTables().drafts.size).toBe(0);
  });
});
