import { BATCH_SIZE } from '../../functions/src/documents';
import { handleNoteWrite } from '../../functions/src/feed/fanOut';
import { CIRCLE_WINDOW_MS } from '../../functions/src/feed/feedRows';
import { handleFollowWrite } from '../../functions/src/feed/followWrites';
import { handleBlockWrite } from '../../functions/src/safety/blockWrites';
import { setUpIsolatedProject } from '../support/adminProject';
import {
  buildBlock,
  buildCollection,
  buildFollow,
  buildItem,
  buildNote,
  ITEM_TOMBSTONE,
} from '../support/serverDocuments';

const project = setUpIsolatedProject();

beforeEach(() => project.seedDocuments({ 'items/heat': buildItem('ana') }));

function createFollow(followerId = 'ben', followeeId = 'ana') {
  return project.createDocument(
    `follows/${followerId}_${followeeId}`,
    buildFollow(followerId, followeeId),
  );
}

function deleteFollow() {
  return project.deleteDocument('follows/ben_ana');
}

function createBlock() {
  return project.createDocument('blocks/ana_ben', buildBlock('ana', 'ben'));
}

async function deliverEvents(...changes) {
  for (const change of changes) await handleFollowWrite(project.firestore, change);
}

function listRowIds() {
  return project.listIds('feed/ben/rows');
}

describe('a follow', () => {
  test('backfills recent saves and collection changes', async () => {
    await project.seedDocuments({ 'collections/heists': buildCollection('ana') });

    await deliverEvents(await createFollow());

    expect(await listRowIds()).toEqual(['collection_heists', 'save_heat']);
  });

  test('backfills no note and nothing private, imported, deleted or old', async () => {
    const oldTime = new Date(Date.now() - CIRCLE_WINDOW_MS);
    await project.seedDocuments({
      'notes/earlier': buildNote('ana'),
      'items/private': buildItem('ana', { isPrivate: true }),
      'items/imported': buildItem('ana', { isImported: true }),
      'items/deleted': buildItem('ana', ITEM_TOMBSTONE),
      'items/old': buildItem('ana', { serverCreatedAt: oldTime }),
      'collections/private': buildCollection('ana', { visibility: 'private' }),
      'collections/old': buildCollection('ana', { serverUpdatedAt: oldTime }),
    });

    await deliverEvents(await createFollow());

    expect(await listRowIds()).toEqual(['save_heat']);
  });

  test('backfills more saves than one batch holds', async () => {
    const items = Array.from({ length: BATCH_SIZE }, (_, index) => [
      `items/${index}`,
      buildItem('ana'),
    ]);
    await project.seedDocuments(Object.fromEntries(items));

    await deliverEvents(await createFollow());

    expect(await listRowIds()).toHaveLength(BATCH_SIZE + 1);
  });

  test('backfills nothing when its event arrives after a block', async () => {
    const creation = await createFollow();
    await createBlock();

    await deliverEvents(creation);

    expect(await listRowIds()).toEqual([]);
  });

  test('backfills nothing when its event arrives after the unfollow’s', async () => {
    const creation = await createFollow();
    const deletion = await deleteFollow();

    await deliverEvents(deletion, creation);

    expect(await listRowIds()).toEqual([]);
  });
});

describe('an unfollow', () => {
  beforeEach(async () => deliverEvents(await createFollow()));

  test('removes that person’s rows and no others', async () => {
    await project.seedDocuments({ 'items/ronin': buildItem('cleo') });
    await deliverEvents(await createFollow('ben', 'cleo'));

    await deliverEvents(await deleteFollow());

    expect(await listRowIds()).toEqual(['save_ronin']);
  });

  test('whose event arrives after a new follow’s keeps the saves and drops the notes', async () => {
    await handleNoteWrite(
      project.firestore,
      await project.createDocument('notes/tip', buildNote('ana')),
    );
    const deletion = await deleteFollow();

    await deliverEvents(await createFollow(), deletion);

    expect(await listRowIds()).toEqual(['save_heat']);
  });
});

describe('a block', () => {
  test('removes the follows in both directions and no others', async () => {
    await Promise.all([
      createFollow('ben', 'ana'),
      createFollow('ana', 'ben'),
      createFollow('cleo', 'ana'),
    ]);

    await handleBlockWrite(project.firestore, await createBlock());

    expect(await project.listIds('follows')).toEqual(['cleo_ana']);
  });

  test('that is lifted before its event arrives still removes the earlier follow', async () => {
    await createFollow();
    const creation = await createBlock();
    await project.deleteDocument('blocks/ana_ben');

    await handleBlockWrite(project.firestore, creation);

    expect(await project.listIds('follows')).toEqual([]);
  });

  test('whose event arrives late keeps a follow made after it was lifted', async () => {
    const creation = await createBlock();
    await project.deleteDocument('blocks/ana_ben');
    await createFollow();

    await handleBlockWrite(project.firestore, creation);

    expect(await project.listIds('follows')).toEqual(['ben_ana']);
  });
});
