// Each builder takes events, newest first, and returns the `{ id, title, body, url }` notifications
// for them. A notification replaces the one with the same id in the notification centre.
import { buildConversationUrl, CIRCLE_URL, CONVERSATIONS_URL } from './deepLinks';
import { collapseWhitespace, shortenText } from '../../functions/shared/text';

const BODY_MAX_LENGTH = 178;
const MAX_SEPARATE_CONVERSATION_COUNT = 3;

/** Returns "@noor", "@noor and @teo" or "@noor, @teo and others". */
function formatSenders(events) {
  const [first, second, ...others] = new Set(events.map(({ person }) => `@${person.handle}`));
  if (others.length > 0) return `${first}, ${second} and others`;
  return second ? `${first} and ${second}` : first;
}

function formatBody(texts) {
  return shortenText(collapseWhitespace(texts.join(' · ')), BODY_MAX_LENGTH);
}

/** An event is `{ person, source }`, where `source` is the saved item. */
export function buildSaveNotifications(events) {
  const savedText = events.length === 1 ? `a ${events[0].source.kind}` : `${events.length} things`;
  return [
    {
      id: 'saves',
      title: `${formatSenders(events)} saved ${savedText}`,
      body: formatBody(events.map(({ source }) => source.title)),
      url: CIRCLE_URL,
    },
  ];
}

/** An event is `{ person, source }`, where `source` is the note. */
export function buildNoteNotifications(events) {
  return [
    {
      id: `notes_${events[0].source.id}`,
      title: `${formatSenders(events)} wrote ${events.length === 1 ? 'a note' : `${events.length} notes`}`,
      body: formatBody(events.map(({ source }) => source.body)),
      url: CIRCLE_URL,
    },
  ];
}

export function getReplyNotificationId(conversationId) {
  return `conversation_${conversationId}`;
}

/** An event is `{ person, conversationId, message }`, with one event for each conversation. */
export function buildReplyNotifications(events) {
  if (events.length > MAX_SEPARATE_CONVERSATION_COUNT) {
    return [
      {
        id: 'replies',
        title: `${formatSenders(events)} replied`,
        body: formatBody(events.map(({ message }) => message.body)),
        url: CONVERSATIONS_URL,
      },
    ];
  }
  return events.map(({ person, conversationId, message }) => ({
    id: getReplyNotificationId(conversationId),
    title: `@${person.handle} replied`,
    body: formatBody([message.body]),
    url: buildConversationUrl(conversationId),
  }));
}
