import { handleItemWrite } from '../../functions/src/items/itemWrites';
import { setUpIsolatedProject } from '../support/adminProject';
import {
  buildBlock,
  buildFollowDocuments,
  buildItem,
  buildUserDocuments,
  ITEM_TOMBSTONE,
} from '../support/serverDocuments';

const TRUE_CREDIT = { originUserId: 'ana', originCreatedAt: 1000 };
const CLAIMED_CREDIT = { originUserId: 'dara', originCreatedAt: 5 };

const project = setUpIsolatedProject();

// Cleo follows Ben, who follows Ana.
beforeEach(() =>
  project.seedDocuments({
    ...buildUserDocuments(['ana', 'ben', 'cleo', 'dara']),
    ...buildFollowDocuments(['ben'], 'ana'),
    ...buildFollowDocuments(['cleo'], 'ben'),
    'items/by-ana': buildItem('ana', { createdAt: TRUE_CREDIT.originCreatedAt }),
  }),
);

function createResave(ownerId, originItemId, credit) {
  return project.createDocument(
    `items/by-${ownerId}`,
    buildItem(ownerId, { originItemId, ...credit }),
  );
}

function deliverEvent(change) {
  return handleItemWrite(project.firestore, change);
}

test('replaces a claimed credit with the source’s', async () => {
  await deliverEvent(await createResave('ben', 'by-ana', CLAIMED_CREDIT));

  expect(await project.readDocument('items/by-ben')).toMatchObject(TRUE_CREDIT);
});

test('advances serverUpdatedAt with a correction, so that phones pull it', async () => {
  const creation = await createResave('ben', 'by-ana', CLAIMED_CREDIT);

  await deliverEvent(creation);

  const { serverUpdatedAt } = await project.readDocument('items/by-ben');
  expect(serverUpdatedAt.toMillis()).toBeGreaterThan(creation.after.serverUpdatedAt.toMillis());
});

test('does not write a re-save whose claim is correct', async () => {
  const creation = await createResave('ben', 'by-ana', TRUE_CREDIT);

  await deliverEvent(creation);

  expect(await project.readDocument('items/by-ben')).toEqual(creation.after);
});

test('keeps the first finder along a chain of re-saves', async () => {
  await createResave('ben', 'by-ana', TRUE_CREDIT);

  await deliverEvent(await createResave('cleo', 'by-ben', { originUserId: 'ben' }));

  expect(await project.readDocument('items/by-cleo')).toMatchObject(TRUE_CREDIT);
});

test('corrects a chain whose events arrive in reverse order', async () => {
  const firstCreation = await createResave('ben', 'by-ana', CLAIMED_CREDIT);
  await deliverEvent(await createResave('cleo', 'by-ben', CLAIMED_CREDIT));
  await deliverEvent(firstCreation);
  const correctedItem = await project.readDocument('items/by-ben');

  await deliverEvent({ id: 'by-ben', before: firstCreation.after, after: correctedItem });

  expect(await project.readDocument('items/by-cleo')).toMatchObject(TRUE_CREDIT);
});

test('copies the credit from the tombstone of a source', async () => {
  await project.updateDocument('items/by-ana', ITEM_TOMBSTONE);

  await deliverEvent(await createResave('ben', 'by-ana', CLAIMED_CREDIT));

  expect(await project.readDocument('items/by-ben')).toMatchObject(TRUE_CREDIT);
});

test.each([
  ['is missing', () => project.deleteDocument('items/by-ana')],
  ['is private', () => project.updateDocument('items/by-ana', { isPrivate: true })],
  ['belongs to someone not followed', () => project.deleteDocument('follows/ben_ana')],
  [
    'belongs to a blocker',
    () => project.createDocument('blocks/ana_ben', buildBlock('ana', 'ben')),
  ],
])('reveals nothing about a source that %s', async (description, hideSource) => {
  await hideSource();
  const creation = await createResave('ben', 'by-ana', CLAIMED_CREDIT);

  await deliverEvent(creation);

  expect(await project.readDocument('items/by-ben')).toEqual(creation.after);
});

test('clears a claimed first finder who has no account', async () => {
  await deliverEvent(await createResave('ben', 'missing', { originUserId: 'unknown' }));

  expect(await project.readDocument('items/by-ben')).toMatchObject({ originUserId: null });
});

test('clears a first finder whose account is being deleted', async () => {
  await project.seedDocuments({ 'deletionMarkers/ana': { expiresAt: null } });

  await deliverEvent(await createResave('ben', 'by-ana', TRUE_CREDIT));

  expect(await project.readDocument('items/by-ben')).toMatchObject({ originUserId: null });
});
