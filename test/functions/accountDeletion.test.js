import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { WriteBatch } from 'firebase-admin/firestore';

import { handleDeletionMarkerWrite } from '../../functions/src/account/deletionMarkerWrites';
import { handleFollowWrite } from '../../functions/src/feed/followWrites';
import { handleItemWrite } from '../../functions/src/items/itemWrites';
import { storeReport } from '../../functions/src/safety/submitReport';
import { setUpIsolatedProject } from '../support/adminProject';
import {
  buildBlock,
  buildCollection,
  buildConversation,
  buildFollow,
  buildItem,
  buildMessage,
  buildNote,
  buildUserDocuments,
} from '../support/serverDocuments';
import { storePhoto } from '../support/serverPhotos';

const defaultApp = initializeApp();
afterAll(() => deleteApp(defaultApp));

const project = setUpIsolatedProject();

let userId;
let markerPath;
let markerCreation;
let followCreations;
let itemCreations;

function buildConversationDocuments({ noteId, noteAuthorId, replierId }) {
  const path = `conversations/${noteId}_${replierId}`;
  return {
    [`notes/${noteId}`]: buildNote(noteAuthorId),
    [path]: buildConversation({ noteId, noteAuthorId, replierId }),
    [`${path}/messages/first`]: buildMessage(replierId),
    [`${path}/messages/second`]: buildMessage(noteAuthorId),
  };
}

async function deliverEarlierEvents() {
  for (const change of followCreations) await handleFollowWrite(project.firestore, change);
  for (const change of itemCreations) await handleItemWrite(project.firestore, change);
}

// The user has every kind of row, and shares rows with Ben and Cleo in both directions.
beforeEach(async () => {
  userId = (await getAuth().createUser({ uid: randomUUID() })).uid;
  markerPath = `deletionMarkers/${userId}`;
  const { imageUrl } = await storePhoto(project.firestore, userId);
  await project.seedDocuments({
    ...buildUserDocuments([userId, 'ben']),
    ...buildConversationDocuments({ noteId: 'own', noteAuthorId: userId, replierId: 'ben' }),
    ...buildConversationDocuments({ noteId: 'other', noteAuthorId: 'ben', replierId: userId }),
    [`blocks/${userId}_cleo`]: buildBlock(userId, 'cleo'),
    [`blocks/cleo_${userId}`]: buildBlock('cleo', userId),
    [`changeMarkers/${userId}`]: {},
    'collections/heists': buildCollection(userId),
  });
  followCreations = await Promise.all([
    project.createDocument(`follows/ben_${userId}`, buildFollow('ben', userId)),
    project.createDocument(`follows/${userId}_ben`, buildFollow(userId, 'ben')),
  ]);
  itemCreations = await Promise.all([
    project.createDocument('items/heat', buildItem(userId, { imageUrl })),
    project.createDocument(
      'items/resave',
      buildItem('ben', { originItemId: 'heat', originUserId: userId }),
    ),
  ]);
  await deliverEarlierEvents();

  const report = { targetType: 'person', reason: 'spam', details: '' };
  await storeReport(project.firestore, { ...report, reporterId: userId, targetId: 'ben' });
  await storeReport(project.firestore, { ...report, reporterId: 'ben', targetId: userId });
  markerCreation = await project.createDocument(markerPath, { expiresAt: null });
});

afterEach(() => jest.restoreAllMocks());

function runDeletion() {
  return handleDeletionMarkerWrite(project.firestore, markerCreation);
}

/** Returns every document below `parent`, also those whose own parent document is missing. */
async function scanDocuments(parent = project.firestore) {
  const snapshots = [];
  for (const collection of await parent.listCollections()) {
    for (const reference of await collection.listDocuments()) {
      snapshots.push(await reference.get(), ...(await scanDocuments(reference)));
    }
  }
  return snapshots.filter(({ exists }) => exists);
}

async function findPathsWithUserId() {
  return (await scanDocuments())
    .filter((snapshot) => JSON.stringify([snapshot.ref.path, snapshot.data()]).includes(userId))
    .map(({ ref }) => ref.path);
}

/** Runs the deletion with a crash at its commit number `commitNumber`, counted from 1. */
async function crashDeletion(commitNumber) {
  const { commit } = WriteBatch.prototype;
  const commitSpy = jest.spyOn(WriteBatch.prototype, 'commit');
  commitSpy.mockImplementation(function commitOrCrash() {
    const shouldCrash = commitSpy.mock.calls.length >= commitNumber;
    return shouldCrash ? Promise.reject(new Error('Simulated crash')) : commit.call(this);
  });
  await expect(runDeletion()).rejects.toThrow('Simulated crash');
  commitSpy.mockRestore();
}

test('leaves the uid only in the deletion marker', async () => {
  await runDeletion();

  expect(await findPathsWithUserId()).toEqual([markerPath]);
});

test('keeps other people’s own documents and nothing else', async () => {
  await runDeletion();

  const paths = (await scanDocuments()).map(({ ref }) => ref.path);
  expect(paths.sort()).toEqual([
    markerPath,
    'handles/ben',
    'items/resave',
    'notes/other',
    'users/ben',
  ]);
});

test('credits other people’s re-saves to a former member', async () => {
  await runDeletion();

  expect(await project.readDocument('items/resave')).toMatchObject({
    title: 'Heat',
    originUserId: null,
  });
});

test('deletes the Auth user', async () => {
  await runDeletion();

  await expect(getAuth().getUser(userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test('lets the marker expire once the deletion has finished', async () => {
  await runDeletion();

  expect((await project.readDocument(markerPath)).expiresAt.toMillis()).toBeGreaterThan(Date.now());
});

test('does not let the marker of a crashed deletion expire', async () => {
  await crashDeletion(10);

  expect((await project.readDocument(markerPath)).expiresAt).toBeNull();
});

test.each([
  [2, 'between the two directions of follows'],
  [16, 'between messages and their conversation'],
  [21, 'after deleting the Auth user'],
])('resumes after a crash at commit %d, %s', async (commitNumber) => {
  await crashDeletion(commitNumber);

  await runDeletion();

  expect(await findPathsWithUserId()).toEqual([markerPath]);
});

test('is not undone by earlier events that are delivered again', async () => {
  await runDeletion();

  await deliverEarlierEvents();

  expect(await findPathsWithUserId()).toEqual([markerPath]);
});

test('refuses an upload that was in flight when the account was deleted', async () => {
  await expect(storePhoto(project.firestore, userId)).rejects.toMatchObject({
    details: { reason: 'account-deleted' },
  });
});
