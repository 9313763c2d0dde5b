import { MESSAGE_MAX_LENGTH } from '../../../functions/shared/limits';
import { compareMessages, isFirstOfDay } from '../../../src/domain/conversations';
import { markConversationsRead, openConversation } from '../../../src/store/conversations';
import { sendMessage } from '../../../src/store/messages';
import { blockPerson } from '../../../src/store/relations';
import { buildServerMessages, listSummaries, storeMessages } from '../../support/conversations';
import { openOfflineAccount } from '../../support/offlineAccount';

const NOTE = { id: 'note', authorId: 'noor' };

async function openThread({ replyCount = 0 } = {}) {
  const account = await openOfflineAccount();
  const conversationId = await openConversation(account, NOTE);
  await storeMessages(account, conversationId, buildServerMessages('noor', replyCount));
  return { account, conversationId };
}

describe('message order', () => {
  test.each([
    [
      'the server’s time over the phone’s',
      { createdAt: 9, serverCreatedAt: 1 },
      { createdAt: 1, serverCreatedAt: 2 },
    ],
    [
      'the id for equal server times',
      { id: 'a', serverCreatedAt: 1 },
      { id: 'b', serverCreatedAt: 1 },
    ],
    [
      'a pulled message before a pushed one',
      { serverCreatedAt: 9 },
      { createdAt: 1, syncState: 'synced' },
    ],
    [
      'a pushed message before a failed one',
      { createdAt: 9, syncState: 'synced' },
      { createdAt: 1, syncState: 'failed' },
    ],
    [
      'the phone’s time for unsent messages',
      { createdAt: 1, syncState: 'failed' },
      { createdAt: 2, syncState: 'pending' },
    ],
  ])('takes %s', (description, earlierMessage, laterMessage) => {
    expect([laterMessage, earlierMessage].sort(compareMessages)).toEqual([
      earlierMessage,
      laterMessage,
    ]);
  });
});

describe('isFirstOfDay', () => {
  test.each([
    ['2026-03-02T23:59', false],
    ['2026-03-03T00:00', true],
    ['2026-03-01T12:00', false],
  ])('for %s after noon on 2 March is %s', (time, expected) => {
    const previousMessage = { serverCreatedAt: Date.parse('2026-03-02T12:00') };

    expect(isFirstOfDay({ createdAt: Date.parse(time) }, previousMessage)).toBe(expected);
  });
});

describe('the conversation list', () => {
  test('omits a conversation that was opened but has no message', async () => {
    const { account } = await openThread();

    expect(listSummaries(account)).toEqual([]);
  });

  test('puts a conversation with an unsent message first', async () => {
    const { account, conversationId } = await openThread({ replyCount: 1 });
    const otherId = await openConversation(account, { id: 'other-note', authorId: 'teo' });

    await sendMessage(account, otherId, 'Hello');

    expect(listSummaries(account).map(({ conversation }) => conversation.id)).toEqual([
      otherId,
      conversationId,
    ]);
  });
});

describe('unread state', () => {
  test('is not set by the user’s own message', async () => {
    const { account, conversationId } = await openThread();

    await sendMessage(account, conversationId, 'Hello');

    expect(listSummaries(account)).toMatchObject([{ isUnread: false }]);
  });

  test('is set by a reply that precedes the user’s unsent message', async () => {
    const { account, conversationId } = await openThread();
    await sendMessage(account, conversationId, 'Hello');

    await storeMessages(account, conversationId, buildServerMessages('noor', 1));

    expect(listSummaries(account)).toMatchObject([{ isUnread: true }]);
  });

  test('is set again by a reply after the thread was read', async () => {
    const { account, conversationId } = await openThread({ replyCount: 1 });
    await markConversationsRead(account, [conversationId]);

    await storeMessages(account, conversationId, buildServerMessages('noor', 2));

    expect(listSummaries(account)).toMatchObject([{ isUnread: true }]);
  });

  test('stays cleared when the conversation is opened from its note again', async () => {
    const { account, conversationId } = await openThread({ replyCount: 1 });
    await markConversationsRead(account, [conversationId]);

    await openConversation(account, NOTE);

    expect(listSummaries(account)).toMatchObject([{ isUnread: false }]);
  });

  test('is cleared by blocking the sender', async () => {
    const { account } = await openThread({ replyCount: 1 });

    await blockPerson(account, { id: 'noor', handle: 'noor' });

    expect(listSummaries(account)).toMatchObject([{ isUnread: false }]);
  });
});

describe('sendMessage', () => {
  test.each([
    ['a blank message', ' \n', 'Write something first.'],
    ['a message over the limit', 'a'.repeat(MESSAGE_MAX_LENGTH + 1), 'That’s 1 over.'],
  ])('refuses %s', async (description, body, expectedMessage) => {
    const { account, conversationId } = await openThread();

    await expect(sendMessage(account, conversationId, body)).rejects.toThrow(expectedMessage);
  });

  test('refuses a message to a conversation that is not on the phone', async () => {
    const account = await openOfflineAccount();

    await expect(sendMessage(account, 'note_ana', 'Hello')).rejects.toThrow('has ended');
  });
});
