import { saveItems } from '../../../src/store/items';
import { failPendingRows } from '../../support/localRows';
import {
  createSecondPhone,
  createSignedInPhone,
  createUniqueName,
  waitForRow,
} from '../../support/phones';
import { renderTab } from '../../support/renderApp';

async function openProfileTab() {
  const phone = await createSignedInPhone();
  const app = await renderTab(phone, 'Profile');
  return { phone, app };
}

async function saveFailedItem({ account, device }) {
  device.network.setConnected(false);
  const [item] = await saveItems(account, [{ kind: 'film', title: 'Heat' }]);
  await failPendingRows(account, 'items');
  device.network.setConnected(true);
  return item;
}

describe('edit profile', () => {
  test('changes the display name without a connection', async () => {
    const { phone, app } = await openProfileTab();
    phone.device.network.setConnected(false);
    await app.pressButton('Edit profile');

    await app.enterText('Display name', 'Ana Ribeiro');
    await app.pressButton('Save changes');

    expect(await app.findByRole('heading', { name: 'Ana Ribeiro' })).toBeOnTheScreen();
  });

  test('keeps a display name past the limit and says by how much', async () => {
    const { app } = await openProfileTab();
    await app.pressButton('Edit profile');

    await app.enterText('Display name', 'a'.repeat(53));
    await app.pressButton('Save changes');

    expect(await app.findByText('Keep it to 50 characters. That’s 3 over.')).toBeOnTheScreen();
    expect(app.getByLabelText('Display name')).toHaveDisplayValue('a'.repeat(53));
  });

  test('frees the previous handle when it changes', async () => {
    const { phone, app } = await openProfileTab();
    const nextHandle = createUniqueName('ribeiro');
    await app.pressButton('Edit profile');

    await app.enterText('Handle', nextHandle);
    await app.pressButton('Save changes');
    await app.findByText(`@${nextHandle}`);

    expect(await phone.account.backend.fetchRow('handles', phone.user.handle)).toBeNull();
  });

  test('sends a new avatar to the second phone', async () => {
    const { phone, app } = await openProfileTab();
    const secondPhone = await createSecondPhone(phone.user);
    await app.pressButton('Edit profile');

    await app.pressButton('Add a photo');
    await app.findByText('Change photo');
    await app.pressButton('Save changes');

    const profile = await waitForRow(
      secondPhone,
      'profile',
      phone.user.userId,
      (row) => row.avatarUrl,
    );
    expect((await fetch(profile.avatarUrl)).headers.get('content-type')).toBe('image/jpeg');
  });
});

describe('sync status', () => {
  test('pushes a failed row on Retry', async () => {
    const { phone, app } = await openProfileTab();
    const item = await saveFailedItem(phone);
    await app.pressButton('Sync status: Failed 1');

    await app.pressButton('Retry Heat');
    await app.findByText('Nothing is waiting to sync.');

    expect(await phone.account.backend.fetchRow('items', item.id)).toMatchObject({ title: 'Heat' });
  });

  test('removes a failed row that never synced on Discard', async () => {
    const { phone, app } = await openProfileTab();
    const item = await saveFailedItem(phone);
    await app.pressButton('Sync status: Failed 1');

    await app.pressButton('Discard Heat');
    await app.pressButton('Discard');
    await app.findByText('Nothing is waiting to sync.');

    expect(phone.getTables().items.has(item.id)).toBe(false);
  });
});

describe('settings', () => {
  test('applies the chosen appearance to the phone’s own controls', async () => {
    const { phone, app } = await openProfileTab();
    const setAppearance = jest.spyOn(phone.device.system, 'setAppearance');

    await app.pressButton('Appearance');
    await app.pressControl('radio', 'Light');
    await app.findByHintText('Light');

    expect(setAppearance).toHaveBeenLastCalledWith('light');
  });

  test('says how many changes a sign-out would erase', async () => {
    const { phone, app } = await openProfileTab();
    phone.device.network.setConnected(false);
    await saveItems(phone.account, Array(2).fill({ kind: 'film', title: 'Heat' }));

    await app.pressButton('Sign out');

    expect(await app.findByText('2 changes not backed up')).toBeOnTheScreen();
  });

  test('returns to sign-in after the account is deleted', async () => {
    const { app } = await openProfileTab();

    await app.pressButton('Delete account');
    await app.pressButton('Delete my account');
    await app.pressButton('Delete for good');

    expect(await app.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
  });
});
