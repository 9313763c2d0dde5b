/**
 * The cursor holds server times. Nothing up to `startTime` is new to this phone. A feed row has been
 * handled if it is not after `since`, or if it is in `handledRows`.
 */
export const NOTIFICATION_CURSOR_ID = 'notifications';

/** Triggers run in any order, so a feed row can arrive this much later than a newer one. */
const MAX_TRIGGER_DELAY_MS = 10 * 60 * 1000;

/** Takes the start time from the server's newest rows, because the phone's clock may be wrong. */
export async function fetchInitialCursor({ backend, connection, userId }) {
  const [[feedRow], [conversation]] = await connection.trackRequest(
    Promise.all([
      backend.fetchRows('feedRows', { userId, maxCount: 1 }),
      backend.fetchRows('conversations', { userId, maxCount: 1 }),
    ]),
  );
  const startTime = Math.max(feedRow?.serverCreatedAt ?? 0, conversation?.serverUpdatedAt ?? 0);
  return { id: NOTIFICATION_CURSOR_ID, startTime, since: startTime, handledRows: [] };
}

export function omitHandledRows(cursor, feedRows) {
  const handledIds = new Set(cursor.handledRows.map(({ id }) => id));
  return feedRows.filter((row) => row.serverCreatedAt > cursor.since && !handledIds.has(row.id));
}

export function addHandledRows(cursor, feedRows) {
  const newRows = feedRows.map(({ id, serverCreatedAt }) => ({ id, serverCreatedAt }));
  const since = Math.max(
    cursor.since,
    ...newRows.map((row) => row.serverCreatedAt - MAX_TRIGGER_DELAY_MS),
  );
  const handledRows = [...newRows, ...cursor.handledRows].filter(
    (row) => row.serverCreatedAt > since,
  );
  return { ...cursor, since, handledRows };
}
