import { BackendError } from '../../../src/domain/errors';
import { deleteItems, updateItems } from '../../../src/store/items';
import {
  advanceUntilSettled,
  createMemoryPhone,
  interceptMethod,
  saveSyncedItem,
} from '../../support/memoryPhones';

jest.useFakeTimers();

async function savePhoto(phone, fields) {
  const localImagePath = await phone.device.photos.storePhoto('file:///cache/picked.heic');
  return saveSyncedItem(phone, { kind: 'photo', title: 'Tiles', localImagePath, ...fields });
}

function stallUploads(phone) {
  interceptMethod(phone, 'put', () => new Promise(() => {}));
}

async function replacePhoto(phone, item, changes) {
  const localImagePath = await phone.device.photos.storePhoto('file:///cache/other.heic');
  await updateItems(phone.account, [item.id], { ...changes, localImagePath });
  await advanceUntilSettled();
  return localImagePath;
}

describe('photo upload', () => {
  test('leaves the item pending with its local image when it fails', async () => {
    const phone = await createMemoryPhone();
    interceptMethod(phone, 'put', () => Promise.reject(new BackendError('unreachable')));

    const item = await savePhoto(phone);

    expect(item).toMatchObject({ syncState: 'pending', imageUrl: null });
    expect(phone.device.photos.bytesByPath.has(item.localImagePath)).toBe(true);
  });

  test('marks the item failed when the server keeps refusing it', async () => {
    const phone = await createMemoryPhone();
    interceptMethod(phone, 'put', () => Promise.reject(new BackendError('refused')));

    expect(await savePhoto(phone)).toMatchObject({ syncState: 'failed' });
  });

  test('does not delay a later save', async () => {
    const phone = await createMemoryPhone();
    stallUploads(phone);
    await savePhoto(phone);

    await saveSyncedItem(phone, { kind: 'film', title: 'Heat' });

    expect(phone.server.listRows('items')).toMatchObject([{ title: 'Heat' }]);
  });

  test('does not delay making its own item private', async () => {
    const phone = await createMemoryPhone();
    const item = await savePhoto(phone);
    stallUploads(phone);

    await replacePhoto(phone, item, { isPrivate: true });

    expect(phone.server.listRows('items')).toMatchObject([{ isPrivate: true }]);
  });

  test('does not fail its item before an edit has made that item private', async () => {
    const phone = await createMemoryPhone();
    const item = await savePhoto(phone);
    phone.link.interceptRequest = ({ methodName }) =>
      Promise.reject(new BackendError(methodName === 'put' ? 'refused' : 'unreachable'));
    await replacePhoto(phone, item, { isPrivate: true });

    interceptMethod(phone, 'put', () => Promise.reject(new BackendError('refused')));
    await advanceUntilSettled();

    expect(phone.server.listRows('items')).toMatchObject([{ isPrivate: true }]);
  });

  test('keeps its item private while the server has the replaced photo', async () => {
    const phone = await createMemoryPhone();
    const item = await savePhoto(phone, { isPrivate: true });
    stallUploads(phone);

    await replacePhoto(phone, item, { isPrivate: false });

    expect(phone.server.listRows('items')).toMatchObject([{ isPrivate: true }]);
  });

  test('is followed by the edit that makes its item visible', async () => {
    const phone = await createMemoryPhone();
    const item = await savePhoto(phone, { isPrivate: true });

    await replacePhoto(phone, item, { isPrivate: false });

    expect(phone.server.listRows('items')).toMatchObject([{ isPrivate: false }]);
  });
});

describe('a photo file', () => {
  test('returns on Undo after a pull during the Undo period', async () => {
    const phone = await createMemoryPhone();
    const item = await savePhoto(phone);
    stallUploads(phone);
    const localImagePath = await replacePhoto(phone, item);
    const undoDeletion = await deleteItems(phone.account, [item.id]);
    phone.server.commitRows('items', phone.server.listRows('items'));
    await jest.advanceTimersByTimeAsync(0);

    await undoDeletion();

    expect(phone.getTables().items.get(item.id)).toMatchObject({ localImagePath });
    expect(phone.device.photos.bytesByPath.has(localImagePath)).toBe(true);
  });

  test('is deleted once the deletion of its item has synced', async () => {
    const phone = await createMemoryPhone();
    const item = await savePhoto(phone);

    await deleteItems(phone.account, [item.id]);
    await advanceUntilSettled();

    expect(phone.device.photos.bytesByPath.has(item.localImagePath)).toBe(false);
  });
});
