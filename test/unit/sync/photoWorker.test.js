import { BackendError } from '../../../src/domain/errors';
import { deleteItems, updateItems } from '../../../src/store/items';
import {
  advanceUntilSettled,
  createMemoryPhone,
  interceptMethod,
  saveSyncedItem,
} from '../../support/memoryPhones';

jest.useFakeTimers();

async function savePhoto(phone) {
  const localImagePath = await phone.device.photos.storePhoto('file:///cache/picked.heic');
  return saveSyncedItem(phone, { kind: 'photo', title: 'Tiles', localImagePath });
}

function stallUploads(phone) {
  interceptMethod(phone, 'put', () => new Promise(() => {}));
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
    const localImagePath = await phone.device.photos.storePhoto('file:///cache/other.heic');
    stallUploads(phone);

    await updateItems(phone.account, [item.id], { localImagePath, isPrivate: true });
    await advanceUntilSettled();

    expect(phone.server.listRows('items')).toMatchObject([{ isPrivate: true }]);
  });
});

describe('a photo file', () => {
  test('is deleted once the deletion of its item has synced', async () => {
    const phone = await createMemoryPhone();
    const item = await savePhoto(phone);

    await deleteItems(phone.account, [item.id]);
    await advanceUntilSettled();

    expect(phone.device.photos.bytesByPath.has(item.localImagePath)).toBe(false);
  });
});
