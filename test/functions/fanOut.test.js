import { BATCH_SIZE } from '../../functions/src/documents';
import { handleCollectionWrite, handleNoteWrite } from '../../functions/src/feed/fanOut';
import { CIRCLE_WINDOW_MS } from '../../functions/src/feed/feedRows';
import { handleItemWrite } from '../../functions/src/items/itemWrites';
import { setUpIsolatedProject, UNUSABLE_FIRESTORE } from '../support/adminProject';
import {
  buildCollection,
  buildFollowDocuments,
  buildItem,
  buildNote,
  COLLECTION_TOMBSTONE,
  ITEM_TOMBSTONE,
  NOTE_TOMBSTONE,
} from '../support/serverDocuments';

const SOURCE_TYPES = {
  save: { path: 'items/source', buildSource: buildItem, handleWrite: handleItemWrite },
  collection: {
    path: 'collections/source',
    buildSource: buildCollection,
    handleWrite: handleCollectionWrite,
  },
  note: { path: 'notes/source', buildSource: buildNote, handleWrite: handleNoteWrite },
};

const project = setUpIsolatedProject();

beforeEach(() => project.seedDocuments(buildFollowDocuments(['ben'], 'ana')));

function createSource(type, fields) {
  const { path, buildSource } = SOURCE_TYPES[type];
  return project.createDocument(path, buildSource('ana', fields));
}

function updateSource(type, fields) {
  return project.updateDocument(SOURCE_TYPES[type].path, fields);
}

function deliverEvent(type, change) {
  return SOURCE_TYPES[type].handleWrite(project.firestore, change);
}

async function readFeed(userId = 'ben') {
  const { docs } = await project.firestore.collection(`feed/${userId}/rows`).get();
  return docs.map((row) => ({ id: row.id, ...row.data() }));
}

describe.each(Object.keys(SOURCE_TYPES))('a new %s', (type) => {
  test('gives a follower a row with references and no content', async () => {
    const creation = await createSource(type);

    await deliverEvent(type, creation);

    const { serverCreatedAt } = creation.after;
    expect(await readFeed()).toEqual([
      {
        id: `${type}_source`,
        actorId: 'ana',
        type,
        refId: 'source',
        serverCreatedAt,
        expiresAt: expect.anything(),
      },
    ]);
  });

  test('gives the same feed when its event is delivered twice', async () => {
    const creation = await createSource(type);
    await deliverEvent(type, creation);
    const expectedRows = await readFeed();

    await deliverEvent(type, creation);

    expect(await readFeed()).toEqual(expectedRows);
  });
});

describe.each([
  ['save', 'made private', { isPrivate: true }],
  ['save', 'deleted', ITEM_TOMBSTONE],
  ['collection', 'made private', { visibility: 'private' }],
  ['collection', 'deleted', COLLECTION_TOMBSTONE],
  ['note', 'deleted', NOTE_TOMBSTONE],
])('a %s that is %s', (type, description, fields) => {
  test('loses its row', async () => {
    await deliverEvent(type, await createSource(type));

    await deliverEvent(type, await updateSource(type, fields));

    expect(await readFeed()).toEqual([]);
  });

  test('has no row when its events arrive in reverse order', async () => {
    const creation = await createSource(type);
    await deliverEvent(type, await updateSource(type, fields));

    await deliverEvent(type, creation);

    expect(await readFeed()).toEqual([]);
  });
});

test('lets a row expire at the end of the Circle’s window', async () => {
  await deliverEvent('save', await createSource('save'));

  const [{ expiresAt, serverCreatedAt }] = await readFeed();
  expect(expiresAt.toMillis() - serverCreatedAt.toMillis()).toBe(CIRCLE_WINDOW_MS);
});

test('adds a row when a recent private save is made visible', async () => {
  await createSource('save', { isPrivate: true });

  await deliverEvent('save', await updateSource('save', { isPrivate: false }));

  expect(await readFeed()).toHaveLength(1);
});

test('moves a collection’s only row to the time of its latest change', async () => {
  await deliverEvent('collection', await createSource('collection'));
  const change = await updateSource('collection', { itemIds: ['heat'] });

  await deliverEvent('collection', change);

  expect(await readFeed()).toMatchObject([{ serverCreatedAt: change.after.serverUpdatedAt }]);
});

test('adds a row when the owner shares an imported collection', async () => {
  await createSource('collection', { isImported: true, visibility: 'private' });
  const change = await updateSource('collection', {
    visibility: 'followers',
    editedAt: { visibility: 1 },
  });

  await deliverEvent('collection', change);

  expect(await readFeed()).toHaveLength(1);
});

test('withholds a note from someone who followed between its publication and its event', async () => {
  const creation = await createSource('note');
  await project.seedDocuments(buildFollowDocuments(['cleo'], 'ana'));

  await deliverEvent('note', creation);

  expect(await readFeed('cleo')).toEqual([]);
});

test('adds no row for a follow that is deleted after the followers were listed', async () => {
  const creation = await createSource('save');
  const runTransaction = project.firestore.runTransaction.bind(project.firestore);
  jest.spyOn(project.firestore, 'runTransaction').mockImplementation(async (updateFunction) => {
    await project.deleteDocument('follows/ben_ana');
    return runTransaction(updateFunction);
  });

  await deliverEvent('save', creation);

  expect(await readFeed()).toEqual([]);
});

test('reaches 1,000 followers in commits of at most BATCH_SIZE rows', async () => {
  const otherFollowerIds = Array.from({ length: 999 }, (_, index) => `follower${index}`);
  await project.seedDocuments(buildFollowDocuments(otherFollowerIds, 'ana'));

  await deliverEvent('save', await createSource('save'));

  const rowCountsByCommitTime = {};
  for (const { createTime } of (await project.firestore.collectionGroup('rows').get()).docs) {
    const commitTime = createTime.valueOf();
    rowCountsByCommitTime[commitTime] = (rowCountsByCommitTime[commitTime] ?? 0) + 1;
  }
  expect(Object.values(rowCountsByCommitTime)).toEqual(Array(1000 / BATCH_SIZE).fill(BATCH_SIZE));
});

describe('reads and writes nothing for', () => {
  async function expectNoAccess(type, change) {
    await expect(
      SOURCE_TYPES[type].handleWrite(UNUSABLE_FIRESTORE, change),
    ).resolves.toBeUndefined();
  }

  test.each([
    ['save', { isPrivate: true }],
    ['save', { isImported: true }],
    ['collection', { visibility: 'private' }],
    ['collection', { isImported: true }],
  ])('a new %s with %j', async (type, fields) => {
    await expectNoAccess(type, await createSource(type, fields));
  });

  test('a title edit of a re-save with a photo', async () => {
    await createSource('save', {
      originItemId: 'heat',
      imageUrl: 'https://example.org/getMedia?id=a',
    });

    await expectNoAccess(
      'save',
      await updateSource('save', { title: 'Ronin', updatedAt: Date.now() }),
    );
  });

  test('a save older than the Circle’s window that is made visible', async () => {
    await createSource('save', {
      isPrivate: true,
      serverCreatedAt: new Date(Date.now() - CIRCLE_WINDOW_MS),
    });

    await expectNoAccess('save', await updateSource('save', { isPrivate: false }));
  });
});
