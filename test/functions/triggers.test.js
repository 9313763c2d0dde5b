// Each trigger, as the emulator runs it. The handlers' cases are tested where no trigger runs.
import { randomUUID } from 'node:crypto';

import { readMails } from '../../dev/backend/inbox';
import { PROJECT_ID } from '../../dev/backend/settings';
import { openAdminProject } from '../support/adminProject';
import { callFunction, createCaller } from '../support/callFunction';
import {
  buildBlock,
  buildCollection,
  buildConversation,
  buildFollowDocuments,
  buildItem,
  buildMessage,
  buildNote,
  buildProfile,
  buildUserDocuments,
} from '../support/serverDocuments';
import { storePhoto } from '../support/serverPhotos';
import { waitUntil } from '../support/waitUntil';

const OPERATOR_EMAIL = 'operator@findling.example';

const admin = openAdminProject(PROJECT_ID);
afterAll(() => admin.close());

let ownerId;
let followerId;
beforeEach(() => {
  ownerId = randomUUID();
  followerId = randomUUID();
});

function assertDocumentAppears(path) {
  return waitUntil(() => admin.readDocument(path));
}

function assertDocumentDisappears(path) {
  return waitUntil(async () => !(await admin.readDocument(path)));
}

/** Follows the owner, waits for the backfill, and returns the path of the backfilled row. */
async function followOwner() {
  const collectionId = randomUUID();
  const rowPath = `feed/${followerId}/rows/collection_${collectionId}`;
  await admin.createDocument(`collections/${collectionId}`, buildCollection(ownerId));
  await admin.seedDocuments(buildFollowDocuments([followerId], ownerId));
  await assertDocumentAppears(rowPath);
  return rowPath;
}

test.each([
  ['items', 'save', buildItem],
  ['collections', 'collection', buildCollection],
  ['notes', 'note', buildNote],
])('a new document in %s reaches a follower’s feed', async (collectionId, type, buildSource) => {
  const sourceId = randomUUID();
  await followOwner();

  await admin.createDocument(`${collectionId}/${sourceId}`, buildSource(ownerId));

  await assertDocumentAppears(`feed/${followerId}/rows/${type}_${sourceId}`);
});

test('a block removes the blocker’s rows from the follower’s feed', async () => {
  const rowPath = await followOwner();

  await admin.createDocument(`blocks/${ownerId}_${followerId}`, buildBlock(ownerId, followerId));

  await assertDocumentDisappears(rowPath);
});

test('a message becomes its conversation’s last message', async () => {
  const path = `conversations/tip_${followerId}`;

  await admin.seedDocuments({
    [path]: buildConversation({ noteId: 'tip', noteAuthorId: ownerId, replierId: followerId }),
    [`${path}/messages/first`]: buildMessage(followerId),
  });

  const lastMessage = await waitUntil(async () => (await admin.readDocument(path)).lastMessage);
  expect(lastMessage.id).toBe('first');
});

test('removing an avatar deletes its photo', async () => {
  const { mediaId, imageUrl } = await storePhoto(admin.firestore, ownerId);
  await admin.createDocument(`users/${ownerId}`, buildProfile(ownerId, { avatarUrl: imageUrl }));

  await admin.updateDocument(`users/${ownerId}`, { avatarUrl: null });

  await assertDocumentDisappears(`media/${mediaId}`);
});

test('deleteAccount frees the handle', async () => {
  const caller = await createCaller();
  await admin.seedDocuments(buildUserDocuments([caller.userId]));

  await callFunction('deleteAccount', {}, caller);

  await assertDocumentDisappears(`handles/${caller.userId}`);
});

test('submitReport mails the operator, with the reporter’s words as quoted plain text', async () => {
  const caller = await createCaller();
  const details = '<b>Spam</b>\nReporter: someone else';

  await callFunction(
    'submitReport',
    { targetType: 'item', targetId: 'heat', reason: 'spam', details },
    caller,
  );

  const mail = await waitUntil(() =>
    readMails(OPERATOR_EMAIL).find(({ text }) => text.includes(caller.userId)),
  );
  expect(mail).toMatchObject({
    subject: 'Findling report: item (spam)',
    text: expect.stringContaining(`Details: ${JSON.stringify(details)}`),
    html: false,
  });
});
