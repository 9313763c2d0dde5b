import { act, waitFor } from '@testing-library/react-native';

import { selectPreference } from '../../../src/store/preferences';
import {
  BOOK_FIELDS,
  createFollowingPhones,
  publishItem,
  syncAfterFanOut,
} from '../../support/circle';
import { createConversationPhones, pushMessages } from '../../support/conversations';
import { openThread } from '../../support/noteScreens';
import { createSignedInPhone } from '../../support/phones';
import { renderApp, renderTab } from '../../support/renderApp';
import { expectTextToDisappear } from '../../support/screenHelpers';

async function openProfile({ permission }) {
  const phone = await createSignedInPhone();
  phone.device.notifications.permissionState.status = permission;
  const app = await renderTab(phone, 'Profile');
  return { app, phone };
}

async function openSettings({ permission }) {
  const { app, phone } = await openProfile({ permission });
  await app.pressButton('Notifications');
  return { app, phone };
}

async function turnSwitchOff(app, name) {
  await app.pressControl('switch', name);
  await app.findByRole('switch', { name, checked: false });
}

/** Noor replies, and Ana's phone syncs with the permission granted. Returns her notifications. */
async function receiveReply({ ana, noor, conversationId }) {
  const { notifications } = ana.device;
  await syncAfterFanOut(ana, 1);
  notifications.permissionState.status = 'granted';
  await pushMessages(noor, conversationId, ['On Thursday.']);
  await ana.runtime.syncInBackground();
  return notifications.shownNotifications;
}

describe('notification settings', () => {
  test.each([
    ['New saves', 'shouldNotifySaves'],
    ['New notes', 'shouldNotifyNotes'],
    ['Replies', 'shouldNotifyReplies'],
  ])('the switch "%s" stores %s', async (name, preferenceName) => {
    const { app, phone } = await openSettings({ permission: 'granted' });

    await turnSwitchOff(app, name);

    expect(selectPreference(phone.runtime.deviceDatabase.getTables(), preferenceName)).toBe(false);
  });

  test('enables the switches once the permission is granted', async () => {
    const { app } = await openSettings({ permission: 'askable' });

    await app.pressButton('Allow notifications');

    expect(await app.findByRole('switch', { name: 'Replies', disabled: false })).toBeChecked();
  });

  test('opens the system’s settings when the permission is blocked', async () => {
    const { app, phone } = await openSettings({ permission: 'blocked' });

    await app.pressButton('Open Settings');

    expect(phone.device.system.settingsOpenCount).toBe(1);
  });

  test('notices a permission that was granted in the system’s settings', async () => {
    const {
      app,
      phone: { device },
    } = await openSettings({ permission: 'blocked' });
    await app.findByText('Notifications are off');

    act(() => device.appState.setActive(false));
    device.notifications.permissionState.status = 'granted';
    act(() => device.appState.setActive(true));

    await expectTextToDisappear(app, 'Notifications are off');
  });
});

describe('the Notifications row of Profile', () => {
  test.each([
    ['On', 'granted'],
    ['Off', 'askable'],
  ])('reads %s when the permission is %s', async (expectedValue, permission) => {
    const { app } = await openProfile({ permission });

    expect(await app.findByText(expectedValue)).toBeOnTheScreen();
  });

  test('reads Off when every switch is off', async () => {
    const { app } = await openSettings({ permission: 'granted' });
    for (const name of ['New saves', 'New notes', 'Replies']) await turnSwitchOff(app, name);

    await app.pressButton('Back');

    expect(await app.findByText('Off')).toBeOnTheScreen();
  });
});

describe('a tapped notification', () => {
  test('opens Circle for a save', async () => {
    const { ana, noor } = await createFollowingPhones({ isLive: true });
    const { notifications } = ana.device;
    notifications.permissionState.status = 'granted';
    const app = renderApp(ana);
    await app.findByRole('tab', { name: 'Library' });
    await publishItem(noor);
    await syncAfterFanOut(ana, 1);

    notifications.tapNotification(notifications.shownNotifications[0]);

    expect(await app.findByText(BOOK_FIELDS.title)).toBeOnTheScreen();
  });

  test('opens the thread for a reply', async () => {
    const phones = await createConversationPhones();
    const app = renderApp(phones.ana);
    await app.findByRole('tab', { name: 'Library' });
    const [notification] = await receiveReply(phones);

    phones.ana.device.notifications.tapNotification(notification);

    expect(await app.findByLabelText('Noor: On Thursday.')).toBeOnTheScreen();
  });
});

test('reading a thread dismisses its notification', async () => {
  const phones = await createConversationPhones();
  const [notification] = await receiveReply(phones);

  await openThread(renderApp(phones.ana), 'Noor');

  await waitFor(() =>
    expect(phones.ana.device.notifications.dismissedIds).toEqual([notification.id]),
  );
});

describe('a reply in the open thread', () => {
  test('raises no notification while the app is in the foreground', async () => {
    const phones = await createConversationPhones();
    await openThread(renderApp(phones.ana), 'Noor');

    expect(await receiveReply(phones)).toEqual([]);
  });

  test('raises a notification while the app is in the background', async () => {
    const phones = await createConversationPhones();
    await openThread(renderApp(phones.ana), 'Noor');
    act(() => phones.ana.device.appState.setActive(false));

    expect(await receiveReply(phones)).toMatchObject([{ body: 'On Thursday.' }]);
  });
});
