import { parseDeepLink } from '../../../src/domain/deepLinks';
import {
  buildNoteNotifications,
  buildReplyNotifications,
  buildSaveNotifications,
} from '../../../src/domain/notifications';
import {
  addHandledRows,
  omitHandledRows,
} from '../../../src/sync/notifications/notificationCursor';

const HOUR_MS = 60 * 60 * 1000;

function buildSaveEvent(handle) {
  return { person: { handle }, source: { kind: 'film', title: 'Heat' } };
}

function buildReplyEvent(handle) {
  return { person: { handle }, conversationId: `note_${handle}`, message: { body: 'Thanks!' } };
}

describe('notification text', () => {
  test.each([
    [['noor'], '@noor saved a film'],
    [['noor', 'noor'], '@noor saved 2 things'],
    [['noor', 'teo'], '@noor and @teo saved 2 things'],
    [['noor', 'teo', 'sam'], '@noor, @teo and others saved 3 things'],
  ])('for saves by %j is "%s"', (handles, expectedTitle) => {
    expect(buildSaveNotifications(handles.map(buildSaveEvent))).toMatchObject([
      { title: expectedTitle },
    ]);
  });

  test('shortens a long note to one paragraph', () => {
    const source = { id: 'note', body: 'Go early.\n'.repeat(100) };

    const [{ body }] = buildNoteNotifications([{ person: { handle: 'noor' }, source }]);

    expect(body).toMatch(/^Go early\. Go early\..{1,160}…$/);
  });
});

describe('reply notifications', () => {
  test('open each of a few conversations', () => {
    const notifications = buildReplyNotifications(['noor', 'teo'].map(buildReplyEvent));

    expect(notifications.map(({ url }) => parseDeepLink(url).params)).toEqual([
      { conversationId: 'note_noor' },
      { conversationId: 'note_teo' },
    ]);
  });

  test('become one that opens the list for many conversations', () => {
    const notifications = buildReplyNotifications(
      ['noor', 'teo', 'sam', 'ida'].map(buildReplyEvent),
    );

    expect(notifications.map(({ url }) => parseDeepLink(url))).toEqual([{ name: 'Conversations' }]);
  });
});

describe('the notification cursor', () => {
  const handledRow = { id: 'save_a', serverCreatedAt: HOUR_MS };
  const cursor = addHandledRows({ since: 0, handledRows: [] }, [handledRow]);

  test('accepts a row whose trigger ran after that of a newer row', () => {
    const lateRow = { id: 'save_b', serverCreatedAt: HOUR_MS - 1000 };

    expect(omitHandledRows(cursor, [handledRow, lateRow])).toEqual([lateRow]);
  });

  test('omits an old row without keeping its id', () => {
    const laterCursor = addHandledRows(cursor, [{ id: 'save_b', serverCreatedAt: 2 * HOUR_MS }]);

    expect(laterCursor.handledRows).toHaveLength(1);
    expect(omitHandledRows(laterCursor, [handledRow])).toEqual([]);
  });
});
