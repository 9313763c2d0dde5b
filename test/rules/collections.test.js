import {
  ACTIVE_ROLES,
  getOutcome,
  listOutcomes,
  ROLES,
  setUpRulesProject,
} from '../support/rulesProject';
import { buildCollection, CLIENT_TIME_MS, COLLECTION_TOMBSTONE } from '../support/serverDocuments';

const { getClient } = setUpRulesProject({
  'collections/visible': buildCollection('owner'),
  'collections/private': buildCollection('owner', { visibility: 'private' }),
  'collections/tombstone': buildCollection('owner', COLLECTION_TOMBSTONE),
});

function createCollection(role, fields) {
  return getOutcome(
    getClient(role).setDocument('collections/new', buildCollection('owner', fields)),
  );
}

function updateCollection(role, collectionId, fields) {
  return getOutcome(getClient(role).updateDocument(`collections/${collectionId}`, fields));
}

describe.each([
  ['visible', ['owner', 'follower']],
  ['private', ['owner']],
  ['tombstone', ['owner']],
  ['missing', ACTIVE_ROLES],
])('get of a %s collection', (collectionId, allowedRoles) => {
  test.each(listOutcomes(allowedRoles))('by %s is %s', async (role, expected) => {
    expect(await getOutcome(getClient(role).fetchRow('collections', collectionId))).toBe(expected);
  });
});

describe.each([
  ['ownRows', { tableName: 'collections', userId: 'owner', maxCount: 10 }, ['owner']],
  ['latestOwnRow', { tableName: 'collections', userId: 'owner' }, ['owner']],
  ['personCollections', { ownerId: 'owner', maxCount: 10 }, ['owner', 'follower']],
])('the %s query', (queryName, parameters, allowedRoles) => {
  test.each(listOutcomes(allowedRoles))('by %s is %s', async (role, expected) => {
    expect(await getOutcome(getClient(role).fetchRows(queryName, parameters))).toBe(expected);
  });
});

test.each(listOutcomes(['owner', 'follower']))('a count by %s is %s', async (role, expected) => {
  const request = getClient(role).countRows('personCollections', { ownerId: 'owner' });

  expect(await getOutcome(request)).toBe(expected);
});

describe('create', () => {
  test.each(listOutcomes(['owner']))('in the owner’s name by %s is %s', async (role, expected) => {
    expect(await createCollection(role)).toBe(expected);
  });

  test.each(listOutcomes(ACTIVE_ROLES))('in their own name by %s is %s', async (role, expected) => {
    expect(await createCollection(role, { ownerId: role })).toBe(expected);
  });

  test('allows a tombstone', async () => {
    expect(await createCollection('owner', COLLECTION_TOMBSTONE)).toBe('allowed');
  });

  test.each([
    { role: 'admin' },
    { plan: 'pro' },
    { title: '' },
    { visibility: 'public' },
    { itemIds: 'first' },
    { itemIds: ['first', 2] },
    { itemIds: ['first', null] },
    { itemIds: ['a/b'] },
    { itemIds: ['first,second'] },
    { itemIds: [''] },
    { lastAddedItemId: 'a/b' },
    { deletedAt: CLIENT_TIME_MS },
    { serverCreatedAt: new Date(0) },
  ])('denies %j', async (fields) => {
    expect(await createCollection('owner', fields)).toBe('denied');
  });
});

describe('update', () => {
  test.each(listOutcomes(['owner']))('by %s is %s', async (role, expected) => {
    const fields = { itemIds: ['first', 'second'], lastAddedItemId: 'second' };

    expect(await updateCollection(role, 'visible', fields)).toBe(expected);
  });

  test.each(['owner', 'follower'])('denies %s a change of ownerId', async (role) => {
    expect(await updateCollection(role, 'visible', { ownerId: 'follower' })).toBe('denied');
  });

  test('allows a change to a tombstone', async () => {
    expect(await updateCollection('owner', 'visible', COLLECTION_TOMBSTONE)).toBe('allowed');
  });

  test('denies reviving a tombstone', async () => {
    const fields = { title: 'Heist films', deletedAt: null };

    expect(await updateCollection('owner', 'tombstone', fields)).toBe('denied');
  });
});

test.each(ROLES)('denies delete by %s', async (role) => {
  expect(await getOutcome(getClient(role).deleteDocument('collections/visible'))).toBe('denied');
});
