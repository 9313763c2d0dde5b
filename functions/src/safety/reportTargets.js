// Each reader returns `{ path, ownerId, snapshot }`, or null unless the reporter can read the target.
// A snapshot holds content only: any uid in it would outlive that user's account deletion.
import { canReadItem, canReadNote, hasProfile } from '../access.js';

async function readPerson(readDocument, { targetId }) {
  const path = `users/${targetId}`;
  const profile = await readDocument(path);
  if (!profile) return null;

  const { handle, displayName, avatarUrl } = profile;
  return { path, ownerId: targetId, snapshot: { handle, displayName, avatarUrl } };
}

async function readItem(readDocument, { reporterId, targetId }) {
  const path = `items/${targetId}`;
  const item = await readDocument(path);
  if (!item || item.deletedAt !== null) return null;
  if (!(await canReadItem(readDocument, { userId: reporterId, item }))) return null;

  const { ownerId, kind, title, url, comment, imageUrl, address } = item;
  return { path, ownerId, snapshot: { kind, title, url, comment, imageUrl, address } };
}

async function readNote(readDocument, { reporterId, targetId }) {
  const path = `notes/${targetId}`;
  const note = await readDocument(path);
  if (!note || note.deletedAt !== null) return null;
  if (!(await canReadNote(readDocument, { userId: reporterId, noteId: targetId, note }))) {
    return null;
  }

  return { path, ownerId: note.authorId, snapshot: { body: note.body } };
}

async function readMessage(readDocument, { reporterId, targetId, conversationId }) {
  const conversation = await readDocument(`conversations/${conversationId}`);
  if (!conversation?.memberIds.includes(reporterId)) return null;

  const path = `conversations/${conversationId}/messages/${targetId}`;
  const message = await readDocument(path);
  // The path of a reporter's own message would hold a uid that no field of the report names.
  if (!message || message.senderId === reporterId) return null;

  return { path, ownerId: message.senderId, snapshot: { body: message.body } };
}

const TARGET_READERS = { person: readPerson, item: readItem, note: readNote, message: readMessage };

export async function readReportTarget(readDocument, report) {
  const target = await TARGET_READERS[report.targetType](readDocument, report);
  return target && (await hasProfile(readDocument, target.ownerId)) ? target : null;
}
