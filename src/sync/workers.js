import { createCircleWorkers } from './circle/circleWorkers';
import { createConversationWorkers } from './conversations/conversationWorkers';
import { createLinkWorker } from './linkWorker';
import { createNotificationWorker } from './notifications/notificationWorker';
import { createPhotoWorker } from './photoWorker';
import { createProfileWorker } from './profileWorker';
import { createPullWorker } from './pullWorker';
import { createPushWorker } from './pushWorker';

/**
 * A worker has `requestRun()`, which brings its part up to date, and optionally `startListening()`,
 * which keeps it so while the app is in the foreground and returns a function that stops.
 */
export function createWorkers(context) {
  const conversationWorkers = createConversationWorkers(context);
  return {
    push: createPushWorker(context),
    photos: createPhotoWorker(context),
    links: createLinkWorker(context),
    profile: createProfileWorker(context),
    items: createPullWorker(context, 'items'),
    collections: createPullWorker(context, 'collections'),
    notes: createPullWorker(context, 'notes'),
    ...createCircleWorkers(context),
    ...conversationWorkers,
    notifications: createNotificationWorker(context, conversationWorkers),
  };
}
