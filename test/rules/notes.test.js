import {
  ACTIVE_ROLES,
  getOutcome,
  listOutcomes,
  ROLES,
  setUpRulesProject,
} from '../support/rulesProject';
import {
  buildConversation,
  buildFollowDocuments,
  buildNote,
  CLIENT_TIME_MS,
  NOTE_TOMBSTONE,
} from '../support/serverDocuments';

const { admin, getClient } = setUpRulesProject({
  'notes/published': buildNote('owner'),
  'notes/tombstone': buildNote('owner', NOTE_TOMBSTONE),
});

function getNote(role, noteId) {
  return getOutcome(getClient(role).fetchRow('notes', noteId));
}

function createNote(role, fields) {
  return getOutcome(getClient(role).setDocument('notes/new', buildNote('owner', fields)));
}

function updateNote(role, noteId, fields) {
  return getOutcome(getClient(role).updateDocument(`notes/${noteId}`, fields));
}

function seedConversation(replierId) {
  const conversation = buildConversation({ noteId: 'published', noteAuthorId: 'owner', replierId });
  return admin.seedDocuments({ [`conversations/published_${replierId}`]: conversation });
}

describe.each([
  ['published', ['owner', 'follower']],
  ['tombstone', ['owner']],
  ['missing', ACTIVE_ROLES],
])('get of a %s note', (noteId, allowedRoles) => {
  test.each(listOutcomes(allowedRoles))('by %s is %s', async (role, expected) => {
    expect(await getNote(role, noteId)).toBe(expected);
  });
});

test('denies a get by someone who followed after the note was published', async () => {
  await admin.seedDocuments(buildFollowDocuments(['stranger'], 'owner'));

  expect(await getNote('stranger', 'published')).toBe('denied');
});

test('allows a get by a replier who no longer follows', async () => {
  await seedConversation('stranger');

  expect(await getNote('stranger', 'published')).toBe('allowed');
});

test('denies a get by a replier who is blocked', async () => {
  await seedConversation('blocked');

  expect(await getNote('blocked', 'published')).toBe('denied');
});

describe.each(['ownRows', 'latestOwnRow'])('the %s query', (queryName) => {
  test.each(listOutcomes(['owner']))('by %s is %s', async (role, expected) => {
    const request = getClient(role).fetchRows(queryName, { tableName: 'notes', userId: 'owner' });

    expect(await getOutcome(request)).toBe(expected);
  });
});

describe('create', () => {
  test.each(listOutcomes(['owner']))('in the owner’s name by %s is %s', async (role, expected) => {
    expect(await createNote(role, { itemId: 'heat' })).toBe(expected);
  });

  test.each(listOutcomes(ACTIVE_ROLES))('in their own name by %s is %s', async (role, expected) => {
    expect(await createNote(role, { authorId: role })).toBe(expected);
  });

  test.each([
    { role: 'admin' },
    { plan: 'pro' },
    { body: '' },
    { itemId: 'a/b' },
    { deletedAt: CLIENT_TIME_MS },
    { serverCreatedAt: new Date('2100-01-01') },
  ])('denies %j', async (fields) => {
    expect(await createNote('owner', fields)).toBe('denied');
  });
});

describe('update', () => {
  test.each(listOutcomes(['owner']))('to a tombstone by %s is %s', async (role, expected) => {
    expect(await updateNote(role, 'published', NOTE_TOMBSTONE)).toBe(expected);
  });

  test('denies a follower who names themselves as the author', async () => {
    const fields = { ...NOTE_TOMBSTONE, authorId: 'follower' };

    expect(await updateNote('follower', 'published', fields)).toBe('denied');
  });

  test('denies an edit of the body', async () => {
    expect(await updateNote('owner', 'published', { body: 'Go late.' })).toBe('denied');
  });

  test('denies reviving a tombstone', async () => {
    expect(await updateNote('owner', 'tombstone', { body: 'Go.', deletedAt: null })).toBe('denied');
  });
});

test.each(ROLES)('denies delete by %s', async (role) => {
  expect(await getOutcome(getClient(role).deleteDocument('notes/published'))).toBe('denied');
});
