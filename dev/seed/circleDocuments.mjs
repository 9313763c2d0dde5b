import { NOTES } from './data/notes.mjs';
import {
  buildCreationTimestamps,
  buildEditableTimestamps,
  createSeedId,
  getItemId,
} from './documentFields.mjs';
import { joinIds } from '../../functions/shared/documentIds.js';

const ACCOUNT_AGE = { days: 200 };
const FOLLOW_AGE = { days: 180 };

function buildFollowDocument(now, followerId, followeeId) {
  return {
    path: `follows/${joinIds(followerId, followeeId)}`,
    data: { followerId, followeeId, ...buildCreationTimestamps(now, FOLLOW_AGE) },
  };
}

function buildPersonDocuments({ people, now }, person) {
  const { userId, handle, displayName, avatarArtwork, follows } = person;
  return [
    {
      path: `users/${userId}`,
      data: { handle, displayName, avatarUrl: null, ...buildEditableTimestamps(now, ACCOUNT_AGE) },
      image: { fieldName: 'avatarUrl', ownerId: userId, artwork: avatarArtwork },
    },
    { path: `handles/${handle}`, data: { userId } },
    ...follows.map((followee) => buildFollowDocument(now, userId, people[followee].userId)),
  ];
}

function buildConversationDocuments({ people, now }, { noteId, noteAuthorId, replierId }, replies) {
  const path = `conversations/${joinIds(noteId, replierId)}`;
  const messages = replies.map(([sender, age, body], index) => ({
    id: createSeedId(path, index),
    data: { senderId: people[sender].userId, body, ...buildCreationTimestamps(now, age) },
  }));
  const { senderId, body, serverCreatedAt } = messages.at(-1).data;
  const conversation = {
    noteId,
    noteAuthorId,
    replierId,
    memberIds: [noteAuthorId, replierId],
    lastMessage: { id: messages.at(-1).id, senderId, body, serverCreatedAt },
    createdAt: messages[0].data.createdAt,
    serverCreatedAt: messages[0].data.serverCreatedAt,
    serverUpdatedAt: serverCreatedAt,
  };
  return [
    { path, data: conversation },
    ...messages.map(({ id, data }) => ({ path: `${path}/messages/${id}`, data })),
  ];
}

function buildNoteDocuments(context, { author, age, itemTitle, body, replies }) {
  const authorId = context.people[author].userId;
  const noteId = createSeedId(authorId, 'note', body);
  const itemId = itemTitle ? getItemId(authorId, itemTitle) : null;
  const timestamps = buildEditableTimestamps(context.now, age);
  return [
    { path: `notes/${noteId}`, data: { authorId, body, itemId, ...timestamps, deletedAt: null } },
    ...Object.entries(replies).flatMap(([replier, messages]) => {
      const members = { noteId, noteAuthorId: authorId, replierId: context.people[replier].userId };
      return buildConversationDocuments(context, members, messages);
    }),
  ];
}

export function buildCircleDocuments(context) {
  return [
    ...Object.values(context.people).flatMap((person) => buildPersonDocuments(context, person)),
    ...NOTES.flatMap((note) => buildNoteDocuments(context, note)),
  ];
}
