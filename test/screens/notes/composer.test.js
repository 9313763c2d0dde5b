import { fireEvent, screen } from '@testing-library/react-native';

import { NOTE_MAX_LENGTH } from '../../../functions/shared/limits';
import { NOTE_BODY } from '../../support/conversations';
import { FILM, openItemDetail, openLibrary } from '../../support/library';
import { listRows } from '../../support/localRows';
import { openComposer } from '../../support/noteScreens';
import { createSignedInPhone } from '../../support/phones';
import { renderApp } from '../../support/renderApp';

const QUEUED_MESSAGE = 'Your note goes out when you’re online';

/** Types a note in airplane mode, and links an item with `itemFields` if they are given. */
async function writeNote({ body = NOTE_BODY, itemFields } = {}) {
  const { app, items, phone } = await openLibrary(itemFields ? [itemFields] : []);
  await openComposer(app);
  await app.enterText('Note', body);
  if (itemFields) {
    await app.pressButton('Link a save');
    await app.pressButton(itemFields.title);
    await app.findByRole('button', { name: 'Remove the linked save' });
  }
  return { app, phone, item: items[0] };
}

async function waitForNotes(app, phone) {
  await app.findByText(QUEUED_MESSAGE);
  return listRows(phone.account, 'notes');
}

test('says that a note reaches nobody while the user has no followers', async () => {
  const app = renderApp(await createSignedInPhone());

  await openComposer(app);

  expect(await app.findByText('Nobody follows you yet')).toBeOnTheScreen();
});

describe('publishing', () => {
  test('queues the note with its linked item', async () => {
    const { app, item, phone } = await writeNote({ itemFields: FILM });

    await app.pressButton('Publish');

    expect(await waitForNotes(app, phone)).toMatchObject([{ body: NOTE_BODY, itemId: item.id }]);
  });

  test('asks for permission to notify the author of replies', async () => {
    const { app, phone } = await writeNote();

    await app.pressButton('Publish');
    await app.findByText(QUEUED_MESSAGE);

    expect(phone.device.notifications.permissionState.promptCount).toBe(1);
  });

  test('links to the published note from the toast', async () => {
    const { app } = await writeNote();
    await app.pressButton('Publish');

    await app.pressButton('View');

    expect(await app.findByText(NOTE_BODY)).toBeOnTheScreen();
  });

  test('acts once for a double tap', async () => {
    const { app, phone } = await writeNote();
    const publishButton = await app.findByRole('button', { name: 'Publish', disabled: false });

    fireEvent.press(publishButton);
    fireEvent.press(publishButton);

    expect(await waitForNotes(app, phone)).toHaveLength(1);
  });

  test('omits a linked item that was removed', async () => {
    const { app, phone } = await writeNote({ itemFields: FILM });
    await app.pressButton('Remove the linked save');

    await app.pressButton('Publish');

    expect(await waitForNotes(app, phone)).toMatchObject([{ itemId: null }]);
  });

  test('says by how much a note is too long', async () => {
    const { app } = await writeNote({ body: 'a'.repeat(NOTE_MAX_LENGTH + 2) });

    expect(await app.findByRole('alert')).toHaveTextContent(/That’s 2 over/);
  });

  test('keeps the text when the disk is full', async () => {
    const { app, phone } = await writeNote();
    phone.device.storage.setDiskFull(true);

    await app.pressButton('Publish');
    await app.findByText(/Free some space/);

    expect(app.getByLabelText('Note')).toHaveDisplayValue(NOTE_BODY);
  });
});

test('Item detail opens the composer with its item linked', async () => {
  const { app } = await openItemDetail(FILM);

  await app.pressButton('Write note');

  expect(await app.findByLabelText(`Change the linked save, ${FILM.title}`)).toBeOnTheScreen();
});

describe('a private linked item', () => {
  const itemFields = { ...FILM, isPrivate: true };

  test('becomes visible once the user agrees', async () => {
    const { app, item, phone } = await writeNote({ itemFields });
    await app.pressButton('Publish');

    await app.pressButton('Show it and publish');

    expect(await waitForNotes(app, phone)).toMatchObject([{ itemId: item.id }]);
    expect(listRows(phone.account, 'items')).toMatchObject([{ isPrivate: false }]);
  });

  test('stays private when the note is published without it', async () => {
    const { app, phone } = await writeNote({ itemFields });
    await app.pressButton('Publish');

    await app.pressButton('Publish without it');

    expect(await waitForNotes(app, phone)).toMatchObject([{ itemId: null }]);
    expect(listRows(phone.account, 'items')).toMatchObject([{ isPrivate: true }]);
  });

  test('holds the note back when the question is cancelled', async () => {
    const { app, phone } = await writeNote({ itemFields });
    await app.pressButton('Publish');

    await app.pressButton('Cancel');

    expect(await app.findByLabelText('Note')).toHaveDisplayValue(NOTE_BODY);
    expect(listRows(phone.account, 'notes')).toEqual([]);
  });
});

describe('the draft', () => {
  test('returns with its linked item after the composer was closed', async () => {
    const { app } = await writeNote({ itemFields: FILM });
    await app.pressButton('Close');

    await openComposer(app);

    expect(await app.findByLabelText('Note')).toHaveDisplayValue(NOTE_BODY);
    expect(app.getByText(FILM.title)).toBeOnTheScreen();
  });

  test('returns after the process was killed in the background', async () => {
    const { phone } = await writeNote();
    phone.device.appState.setActive(false);
    await phone.killApp();
    screen.unmount();

    const app = renderApp(phone);
    await openComposer(app);

    expect(await app.findByLabelText('Note')).toHaveDisplayValue(NOTE_BODY);
  });

  test('is gone after publishing', async () => {
    const { app } = await writeNote();
    await app.pressButton('Publish');

    await openComposer(app);

    expect(await app.findByLabelText('Note')).toHaveDisplayValue('');
  });
});
