import { selectValue, writeValue } from './values';

const NOTIFICATION_PROMPT_KEY = 'hasPromptedForNotifications';

/** Asks for notification permission, unless the app has already asked this account on this phone. */
export async function promptForNotifications({ database, device }) {
  if (selectValue(database.getTables(), NOTIFICATION_PROMPT_KEY)) return;

  await writeValue(database, NOTIFICATION_PROMPT_KEY, true);
  await device.notifications.requestPermission();
}
