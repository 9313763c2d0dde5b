import { buildConversationUrl, CIRCLE_URL } from '../../src/domain/deepLinks';
import { updateItems } from '../../src/store/items';
import { writeValue } from '../../src/store/values';
import {
  BOOK_FIELDS,
  createFollowingPhones,
  publishBooks,
  publishCollection,
  publishItem,
  publishItemEdit,
  syncAfterFanOut,
} from '../support/circle';
import {
  createConversationPhones,
  NOTE_BODY,
  pushMessages,
  pushNote,
} from '../support/conversations';
import { followAndSync } from '../support/follows';
import { createPocketFile } from '../support/importFiles';
import { createSecondPhone, createSignedInPhone } from '../support/phones';
import { importFile } from '../support/transfer';
import { waitUntil } from '../support/waitUntil';

/** Grants the permission, and returns the list that receives the phone's notifications. */
function allowNotifications({ device: { notifications } }) {
  notifications.permissionState.status = 'granted';
  return notifications.shownNotifications;
}

describe('a background sync', () => {
  test('shows a new save before it resolves, after a cold start', async () => {
    const { ana, noor } = await createFollowingPhones();
    const notifications = allowNotifications(ana);
    await ana.killApp();
    await publishItem(noor);
    await waitUntil(() => ana.link.backend.countRows('feedRows', { userId: ana.user.userId }));

    await ana.runtime.syncInBackground();

    expect(notifications).toMatchObject([
      { title: `@${noor.user.handle} saved a book`, body: BOOK_FIELDS.title, url: CIRCLE_URL },
    ]);
  });

  test('shows a new note', async () => {
    const { ana, noor } = await createFollowingPhones();
    const notifications = allowNotifications(ana);
    await pushNote(noor);

    await syncAfterFanOut(ana, 1);

    expect(notifications).toMatchObject([
      { title: `@${noor.user.handle} wrote a note`, body: NOTE_BODY, url: CIRCLE_URL },
    ]);
  });

  test('groups several saves into one notification', async () => {
    const { ana, noor } = await createFollowingPhones();
    const notifications = allowNotifications(ana);
    await publishBooks(noor, 3);

    await syncAfterFanOut(ana, 3);

    expect(notifications).toMatchObject([{ title: `@${noor.user.handle} saved 3 things` }]);
  });

  test('shows the latest of several replies in one conversation', async () => {
    const { ana, noor, conversationId } = await createConversationPhones();
    const notifications = allowNotifications(noor);
    noor.device.appState.setActive(false);
    await pushMessages(ana, conversationId, ['Never mind.', 'Found it.']);

    await noor.runtime.syncInBackground();

    expect(notifications).toMatchObject([
      {
        title: `@${ana.user.handle} replied`,
        body: 'Found it.',
        url: buildConversationUrl(conversationId),
      },
    ]);
  });
});

test('the foreground app shows a save as it arrives', async () => {
  const { ana, noor } = await createFollowingPhones({ isLive: true });
  const notifications = allowNotifications(ana);

  await publishItem(noor);

  expect(await waitUntil(() => notifications[0])).toMatchObject({ body: BOOK_FIELDS.title });
});

describe('a notification is not repeated', () => {
  test('for a save, after a restart', async () => {
    const { ana, noor } = await createFollowingPhones();
    const notifications = allowNotifications(ana);
    await publishItem(noor);
    await syncAfterFanOut(ana, 1);

    await ana.killApp();
    await ana.runtime.syncInBackground();

    expect(notifications).toHaveLength(1);
  });

  test('for a reply that is still unread, after a restart', async () => {
    const { ana, noor, conversationId } = await createConversationPhones();
    const notifications = allowNotifications(noor);
    await pushMessages(ana, conversationId, ['Found it.']);
    await noor.runtime.syncInBackground();

    await noor.killApp();
    await noor.runtime.syncInBackground();

    expect(notifications).toHaveLength(1);
  });

  test('for a save that is made private and then visible again', async () => {
    const { ana, noor } = await createFollowingPhones();
    const notifications = allowNotifications(ana);
    const item = await publishItem(noor);
    await syncAfterFanOut(ana, 1);
    await publishItemEdit(noor, item, { isPrivate: true });
    await syncAfterFanOut(ana, 0);

    await publishItemEdit(noor, item, { isPrivate: false });
    await syncAfterFanOut(ana, 1);

    expect(notifications).toHaveLength(1);
  });
});

describe('there is no notification', () => {
  test('for the notes, saves and replies that a new phone restores', async () => {
    const { ana, noor, conversationId } = await createConversationPhones();
    await publishItem(noor);
    await pushMessages(noor, conversationId, ['On Thursday.']);
    await syncAfterFanOut(ana, 2);

    const newPhone = await createSecondPhone(ana.user);
    const notifications = allowNotifications(newPhone);
    await newPhone.runtime.syncInBackground();

    expect(notifications).toEqual([]);
  });

  test('for the saves that a new follow backfills', async () => {
    const [ana, noor] = await Promise.all([createSignedInPhone(), createSignedInPhone()]);
    await ana.account.sync.syncNow();
    const notifications = allowNotifications(ana);
    await publishItem(noor);

    await followAndSync(ana, noor);
    await syncAfterFanOut(ana, 1);

    expect(notifications).toEqual([]);
  });

  test('for imported items, even when followers can see them', async () => {
    const { ana, noor } = await createFollowingPhones();
    const notifications = allowNotifications(ana);
    await importFile(noor.account, createPocketFile(3));
    await updateItems(noor.account, [...noor.getTables().items.keys()], { isPrivate: false });
    await publishItem(noor);

    await syncAfterFanOut(ana, 1);

    expect(notifications).toMatchObject([{ body: BOOK_FIELDS.title }]);
  });

  test('for a collection change', async () => {
    const { ana, noor } = await createFollowingPhones();
    const notifications = allowNotifications(ana);
    await publishCollection(noor);

    await syncAfterFanOut(ana, 1);

    expect(notifications).toEqual([]);
  });

  test('for the user’s own message', async () => {
    const { noor, conversationId } = await createConversationPhones();
    const notifications = allowNotifications(noor);
    await pushMessages(noor, conversationId, ['On Thursday.']);

    await noor.runtime.syncInBackground();

    expect(notifications).toEqual([]);
  });

  test('for a save that arrived before the permission was granted', async () => {
    const { ana, noor } = await createFollowingPhones();
    await publishItem(noor);
    await syncAfterFanOut(ana, 1);

    const notifications = allowNotifications(ana);
    await ana.runtime.syncInBackground();

    expect(notifications).toEqual([]);
  });

  test.each([
    ['shouldNotifySaves', [NOTE_BODY, 'On Thursday.']],
    ['shouldNotifyNotes', ['On Thursday.', BOOK_FIELDS.title]],
    ['shouldNotifyReplies', [NOTE_BODY, BOOK_FIELDS.title]],
  ])('of the type whose preference %s is off', async (preferenceName, expectedBodies) => {
    const { ana, noor, conversationId } = await createConversationPhones();
    ana.device.appState.setActive(false);
    await syncAfterFanOut(ana, 1);
    const notifications = allowNotifications(ana);
    await writeValue(ana.runtime.deviceDatabase, preferenceName, false);
    await Promise.all([
      publishItem(noor),
      pushNote(noor),
      pushMessages(noor, conversationId, ['On Thursday.']),
    ]);

    await syncAfterFanOut(ana, 3);

    expect(notifications.map(({ body }) => body).sort()).toEqual(expectedBodies);
  });
});
