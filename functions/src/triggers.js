// Events arrive at least once and in any order. A handler uses `before` and `after` to decide
// whether there is work, and reads the current documents to decide what to write.
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';

import { handleDeletionMarkerWrite } from './account/deletionMarkerWrites.js';
import { handleMessageWrite } from './conversations/messageWrites.js';
import { handleCollectionWrite, handleNoteWrite } from './feed/fanOut.js';
import { handleFollowWrite } from './feed/followWrites.js';
import { handleItemWrite } from './items/itemWrites.js';
import { handleUserWrite } from './media/mediaCleanup.js';
import { handleBlockWrite } from './safety/blockWrites.js';
import { handleReportWrite } from './safety/reportWrites.js';
import { SMTP_PASSWORD } from './settings.js';

const MAX_TIMEOUT_SECONDS = 540;

/** Calls `handleWrite(firestore, { ...path parameters, before, after })` with plain fields. */
function defineTrigger(document, handleWrite, options) {
  return onDocumentWritten(
    { document, retry: true, timeoutSeconds: MAX_TIMEOUT_SECONDS, ...options },
    ({ params, data: { before, after } }) =>
      handleWrite(getFirestore(), { ...params, before: before.data(), after: after.data() }),
  );
}

export const onUserWritten = defineTrigger('users/{id}', handleUserWrite);
// Holds a photo in memory while it copies it for a re-save.
export const onItemWritten = defineTrigger('items/{id}', handleItemWrite, {
  memory: '512MiB',
  concurrency: 20,
});
export const onCollectionWritten = defineTrigger('collections/{id}', handleCollectionWrite);
export const onNoteWritten = defineTrigger('notes/{id}', handleNoteWrite);
export const onFollowWritten = defineTrigger('follows/{id}', handleFollowWrite);
export const onBlockWritten = defineTrigger('blocks/{id}', handleBlockWrite);
export const onMessageWritten = defineTrigger(
  'conversations/{conversationId}/messages/{id}',
  handleMessageWrite,
);
export const onReportWritten = defineTrigger('reports/{id}', handleReportWrite, {
  secrets: [SMTP_PASSWORD],
});
export const onDeletionMarkerWritten = defineTrigger(
  'deletionMarkers/{id}',
  handleDeletionMarkerWrite,
);
