import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { parsePermission } from './permission';

const CHANNEL_ID = 'circle';
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

async function ensureChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Saves, notes and replies',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function getPermission() {
  return parsePermission(await Notifications.getPermissionsAsync());
}

async function requestPermission() {
  // Android 13 shows no permission dialog until a channel exists.
  await ensureChannel();
  return parsePermission(await Notifications.requestPermissionsAsync());
}

async function showNotification({ id, title, body, url }) {
  await ensureChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { url } },
    trigger: { channelId: CHANNEL_ID },
  });
}

function subscribeToOpens(listener) {
  let lastResponseKey = null;

  function handleResponse({ notification: { date, request } }) {
    // Otherwise the next subscriber would read this response as its launch notification.
    Notifications.clearLastNotificationResponse();
    // A cold start can report the same tap as the last response and as an event.
    const responseKey = `${request.identifier}:${date}`;
    if (responseKey === lastResponseKey) return;
    lastResponseKey = responseKey;
    const url = request.content.data?.url;
    if (url) listener(url);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createNotifications() {
  // Without a handler, a notification raised in the foreground is discarded.
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  return {
    getPermission,
    requestPermission,
    showNotification,
    subscribeToOpens,
    dismissNotification: Notifications.dismissNotificationAsync,
    dismissAll: Notifications.dismissAllNotificationsAsync,
  };
}
