import { addHandledRows, fetchInitialCursor, NOTIFICATION_CURSOR_ID } from './notificationCursor';
import { listFeedEvents, listReplyEvents, omitBackfilledSaves } from './notificationEvents';
import {
  buildNoteNotifications,
  buildReplyNotifications,
  buildSaveNotifications,
} from '../../domain/notifications';
import { selectPreference } from '../../store/preferences';
import { createSyncTask } from '../syncTask';
import { subscribeToTables } from '../tableChanges';

/** What arrives within this time of a first change shares its notification. */
const GROUPING_DELAY_MS = 2000;

const SOURCE_TABLE_NAMES = ['conversations', 'feedRows', 'messages', 'people'];

const EVENT_TYPES = {
  save: { preferenceName: 'shouldNotifySaves', buildNotifications: buildSaveNotifications },
  note: { preferenceName: 'shouldNotifyNotes', buildNotifications: buildNoteNotifications },
  reply: { preferenceName: 'shouldNotifyReplies', buildNotifications: buildReplyNotifications },
};

function groupIntoNotifications(events) {
  return Object.entries(EVENT_TYPES).flatMap(([type, { buildNotifications }]) => {
    const typeEvents = events.filter((event) => event.type === type);
    return typeEvents.length > 0 ? buildNotifications(typeEvents) : [];
  });
}

/** Raises local notifications for the saves, notes and replies that the other workers store. */
export function createNotificationWorker(context, { threads }) {
  const { database, device, deviceDatabase, scheduler, userId } = context;
  let isRunScheduled = false;

  async function ensureCursor() {
    const storedCursor = database.getTables().cursors.get(NOTIFICATION_CURSOR_ID);
    if (storedCursor) return storedCursor;
    const cursor = await fetchInitialCursor(context);
    await database.write((batch) => batch.putRow('cursors', cursor));
    return cursor;
  }

  function isEnabled({ type }) {
    return selectPreference(deviceDatabase.getTables(), EVENT_TYPES[type].preferenceName);
  }

  function isOnScreen({ conversationId }) {
    return conversationId === threads.getVisibleConversationId() && device.appState.isActive();
  }

  async function filterEventsToShow(events) {
    if ((await device.notifications.getPermission()) !== 'granted') return [];
    return omitBackfilledSaves(
      context,
      events.filter((event) => isEnabled(event) && !isOnScreen(event)),
    );
  }

  function markEventsHandled({ cursor, feedEvents, replyEvents }) {
    const feedRows = feedEvents.map(({ feedRow }) => feedRow);
    return database.write((batch) => {
      batch.putRow('cursors', addHandledRows(cursor, feedRows));
      for (const { conversationId, message } of replyEvents) {
        batch.updateRow('conversations', conversationId, (conversation) => ({
          ...conversation,
          notifiedUntil: message.serverCreatedAt,
        }));
      }
    });
  }

  const requestRun = createSyncTask(context, async () => {
    const cursor = await ensureCursor();
    const feedEvents = listFeedEvents(database.getTables(), cursor);
    const replyEvents = listReplyEvents(database.getTables(), cursor, userId);
    if (feedEvents.length === 0 && replyEvents.length === 0) return;

    const events = await filterEventsToShow([...feedEvents, ...replyEvents]);
    // The write comes first, so a crash in between loses a notification instead of repeating it.
    await markEventsHandled({ cursor, feedEvents, replyEvents });
    for (const notification of groupIntoNotifications(events)) {
      await device.notifications.showNotification(notification);
    }
  });

  subscribeToTables(database, SOURCE_TABLE_NAMES, () => {
    if (isRunScheduled) return;
    isRunScheduled = true;
    scheduler.scheduleCall(() => {
      isRunScheduled = false;
      requestRun();
    }, GROUPING_DELAY_MS);
  });

  return { requestRun };
}
