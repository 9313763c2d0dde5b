import { BackendError } from '../../../src/domain/errors';
import {
  advanceUntilSettled,
  createMemoryPhone,
  interceptMethod,
  saveSyncedItem,
} from '../../support/memoryPhones';

jest.useFakeTimers();

async function createPhoneWithPhoto() {
  const phone = await createMemoryPhone();
  const localImagePath = await phone.device.photos.storePhoto('file:///cache/picked.heic');
  await saveSyncedItem(phone, { kind: 'photo', title: 'Tiles', localImagePath });
  return phone;
}

async function expectErasedPhone({ account, device }) {
  expect(account).toBeNull();
  expect(await device.sessionStorage.readSession()).toBeNull();
  expect([...device.storage.valuesByKey.keys(), ...device.photos.bytesByPath.keys()]).toEqual([]);
}

function signInAs(phone, userId) {
  phone.link.backend.signInWithCode = async () => userId;
  return phone.runtime.session.signIn({ email: phone.user.email, code: '123456' });
}

describe('sign-out', () => {
  test('erases rows, photos and drafts', async () => {
    const phone = await createPhoneWithPhoto();
    await phone.device.shares.receiveShare({ text: 'Heat' });

    await phone.runtime.session.signOut();
    await advanceUntilSettled();

    await expectErasedPhone(phone);
  });

  test('is finished by the next start after a crash', async () => {
    const phone = await createPhoneWithPhoto();
    jest.spyOn(phone.device.storage, 'multiRemove').mockRejectedValueOnce(new Error('Killed'));
    await expect(phone.runtime.session.signOut()).rejects.toThrow('Killed');

    await phone.restartApp();

    await expectErasedPhone(phone);
  });

  test('that failed does not erase the saves of the next session at a later start', async () => {
    const phone = await createMemoryPhone();
    jest.spyOn(phone.device.storage, 'multiRemove').mockRejectedValueOnce(new Error('I/O error'));
    await expect(phone.runtime.session.signOut()).rejects.toThrow('I/O error');
    await signInAs(phone, 'ana');
    const item = await saveSyncedItem(phone, { kind: 'film', title: 'Heat' });

    await phone.restartApp();

    expect(phone.account?.database.getTables().items.has(item.id)).toBe(true);
  });
});

describe('signing in with the address of a deleted account', () => {
  test('erases the rows and photos of that account', async () => {
    const phone = await createPhoneWithPhoto();
    const [{ localImagePath }] = phone.getTables().items.values();

    await signInAs(phone, 'successor');

    expect(await phone.device.storage.getAllKeys()).toEqual([]);
    expect(phone.device.photos.bytesByPath.has(localImagePath)).toBe(false);
  });

  test('keeps the photo of a waiting share', async () => {
    const phone = await createPhoneWithPhoto();
    await phone.device.shares.receiveShare({ imageUris: ['file:///cache/shared.heic'] });

    await signInAs(phone, 'successor');

    const [draft] = phone.runtime.deviceDatabase.getTables().drafts.values();
    expect(phone.device.photos.bytesByPath.has(draft.photos[0].path)).toBe(true);
  });
});

describe('account deletion', () => {
  test('is not inferred from a refused profile without a deletion marker', async () => {
    const phone = await createPhoneWithPhoto();
    interceptMethod(phone, 'fetchRow', ({ args, sendRequest }) =>
      args[0] === 'users' ? Promise.reject(new BackendError('refused')) : sendRequest(),
    );

    await phone.account.sync.syncNow();

    expect(phone.getTables().items.size).toBe(1);
  });

  test('keeps everything when the server is unreachable', async () => {
    const phone = await createPhoneWithPhoto();
    phone.link.backend.deleteAccount = jest
      .fn()
      .mockRejectedValueOnce(new BackendError('unreachable'));
    await expect(phone.runtime.session.deleteAccount()).rejects.toThrow(BackendError);

    await phone.restartApp();

    expect(phone.getTables().items.size).toBe(1);
  });

  test('is finished by the next start when the app was killed during the request', async () => {
    const phone = await createPhoneWithPhoto();
    phone.link.backend.deleteAccount = jest.fn().mockReturnValueOnce(new Promise(() => {}));
    phone.runtime.session.deleteAccount();
    await advanceUntilSettled();

    await phone.restartApp();

    await expectErasedPhone(phone);
  });
});

describe('background sync', () => {
  test('pushes a pending save in a process that has no screens', async () => {
    const phone = await createMemoryPhone();
    phone.device.network.setConnected(false);
    await saveSyncedItem(phone, { kind: 'film', title: 'Heat' });
    await phone.killApp();
    phone.device.appState.setActive(false);
    phone.device.network.setConnected(true);

    await phone.runtime.syncInBackground();

    expect(phone.server.listRows('items')).toMatchObject([{ title: 'Heat' }]);
  });
});
