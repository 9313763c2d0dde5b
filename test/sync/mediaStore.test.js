import { getThumbnailUrl } from '../../functions/shared/mediaUrls';
import { saveItems } from '../../src/store/items';
import { createFakePhotos, SAMPLE_JPEG_BYTES } from '../fakes/fakePhotos';
import { createFileMediaStore } from '../fakes/fileMediaStore';
import { createSecondPhone, createSignedInPhone, waitForRow } from '../support/phones';

async function createProductionStore() {
  const { account, device } = await createSignedInPhone();
  return { mediaStore: account.backend.mediaStore, photos: device.photos };
}

function createFileStore() {
  const photos = createFakePhotos();
  return { mediaStore: createFileMediaStore(photos), photos };
}

describe.each([
  ['production', createProductionStore],
  ['file', createFileStore],
])('the %s MediaStore', (_, createStore) => {
  async function putSamplePhoto() {
    const { mediaStore, photos } = await createStore();
    const url = await mediaStore.put(photos.getUri(await photos.storeBytes(SAMPLE_JPEG_BYTES)));
    return { mediaStore, url };
  }

  test('returns the bytes that were put', async () => {
    const { mediaStore, url } = await putSamplePhoto();

    expect([...(await mediaStore.get(url))]).toEqual([...SAMPLE_JPEG_BYTES]);
  });

  test('no longer serves a removed photo', async () => {
    const { mediaStore, url } = await putSamplePhoto();

    await mediaStore.remove(url);

    await expect(mediaStore.get(url)).rejects.toThrow();
  });

  test('accepts a second removal', async () => {
    const { mediaStore, url } = await putSamplePhoto();
    await mediaStore.remove(url);

    await expect(mediaStore.remove(url)).resolves.toBeUndefined();
  });

  test('rejects a file that does not exist', async () => {
    const { mediaStore, photos } = await createStore();

    await expect(mediaStore.put(photos.getUri('photos/missing.jpg'))).rejects.toThrow('No photo');
  });
});

test('a photo saved on one phone loads on a second', async () => {
  const phone = await createSignedInPhone();
  const secondPhone = await createSecondPhone(phone.user);
  const localImagePath = await phone.device.photos.storeBytes(SAMPLE_JPEG_BYTES);

  const [item] = await saveItems(phone.account, [
    { kind: 'photo', title: 'Tiles', localImagePath },
  ]);
  const { imageUrl } = await waitForRow(secondPhone, 'items', item.id);

  expect((await fetch(getThumbnailUrl(imageUrl))).headers.get('content-type')).toBe('image/jpeg');
});
