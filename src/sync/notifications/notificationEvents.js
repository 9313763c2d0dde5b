// What has reached the phone since the last notification.
import { omitHandledRows } from './notificationCursor';
import { joinIds } from '../../../functions/shared/documentIds';
import { CIRCLE_PAGE_SIZE } from '../../../functions/shared/limits';
import { selectConversationSummaries } from '../../store/conversations';
import { selectFeedRows, selectFeedSource } from '../../store/feed';

/** Only the first page counts: the older ones arrive because the user scrolls to them. */
export function listFeedEvents(tables, cursor) {
  const feedRows = selectFeedRows(tables)
    .slice(0, CIRCLE_PAGE_SIZE)
    .filter(({ type }) => type !== 'collection');
  return omitHandledRows(cursor, feedRows).map((feedRow) => ({
    type: feedRow.type,
    person: tables.people.get(feedRow.actorId),
    source: selectFeedSource(tables, feedRow),
    feedRow,
  }));
}

/** Returns the latest unread reply of each conversation, once its sender's profile is stored. */
export function listReplyEvents(tables, { startTime }, userId) {
  return selectConversationSummaries(tables, userId)
    .filter(({ isUnread, personId }) => isUnread && tables.people.has(personId))
    .filter(
      ({ conversation, latestReply }) =>
        latestReply.serverCreatedAt > Math.max(startTime, conversation.notifiedUntil ?? 0),
    )
    .map(({ conversation, latestReply, personId }) => ({
      type: 'reply',
      person: tables.people.get(personId),
      conversationId: conversation.id,
      message: latestReply,
    }));
}

/** Returns `events` without the saves that are older than the follow that delivered them. */
export async function omitBackfilledSaves({ backend, connection, userId }, events) {
  const actorIds = new Set(
    events.filter(({ type }) => type === 'save').map(({ person }) => person.id),
  );
  // The phone's own copy of a follow has no server time.
  const follows = await Promise.all(
    [...actorIds].map((actorId) =>
      connection.trackRequest(backend.fetchRow('follows', joinIds(userId, actorId))),
    ),
  );
  const followTimesByActorId = new Map(
    follows.filter(Boolean).map((follow) => [follow.followeeId, follow.serverCreatedAt]),
  );
  return events.filter(
    ({ type, feedRow }) =>
      type !== 'save' || feedRow.serverCreatedAt >= followTimesByActorId.get(feedRow.actorId),
  );
}
