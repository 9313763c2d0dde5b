import { MESSAGE_MAX_LENGTH } from '../../../functions/shared/limits';
import { getThreadCursorId, selectThread, sendMessage } from '../../../src/store/messages';
import {
  LIVE_THREAD_PAGE_SIZE,
  THREAD_PAGE_SIZE,
} from '../../../src/sync/conversations/threadPages';
import { deleteAccountCompletely } from '../../support/accountDeletion';
import {
  createFollowingPhones,
  publishDeletion,
  recordReports,
  syncAfterFanOut,
} from '../../support/circle';
import {
  buildServerMessages,
  createConversationPhones,
  NOTE_BODY,
  pushMessages,
  pushNote,
  REPLY_BODY,
  storeMessages,
} from '../../support/conversations';
import { failPendingRows } from '../../support/localRows';
import { openThread, submitMessage } from '../../support/noteScreens';
import { waitForRow } from '../../support/phones';
import { renderApp, renderTab } from '../../support/renderApp';
import { expectTextToDisappear, scrollList } from '../../support/screenHelpers';

/** Renders Ana's side of her conversation with Noor. */
async function renderThread(ana) {
  const app = renderApp(ana);
  await openThread(app, 'Noor');
  return app;
}

async function addFailedMessage({ account, device }, conversationId) {
  device.network.setConnected(false);
  const message = await sendMessage(account, conversationId, 'Booking two.');
  await failPendingRows(account, 'messages');
  device.network.setConnected(true);
  return message;
}

/** Leaves the phone as it is when the oldest message is on a page that it has not pulled. */
function removeOldestMessage({ database }, conversationId) {
  return database.write((batch) => {
    const [removedMessage, oldestRow] = selectThread(batch.tables, conversationId);
    batch.deleteRow('messages', removedMessage.id);
    batch.updateRow('cursors', getThreadCursorId(conversationId), (cursor) => ({
      ...cursor,
      oldestRow,
      hasOlderRows: true,
    }));
  });
}

function scrollToStart(app) {
  scrollList(app.getByText(NOTE_BODY), { offsetPoints: 0, contentHeightPoints: 2000 });
}

async function submitReport(app) {
  await app.pressControl('radio', 'Spam or a scam');
  await app.pressButton('Send report');
  await app.findByText(/^Report sent/);
}

describe('reading a thread', () => {
  test('opens offline after a restart, with the note and a day heading', async () => {
    const { ana } = await createConversationPhones();
    await ana.killApp();
    ana.device.network.setConnected(false);

    const app = await renderThread(ana);

    expect(await app.findByText(REPLY_BODY)).toBeOnTheScreen();
    expect(app.getByText(NOTE_BODY)).toBeOnTheScreen();
    expect(app.getByRole('heading', { name: /^(Today|Yesterday)$/ })).toBeOnTheScreen();
  });

  test('shows a reply as it arrives', async () => {
    const { ana, noor, conversationId } = await createConversationPhones();
    const app = await renderThread(ana);

    await sendMessage(noor.account, conversationId, 'On Thursday.');

    expect(await app.findByLabelText('Noor: On Thursday.')).toBeOnTheScreen();
  });

  test('replaces a deleted note with a line', async () => {
    const { ana, noor, note } = await createConversationPhones();
    await syncAfterFanOut(ana, 1);
    const app = await renderThread(ana);
    await app.findByText(NOTE_BODY);

    await publishDeletion(noor, 'notes', note);

    expect(await app.findByText('This note is no longer available.')).toBeOnTheScreen();
  });

  test('opens 2,000 stored messages at the last one, and renders less than a page', async () => {
    const { ana, noor, conversationId } = await createConversationPhones();
    ana.device.network.setConnected(false);
    await storeMessages(ana.account, conversationId, buildServerMessages(noor.user.userId, 2000));

    const app = await renderThread(ana);

    expect(await app.findByText('Message 1999')).toBeOnTheScreen();
    expect(app.getAllByText(/^Message \d+$/).length).toBeLessThan(THREAD_PAGE_SIZE);
  });

  test('loads earlier messages when the start of the list is in view', async () => {
    const { ana, noor, conversationId } = await createConversationPhones();
    await pushMessages(noor, conversationId, Array(LIVE_THREAD_PAGE_SIZE).fill('One more thing.'));
    await ana.account.sync.syncNow();
    await removeOldestMessage(ana.account, conversationId);
    const app = await renderThread(ana);

    scrollToStart(app);

    expect(await app.findByText(REPLY_BODY)).toBeOnTheScreen();
  });

  test('says that the conversation has ended when the other account is deleted', async () => {
    const { ana, noor } = await createConversationPhones();
    const app = await renderThread(ana);

    await deleteAccountCompletely(noor);

    expect(
      await app.findByRole('heading', { name: 'This conversation has ended.' }),
    ).toBeOnTheScreen();
  });
});

describe('writing a message', () => {
  test('shows a first reply written offline as pending', async () => {
    const { ana, noor } = await createFollowingPhones({ isLive: true });
    await pushNote(noor);
    await syncAfterFanOut(ana, 1);
    ana.device.network.setConnected(false);
    const app = await renderTab(ana, 'Circle');
    await app.pressButton('Reply');

    await submitMessage(app, REPLY_BODY);

    expect(await app.findByText('Sends when you’re online')).toBeOnTheScreen();
  });

  test('keeps unsent text when the thread is left', async () => {
    const app = await renderThread((await createConversationPhones()).ana);
    await app.enterText('Message', 'Booking');

    await app.pressButton('Back');
    await app.pressButton('Noor');

    expect(await app.findByLabelText('Message')).toHaveDisplayValue('Booking');
  });

  test('keeps no draft of a message that was sent', async () => {
    const app = await renderThread((await createConversationPhones()).ana);
    await submitMessage(app, 'Booking two.');

    await app.pressButton('Back');
    await app.pressButton('Noor');

    expect(await app.findByLabelText('Message')).toHaveDisplayValue('');
  });

  test('says by how much a message is too long', async () => {
    const app = await renderThread((await createConversationPhones()).ana);

    await app.enterText('Message', 'a'.repeat(MESSAGE_MAX_LENGTH + 2));

    expect(await app.findByRole('alert')).toHaveTextContent(/That’s 2 over/);
  });

  test('delivers a failed message after Retry', async () => {
    const { ana, noor, conversationId } = await createConversationPhones();
    const message = await addFailedMessage(ana, conversationId);
    const app = await renderThread(ana);

    await app.pressButton('Retry message');

    expect(await waitForRow(noor, 'messages', message.id)).toMatchObject({ body: message.body });
  });

  test('removes a failed message after Discard is confirmed', async () => {
    const { ana, conversationId } = await createConversationPhones();
    const message = await addFailedMessage(ana, conversationId);
    const app = await renderThread(ana);

    await app.pressButton('Discard message');
    await app.findByText('Discard this message?');
    await app.pressButton('Discard');
    await app.findByText(REPLY_BODY);

    await expectTextToDisappear(app, message.body);
  });
});

describe('safety', () => {
  test('reports a message with its conversation', async () => {
    const { ana, noor, conversationId } = await createConversationPhones();
    const message = await sendMessage(noor.account, conversationId, 'Buy now');
    const reports = recordReports(ana);
    const app = await renderThread(ana);

    await app.pressButton('Noor: Buy now');
    await app.pressButton('Report this message');
    await submitReport(app);

    expect(reports).toMatchObject([
      { targetType: 'message', targetId: message.id, conversationId },
    ]);
  });

  test('reports the other person', async () => {
    const { ana, noor } = await createConversationPhones();
    const reports = recordReports(ana);
    const app = await renderThread(ana);

    await app.pressButton('More');
    await app.pressButton('Report this person');
    await submitReport(app);

    expect(reports).toMatchObject([{ targetType: 'person', targetId: noor.user.userId }]);
  });

  test('offers Unblock in place of the input after a block', async () => {
    const { ana, noor } = await createConversationPhones();
    const app = await renderThread(ana);

    await app.pressButton('More');
    await app.pressButton(`Block @${noor.user.handle}`);
    await app.pressButton('Block');

    expect(await app.findByRole('button', { name: 'Unblock' })).toBeOnTheScreen();
    expect(app.queryByLabelText('Message')).toBeNull();
  });
});
