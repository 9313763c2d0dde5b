// A row is a Firestore document plus its `id` and the fields that never leave the phone.
import isEqual from 'fast-deep-equal';

export const SYNCED_TABLE_NAMES = [
  'profile',
  'items',
  'collections',
  'notes',
  'follows',
  'blocks',
  'messages',
];

const MAX_PUSH_FAILURES = 5;

/** The edit time of a change that the app makes itself. Any edit by the user is later, and wins. */
export const AUTOMATIC_EDIT_TIME = 0;

/** Returns the row as the server knows it. */
export function omitLocalFields(row) {
  const {
    syncState,
    failureCount,
    baseRow,
    editedItemIds,
    localImagePath,
    hasPendingPhoto,
    ...remoteRow
  } = row;
  return remoteRow;
}

export function isLiveRow(row) {
  return row != null && row.deletedAt == null;
}

export function compareNewestFirst(first, second) {
  return second.createdAt - first.createdAt;
}

export function createRow(fields) {
  const now = Date.now();
  return {
    createdAt: now,
    updatedAt: now,
    editedAt: {},
    deletedAt: null,
    ...fields,
    syncState: 'pending',
  };
}

/** Queues the row for a push. `baseRow` keeps the last synced copy, which Discard restores. */
export function markPending(row, changes = {}) {
  const baseRow = row.syncState === 'synced' ? omitLocalFields(row) : row.baseRow;
  return { ...row, ...changes, baseRow, syncState: 'pending', failureCount: 0 };
}

/** Applies `changes`, and records in `editedAt` when each changed field was edited. */
export function editRow(row, changes, editTime = Date.now()) {
  const changedFields = Object.keys(changes).filter(
    (field) => !isEqual(row[field], changes[field]),
  );
  if (changedFields.length === 0) return row;

  const editedAt = { ...row.editedAt };
  for (const field of changedFields) {
    // An edit must supersede the value it replaces, even if this phone's clock is behind.
    editedAt[field] = Math.max(editTime, (editedAt[field] ?? 0) + 1);
  }
  return markPending(row, { ...changes, editedAt, updatedAt: Math.max(editTime, row.updatedAt) });
}

/** Marks the row as deleted. Its content stays on the phone until the push, for Undo. */
export function markDeleted(row) {
  return markPending(row, { deletedAt: Date.now() });
}

function isNewImport(row) {
  return Boolean(row.isImported) && !row.baseRow;
}

/** By `createdAt`, an unfollow would precede an earlier first reply, which needs that follow. */
function getQueueTime(row) {
  const isUnfollow = !isLiveRow(row) && 'followeeId' in row;
  return isUnfollow ? row.deletedAt : row.createdAt;
}

/** Oldest first, with imported rows last so that they never delay today's save. */
export function comparePushOrder(first, second) {
  return isNewImport(first) - isNewImport(second) || getQueueTime(first) - getQueueTime(second);
}

export function recordPushFailure(row) {
  const failureCount = (row.failureCount ?? 0) + 1;
  return {
    ...row,
    failureCount,
    syncState: failureCount < MAX_PUSH_FAILURES ? 'pending' : 'failed',
  };
}
