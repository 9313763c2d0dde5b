import { handleMessageWrite } from '../../functions/src/conversations/messageWrites';
import { setUpIsolatedProject } from '../support/adminProject';
import { buildConversation, buildMessage } from '../support/serverDocuments';

const CONVERSATION_ID = 'tip_ben';
const CONVERSATION_PATH = `conversations/${CONVERSATION_ID}`;

const project = setUpIsolatedProject();

beforeEach(() =>
  project.createDocument(
    CONVERSATION_PATH,
    buildConversation({ noteId: 'tip', noteAuthorId: 'ana', replierId: 'ben' }),
  ),
);

function createMessage(messageId, fields) {
  return project.createDocument(
    `${CONVERSATION_PATH}/messages/${messageId}`,
    buildMessage('ben', fields),
  );
}

async function deliverEvents(...changes) {
  for (const change of changes) {
    await handleMessageWrite(project.firestore, { conversationId: CONVERSATION_ID, ...change });
  }
}

function readConversation() {
  return project.readDocument(CONVERSATION_PATH);
}

test('copies the newest message to its conversation', async () => {
  const firstCreation = await createMessage('first');
  const secondCreation = await createMessage('second', { senderId: 'ana', body: 'Any time.' });

  await deliverEvents(firstCreation, secondCreation);

  const { serverCreatedAt } = secondCreation.after;
  expect((await readConversation()).lastMessage).toEqual({
    id: 'second',
    senderId: 'ana',
    body: 'Any time.',
    serverCreatedAt,
  });
});

test.each([
  ['different times', {}],
  ['the same time', { serverCreatedAt: new Date(0) }],
])(
  'keeps the later of two messages with %s when their events arrive in reverse order',
  async (description, fields) => {
    const firstCreation = await createMessage('first', fields);
    const secondCreation = await createMessage('second', fields);

    await deliverEvents(secondCreation, firstCreation);

    expect((await readConversation()).lastMessage.id).toBe('second');
  },
);

test('does not write again when an event is delivered twice', async () => {
  const creation = await createMessage('first');
  await deliverEvents(creation);
  const expectedConversation = await readConversation();

  await deliverEvents(creation);

  expect(await readConversation()).toEqual(expectedConversation);
});

test('does not recreate a deleted conversation', async () => {
  const creation = await createMessage('first');
  await project.deleteDocument(CONVERSATION_PATH);

  await deliverEvents(creation);

  expect(await readConversation()).toBeUndefined();
});
