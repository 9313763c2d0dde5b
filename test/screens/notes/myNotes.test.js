import { fireEvent } from '@testing-library/react-native';

import { publishNote } from '../../../src/store/notes';
import {
  createConversationPhones,
  NOTE_BODY,
  pushNote,
  pushReply,
  REPLY_BODY,
} from '../../support/conversations';
import { failPendingRows } from '../../support/localRows';
import { createSignedInPhone } from '../../support/phones';
import { renderTab } from '../../support/renderApp';

async function openMyNotes(phone) {
  const app = await renderTab(phone, 'Profile');
  await app.pressButton('My notes');
  return app;
}

async function createPhoneWithNote() {
  const phone = await createSignedInPhone();
  await pushNote(phone);
  return phone;
}

describe('My notes', () => {
  test('shows the empty state after the only note is deleted', async () => {
    const app = await openMyNotes(await createPhoneWithNote());

    await app.pressButton('Delete note');

    expect(await app.findByRole('heading', { name: 'No notes yet.' })).toBeOnTheScreen();
  });

  test('brings a deleted note back with Undo', async () => {
    const app = await openMyNotes(await createPhoneWithNote());
    await app.pressButton('Delete note');
    await app.findByRole('heading', { name: 'No notes yet.' });

    await app.pressButton('Undo');

    expect(await app.findByText(NOTE_BODY)).toBeOnTheScreen();
  });

  test('queues a failed note again with Retry', async () => {
    const phone = await createSignedInPhone();
    phone.device.network.setConnected(false);
    await publishNote(phone.account, { body: NOTE_BODY });
    await failPendingRows(phone.account, 'notes');
    const app = await openMyNotes(phone);

    await app.pressButton('Retry note');

    expect(await app.findByText('Sends when you’re online')).toBeOnTheScreen();
  });

  test('opens the replies to one note only', async () => {
    const { ana, noor } = await createConversationPhones();
    await pushReply(ana, await pushNote(noor, { body: 'A later note' }), 'A later reply');
    await noor.account.sync.syncNow();
    const app = await openMyNotes(noor);
    const [laterNoteButton] = await app.findAllByRole('button', { name: 'Replies, unread' });

    fireEvent.press(laterNoteButton);

    expect(await app.findByText('A later reply')).toBeOnTheScreen();
    expect(app.queryByText(REPLY_BODY)).toBeNull();
  });
});
