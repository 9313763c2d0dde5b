import { deleteField } from 'firebase/firestore';

import { ITEM_KINDS } from '../../functions/shared/kinds';
import {
  ACTIVE_ROLES,
  getOutcome,
  listOutcomes,
  ROLES,
  setUpRulesProject,
} from '../support/rulesProject';
import { buildItem, CLIENT_TIME_MS, ITEM_TOMBSTONE } from '../support/serverDocuments';

const RESAVE_CREDIT = { originItemId: 'source', originUserId: 'stranger', originCreatedAt: 1 };

// Every optional field is set, so that the rules evaluate as many expressions as they ever do.
const COMPLETE_ITEM = buildItem('owner', {
  ...RESAVE_CREDIT,
  kind: 'restaurant',
  url: 'https://example.org/botin',
  comment: 'Book ahead.',
  imageUrl: 'https://example.org/botin.jpg',
  lat: 40.414,
  lng: -3.708,
  address: 'Calle de Cuchilleros 17',
  placeProviderId: 'osm:1',
  doneAt: CLIENT_TIME_MS,
});

const { admin, getClient } = setUpRulesProject({
  'items/visible': buildItem('owner', { kind: 'place' }),
  'items/private': buildItem('owner', { kind: 'place', isPrivate: true }),
  'items/tombstone': buildItem('owner', { kind: 'place', ...ITEM_TOMBSTONE }),
  'items/resave': buildItem('owner', RESAVE_CREDIT),
});

function createItem(fields) {
  return getOutcome(getClient('owner').setDocument('items/new', buildItem('owner', fields)));
}

function updateItem(itemId, fields) {
  return getOutcome(getClient('owner').updateDocument(`items/${itemId}`, fields));
}

describe.each([
  ['visible', ['owner', 'follower']],
  ['private', ['owner']],
  ['tombstone', ['owner']],
  ['missing', ACTIVE_ROLES],
])('get of a %s item', (itemId, allowedRoles) => {
  test.each(listOutcomes(allowedRoles))('by %s is %s', async (role, expected) => {
    expect(await getOutcome(getClient(role).fetchRow('items', itemId))).toBe(expected);
  });
});

describe.each([
  ['ownRows', { tableName: 'items', userId: 'owner', maxCount: 10 }, ['owner']],
  ['latestOwnRow', { tableName: 'items', userId: 'owner' }, ['owner']],
  ['personPlaces', { ownerId: 'owner', maxCount: 10 }, ['owner', 'follower']],
])('the %s query', (queryName, parameters, allowedRoles) => {
  test.each(listOutcomes(allowedRoles))('by %s is %s', async (role, expected) => {
    expect(await getOutcome(getClient(role).fetchRows(queryName, parameters))).toBe(expected);
  });
});

test.each(listOutcomes(['owner', 'follower']))(
  'a count of places by %s is %s',
  async (role, expected) => {
    const request = getClient(role).countRows('personPlaces', { ownerId: 'owner' });

    expect(await getOutcome(request)).toBe(expected);
  },
);

test('denies a get after an unfollow', async () => {
  await admin.deleteDocument('follows/follower_owner');

  expect(await getOutcome(getClient('follower').fetchRow('items', 'visible'))).toBe('denied');
});

describe('create', () => {
  test.each(listOutcomes(['owner']))('in the owner’s name by %s is %s', async (role, expected) => {
    const request = getClient(role).setDocument('items/new', buildItem('owner'));

    expect(await getOutcome(request)).toBe(expected);
  });

  test.each(listOutcomes(ACTIVE_ROLES))('in their own name by %s is %s', async (role, expected) => {
    const request = getClient(role).setDocument('items/new', buildItem(role));

    expect(await getOutcome(request)).toBe(expected);
  });

  test.each(ITEM_KINDS)('allows the kind %s', async (kind) => {
    expect(await createItem({ kind })).toBe('allowed');
  });

  test.each([
    ['a re-save', RESAVE_CREDIT],
    ['a re-save credited to a former member', { ...RESAVE_CREDIT, originUserId: null }],
    ['a tombstone', ITEM_TOMBSTONE],
    ['a URL with an uppercase scheme', { url: 'HTTPS://example.org' }],
    ['whole-number coordinates at the edge of the range', { lat: -90, lng: 180 }],
    ['a time before 1970', { createdAt: -1 }],
  ])('allows %s', async (description, fields) => {
    expect(await createItem(fields)).toBe('allowed');
  });

  test.each([
    { role: 'admin' },
    { plan: 'pro' },
    { syncState: 'pending' },
    { localImagePath: 'photos/1.jpg' },
    { kind: 'podcast' },
    { title: '' },
    { title: null },
    { title: 7 },
    { url: 'javascript:alert(1)' },
    { imageUrl: 'file:///photos/1.jpg' },
    { lat: 91, lng: 0 },
    { lat: 0, lng: -181 },
    { lat: 10, lng: null },
    { lat: '10', lng: '10' },
    { lat: NaN, lng: 0 },
    { isPrivate: 'false' },
    { createdAt: 9e15 },
    { originUserId: 'stranger' },
    { originCreatedAt: 1 },
    { ...RESAVE_CREDIT, originItemId: 'a/b/c' },
    { deletedAt: CLIENT_TIME_MS },
    { serverCreatedAt: new Date(0) },
    { serverUpdatedAt: new Date(0) },
  ])('denies %p', async (fields) => {
    expect(await createItem(fields)).toBe('denied');
  });

  test('denies an id with an underscore', async () => {
    const request = getClient('owner').setDocument('items/a_b', buildItem('owner'));

    expect(await getOutcome(request)).toBe('denied');
  });
});

describe('update', () => {
  test.each(listOutcomes(['owner']))('by %s is %s', async (role, expected) => {
    const request = getClient(role).updateDocument('items/visible', { title: 'Ronin' });

    expect(await getOutcome(request)).toBe(expected);
  });

  test('denies a follower who names themselves as the owner', async () => {
    const request = getClient('follower').updateDocument('items/visible', { ownerId: 'follower' });

    expect(await getOutcome(request)).toBe('denied');
  });

  test('allows a change to a tombstone', async () => {
    expect(await updateItem('visible', ITEM_TOMBSTONE)).toBe('allowed');
  });

  test('denies reviving a tombstone', async () => {
    expect(await updateItem('tombstone', { title: 'Heat', deletedAt: null })).toBe('denied');
  });

  test.each([
    { ownerId: 'follower' },
    { originUserId: 'owner' },
    { originItemId: null },
    { originCreatedAt: 2 },
    { role: 'admin' },
    { serverCreatedAt: new Date(0) },
    { serverUpdatedAt: new Date(0) },
  ])('denies %j', async (fields) => {
    expect(await updateItem('resave', fields)).toBe('denied');
  });

  test('denies removing a field', async () => {
    expect(await updateItem('visible', { comment: deleteField() })).toBe('denied');
  });
});

test.each(ROLES)('denies delete by %s', async (role) => {
  expect(await getOutcome(getClient(role).deleteDocument('items/visible'))).toBe('denied');
});

describe('a transaction of 100 complete re-saves', () => {
  const itemIds = Array.from({ length: 100 }, (_, index) => `item-${index}`);

  function pushItems(fields) {
    return getClient('owner').updateRows('items', itemIds, (id) => ({
      ...COMPLETE_ITEM,
      originItemId: `source-${id}`,
      ...fields,
    }));
  }

  test('can create them', async () => {
    expect(await getOutcome(pushItems())).toBe('allowed');
  });

  test('can update them', async () => {
    await pushItems();

    expect(await getOutcome(pushItems({ title: 'Botín', editedAt: { title: 1 } }))).toBe('allowed');
  });
});
