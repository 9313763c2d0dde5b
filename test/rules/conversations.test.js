import { getOutcome, listOutcomes, ROLES, setUpRulesProject } from '../support/rulesProject';
import {
  buildBlock,
  buildConversation,
  buildFollowDocuments,
  buildMessage,
  buildNote,
  buildUserDocuments,
  NOTE_TOMBSTONE,
} from '../support/serverDocuments';

const CONVERSATION_ID = 'answered_follower';
const CONVERSATION_PATH = `conversations/${CONVERSATION_ID}`;
const MESSAGES_PATH = `${CONVERSATION_PATH}/messages`;

const { admin, getClient } = setUpRulesProject({
  ...buildUserDocuments(['other']),
  ...buildFollowDocuments(['other'], 'owner'),
  'notes/answered': buildNote('owner'),
  'notes/unanswered': buildNote('owner'),
  'notes/tombstone': buildNote('owner', NOTE_TOMBSTONE),
  [CONVERSATION_PATH]: buildConversation({
    noteId: 'answered',
    noteAuthorId: 'owner',
    replierId: 'follower',
  }),
  [`${MESSAGES_PATH}/first`]: buildMessage('follower'),
});

function replyToNote(replierId, noteId = 'unanswered') {
  const conversation = { id: `${noteId}_${replierId}`, noteId, noteAuthorId: 'owner', replierId };
  const message = { id: 'first', ...buildMessage(replierId) };
  return getOutcome(getClient(replierId).createMessage({ conversation, message }));
}

function sendMessage(role, fields) {
  return getOutcome(
    getClient(role).setDocument(`${MESSAGES_PATH}/second`, buildMessage(role, fields)),
  );
}

function listMessages(role, conversationId = CONVERSATION_ID) {
  return getOutcome(getClient(role).fetchRows('messages', { conversationId, maxCount: 10 }));
}

describe('conversations', () => {
  function createConversation(role, fields) {
    const conversation = buildConversation({
      noteId: 'unanswered',
      noteAuthorId: 'owner',
      replierId: 'follower',
      ...fields,
    });
    return getOutcome(
      getClient(role).setDocument('conversations/unanswered_follower', conversation),
    );
  }

  describe.each([
    ['an existing', CONVERSATION_ID, ['owner', 'follower']],
    ['a missing', 'unanswered_follower', ['follower']],
  ])('get of %s conversation', (description, conversationId, allowedRoles) => {
    test.each(listOutcomes(allowedRoles))('by %s is %s', async (role, expected) => {
      const request = getClient(role).fetchRow('conversations', conversationId);

      expect(await getOutcome(request)).toBe(expected);
    });
  });

  test.each(listOutcomes(['owner']))(
    'the conversations query by %s is %s',
    async (role, expected) => {
      const request = getClient(role).fetchRows('conversations', { userId: 'owner', maxCount: 10 });

      expect(await getOutcome(request)).toBe(expected);
    },
  );

  test.each(listOutcomes(['follower']))('a first reply by %s is %s', async (role, expected) => {
    expect(await replyToNote(role)).toBe(expected);
  });

  test('denies a reply by someone who followed after the note was published', async () => {
    await admin.seedDocuments(buildFollowDocuments(['stranger'], 'owner'));

    expect(await replyToNote('stranger')).toBe('denied');
  });

  test.each(['tombstone', 'missing'])('denies a reply to a %s note', async (noteId) => {
    expect(await replyToNote('follower', noteId)).toBe('denied');
  });

  test.each([...listOutcomes(['follower']), ['other', 'denied']])(
    'create in the follower’s name by %s is %s',
    async (role, expected) => {
      expect(await createConversation(role)).toBe(expected);
    },
  );

  test('denies create across a block', async () => {
    await admin.seedDocuments({ 'blocks/owner_follower': buildBlock('owner', 'follower') });

    expect(await createConversation('follower')).toBe('denied');
  });

  test.each([
    { role: 'admin' },
    { noteId: 'answered' },
    { noteAuthorId: 'stranger' },
    { memberIds: ['owner', 'follower', 'stranger'] },
    { lastMessage: { senderId: 'owner', body: 'Forged.' } },
    { serverUpdatedAt: new Date('2100-01-01') },
  ])('denies a conversation with %j', async (fields) => {
    expect(await createConversation('follower', fields)).toBe('denied');
  });

  test.each(ROLES)('denies update by %s', async (role) => {
    const request = getClient(role).updateDocument(CONVERSATION_PATH, { lastMessage: null });

    expect(await getOutcome(request)).toBe('denied');
  });

  test.each(ROLES)('denies delete by %s', async (role) => {
    expect(await getOutcome(getClient(role).deleteDocument(CONVERSATION_PATH))).toBe('denied');
  });
});

describe('messages', () => {
  test.each(listOutcomes(['owner', 'follower']))('get by %s is %s', async (role, expected) => {
    expect(await getOutcome(getClient(role).fetchRow(MESSAGES_PATH, 'first'))).toBe(expected);
  });

  test.each(listOutcomes(['owner', 'follower']))(
    'the messages query by %s is %s',
    async (role, expected) => {
      expect(await listMessages(role)).toBe(expected);
    },
  );

  test('denies the messages query to another follower who received the note', async () => {
    expect(await listMessages('other')).toBe('denied');
  });

  test('allows the replier’s messages query before the conversation exists', async () => {
    expect(await listMessages('follower', 'unanswered_follower')).toBe('allowed');
  });

  test.each(listOutcomes(['owner', 'follower']))('create by %s is %s', async (role, expected) => {
    expect(await sendMessage(role)).toBe(expected);
  });

  test('allows a message after the replier unfollowed', async () => {
    await admin.deleteDocument('follows/follower_owner');

    expect(await sendMessage('follower')).toBe('allowed');
  });

  test.each(['owner', 'follower'])('denies %s a message across a block', async (role) => {
    await admin.seedDocuments({ 'blocks/owner_follower': buildBlock('owner', 'follower') });

    expect(await sendMessage(role)).toBe('denied');
  });

  test.each(['owner', 'follower'])(
    'denies %s a message once the replier’s account is deleted',
    async (role) => {
      await admin.seedDocuments({ 'deletionMarkers/follower': { expiresAt: null } });

      expect(await sendMessage(role)).toBe('denied');
    },
  );

  test.each([
    { role: 'admin' },
    { senderId: 'owner' },
    { body: '' },
    { serverCreatedAt: new Date('2100-01-01') },
  ])('denies a message with %j', async (fields) => {
    expect(await sendMessage('follower', fields)).toBe('denied');
  });

  test.each(ROLES)('denies update by %s', async (role) => {
    const request = getClient(role).setDocument(`${MESSAGES_PATH}/first`, buildMessage(role));

    expect(await getOutcome(request)).toBe('denied');
  });

  test.each(ROLES)('denies delete by %s', async (role) => {
    expect(await getOutcome(getClient(role).deleteDocument(`${MESSAGES_PATH}/first`))).toBe(
      'denied',
    );
  });
});
