import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { mockNativeEvents } from './support/mockNativeEvents';
import { createNotifications } from '../../src/device/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = {
  id: 'saves',
  title: 'Ben saved Heat',
  body: 'Film',
  url: 'findling://circle',
};

function buildResponse({ date }) {
  const request = { identifier: NOTIFICATION.id, content: { data: { url: NOTIFICATION.url } } };
  return { notification: { date, request } };
}

function mockResponses({ launchResponse }) {
  Notifications.getLastNotificationResponse.mockReturnValue(launchResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  return mockNativeEvents(Notifications.addNotificationResponseReceivedListener);
}

function recordOpenedUrls() {
  const openedUrls = [];
  createNotifications().subscribeToOpens((url) => openedUrls.push(url));
  return openedUrls;
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('showing', () => {
  test('shows a silent banner in the foreground', async () => {
    createNotifications();

    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: false,
    });
  });

  test('uses the id as the identifier, so that a later notification replaces it', async () => {
    await createNotifications().showNotification(NOTIFICATION);

    const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
    expect(request.identifier).toBe(NOTIFICATION.id);
  });

  test('posts to the Android channel that it created', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await createNotifications().showNotification(NOTIFICATION);

    const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
    const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
    expect(request.trigger).toEqual({ channelId });
  });

  test('creates the Android channel before asking for permission', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await createNotifications().requestPermission();

    const [channelCallOrder] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    const [requestCallOrder] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelCallOrder).toBeLessThan(requestCallOrder);
  });
});

describe('opening', () => {
  test('reports the notification that launched the app', () => {
    mockResponses({ launchResponse: buildResponse({ date: 1 }) });

    expect(recordOpenedUrls()).toEqual([NOTIFICATION.url]);
  });

  test('does not report the launch notification to a later subscriber', () => {
    mockResponses({ launchResponse: buildResponse({ date: 1 }) });
    recordOpenedUrls();

    expect(recordOpenedUrls()).toEqual([]);
  });

  test('reports the launch notification once when it also arrives as an event', async () => {
    const emitResponse = mockResponses({ launchResponse: buildResponse({ date: 1 }) });
    const openedUrls = recordOpenedUrls();

    await emitResponse(buildResponse({ date: 1 }));

    expect(openedUrls).toHaveLength(1);
  });

  test('reports a later notification that reuses the id', async () => {
    const emitResponse = mockResponses({ launchResponse: buildResponse({ date: 1 }) });
    const openedUrls = recordOpenedUrls();

    await emitResponse(buildResponse({ date: 2 }));

    expect(openedUrls).toHaveLength(2);
  });
});
