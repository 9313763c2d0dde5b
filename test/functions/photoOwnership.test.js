import { parseMediaUrl } from '../../functions/shared/mediaUrls';
import { handleItemWrite } from '../../functions/src/items/itemWrites';
import { deleteUnreferencedMedia, handleUserWrite } from '../../functions/src/media/mediaCleanup';
import { MEDIA_QUOTA_BYTES, readOriginal } from '../../functions/src/media/mediaDocuments';
import { setUpIsolatedProject } from '../support/adminProject';
import { buildItem, buildProfile, ITEM_TOMBSTONE } from '../support/serverDocuments';
import { storePhoto } from '../support/serverPhotos';

const project = setUpIsolatedProject();

let photo;
beforeEach(async () => {
  photo = await storePhoto(project.firestore, 'ana');
});

function createItem(itemId, ownerId, fields) {
  return project.createDocument(
    `items/${itemId}`,
    buildItem(ownerId, { imageUrl: photo.imageUrl, ...fields }),
  );
}

function createAvatar() {
  return project.createDocument('users/ana', buildProfile('ana', { avatarUrl: photo.imageUrl }));
}

async function deleteItem(itemId) {
  await handleItemWrite(
    project.firestore,
    await project.updateDocument(`items/${itemId}`, ITEM_TOMBSTONE),
  );
}

async function countChunks() {
  return (await project.firestore.collectionGroup('chunks').count().get()).data().count;
}

test('deletes a photo’s bytes together with its item', async () => {
  await createItem('first', 'ana');

  await deleteItem('first');

  expect(await countChunks()).toBe(0);
});

test('deletes an avatar that was removed', async () => {
  await createAvatar();

  await handleUserWrite(
    project.firestore,
    await project.updateDocument('users/ana', { avatarUrl: null }),
  );

  expect(await project.listIds('media')).toEqual([]);
});

test('keeps a photo when another user deletes an item that references it', async () => {
  await createItem('first', 'ben');

  await deleteItem('first');

  expect(await project.listIds('media')).toEqual([photo.mediaId]);
});

test('keeps a photo that its item references again when a late event arrives', async () => {
  await createItem('first', 'ana');
  const removal = await project.updateDocument('items/first', { imageUrl: null });
  await project.updateDocument('items/first', { imageUrl: photo.imageUrl });

  await handleItemWrite(project.firestore, removal);

  expect(await project.listIds('media')).toEqual([photo.mediaId]);
});

describe.each([
  ['another item', () => createItem('second', 'ana')],
  ['the profile', createAvatar],
])('while %s of its owner references a photo', (description, createReference) => {
  beforeEach(() => createReference());

  test('deleting an item keeps it', async () => {
    await createItem('first', 'ana');

    await deleteItem('first');

    expect(await project.listIds('media')).toEqual([photo.mediaId]);
  });

  test('a request by its id keeps it', async () => {
    await deleteUnreferencedMedia(project.firestore, { userId: 'ana', mediaId: photo.mediaId });

    expect(await project.listIds('media')).toEqual([photo.mediaId]);
  });
});

describe('a re-save', () => {
  let creation;
  beforeEach(async () => {
    await createItem('source', 'ana');
    creation = await createItem('resave', 'ben', { originItemId: 'source', originUserId: null });
  });

  async function readResaveImageUrl() {
    return (await project.readDocument('items/resave')).imageUrl;
  }

  test('keeps its photo after the source is deleted', async () => {
    await handleItemWrite(project.firestore, creation);

    await deleteItem('source');

    const { mediaId } = parseMediaUrl(await readResaveImageUrl());
    expect(await readOriginal(project.firestore, mediaId)).toEqual(photo.bytes);
  });

  test('gets one copy when its event is delivered twice', async () => {
    await handleItemWrite(project.firestore, creation);
    await handleItemWrite(project.firestore, creation);

    expect(await project.listIds('media')).toHaveLength(2);
  });

  test('gets no copy when it was deleted before its event arrives', async () => {
    await deleteItem('resave');

    await handleItemWrite(project.firestore, creation);

    expect(await project.listIds('media')).toEqual([photo.mediaId]);
  });

  test('gets no copy while its owner’s account is being deleted', async () => {
    await project.seedDocuments({ 'deletionMarkers/ben': { expiresAt: null } });

    await handleItemWrite(project.firestore, creation);

    expect(await project.listIds('media')).toEqual([photo.mediaId]);
  });

  test('has no photo when the source’s is already gone', async () => {
    await deleteItem('source');

    await handleItemWrite(project.firestore, creation);

    expect(await readResaveImageUrl()).toBeNull();
  });

  test('has no photo when the copy exceeds its owner’s quota', async () => {
    await project.seedDocuments({
      'media/large': { ownerId: 'ben', sizeBytes: MEDIA_QUOTA_BYTES },
    });

    await handleItemWrite(project.firestore, creation);

    expect(await readResaveImageUrl()).toBeNull();
  });
});
