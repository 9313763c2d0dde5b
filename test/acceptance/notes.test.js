import { followAndSync } from '../support/follows';
import { openComposer, submitMessage } from '../support/noteScreens';
import { createSignedInPhones } from '../support/phones';
import { renderApps } from '../support/renderApp';

const REPLY_OF_A = 'Is it still showing?';
const REPLY_OF_C = 'The last song got me too.';

async function replyToNote(app, body) {
  await app.pressTab('Circle');
  await app.pressButton('Reply');
  await submitMessage(app, body);
}

/** B posts a note, and B's followers A and C each reply. B then has the list of conversations open. */
async function postNoteAndReplies() {
  const phones = await createSignedInPhones(['Ana', 'Bea', 'Cy']);
  const [phoneA, phoneB, phoneC] = phones;
  await Promise.all([followAndSync(phoneA, phoneB), followAndSync(phoneC, phoneB)]);
  const [appA, appB, appC] = renderApps(phones);

  await openComposer(appB);
  await appB.enterText('Note', 'Stay for the last song.');
  await appB.pressButton('Publish');
  await replyToNote(appA, REPLY_OF_A);
  await replyToNote(appC, REPLY_OF_C);
  await appB.pressButton('Conversations, unread');
  return { appA, appB, phoneA, phoneC };
}

describe('check 8: two followers reply to one note', () => {
  test('the author has two separate conversations', async () => {
    const { appB } = await postNoteAndReplies();
    await appB.findByRole('button', { name: 'Cy, unread' });

    await appB.pressButton('Ana, unread');

    expect(await appB.findByRole('button', { name: `Ana: ${REPLY_OF_A}` })).toBeOnTheScreen();
    expect(appB.queryByText(REPLY_OF_C)).toBeNull();
  });

  test('one follower cannot see the other’s reply', async () => {
    const { appA, appB, phoneA, phoneC } = await postNoteAndReplies();
    await appB.findByText(REPLY_OF_C);
    const [conversationId] = phoneC.getTables().conversations.keys();

    await phoneA.account.sync.syncNow();

    expect(appA.queryByText(REPLY_OF_C)).toBeNull();
    await expect(
      phoneA.account.backend.fetchRows('messages', { conversationId }),
    ).rejects.toMatchObject({ code: 'refused' });
  });
});
