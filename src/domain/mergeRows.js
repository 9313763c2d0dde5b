import isEqual from 'fast-deep-equal';

import { EMPTY_ITEM_CONTENT } from './items';
import { PHOTO_URL_FIELDS } from './photos';
import { omitLocalFields } from './rows';
import { COLLECTION_MAX_ENTRIES } from '../../functions/shared/limits';

/** The content that a deleted row loses on the server. */
const TOMBSTONE_FIELDS = {
  items: EMPTY_ITEM_CONTENT,
  collections: { title: null, description: null, itemIds: [], lastAddedItemId: null },
  notes: { body: null, itemId: null },
};

/** This phone decides on the entries it added or removed, and the server on all the others. */
function mergeItemIds({ localRow, remoteRow, preferredOrder }) {
  const editedIds = new Set(localRow.editedItemIds);
  const memberIds = new Set([
    ...remoteRow.itemIds.filter((itemId) => !editedIds.has(itemId)),
    ...localRow.itemIds.filter((itemId) => editedIds.has(itemId)),
  ]);
  return [...new Set([...preferredOrder, ...memberIds])].filter((itemId) => memberIds.has(itemId));
}

function mergeFields(localRow, remoteRow) {
  const mergedRow = { ...remoteRow, editedAt: { ...remoteRow.editedAt } };
  for (const [field, editTime] of Object.entries(localRow.editedAt)) {
    if (editTime <= (remoteRow.editedAt[field] ?? 0)) continue;
    mergedRow[field] = localRow[field];
    mergedRow.editedAt[field] = editTime;
    mergedRow.updatedAt = Math.max(localRow.updatedAt, remoteRow.updatedAt);
  }
  if (mergedRow.itemIds) {
    mergedRow.itemIds = mergeItemIds({ localRow, remoteRow, preferredOrder: mergedRow.itemIds });
  }
  return mergedRow;
}

/** The server refuses a collection above its limit, so the edit that hides one is sent alone. */
function isolatePrivacyEdit(mergedRow, remoteRow) {
  const { itemIds, visibility, editedAt } = mergedRow;
  const isBecomingPrivate = visibility === 'private' && remoteRow?.visibility === 'followers';
  if (!isBecomingPrivate || itemIds.length <= COLLECTION_MAX_ENTRIES) return mergedRow;
  return {
    ...remoteRow,
    visibility,
    editedAt: { ...remoteRow.editedAt, visibility: editedAt.visibility },
  };
}

/**
 * Returns what the server should hold, given an unsynced row and the server's copy (or null).
 * Each field takes its latest edit, and no edit revives a tombstone. Merging twice changes nothing,
 * so a push whose reply was lost can be repeated.
 */
export function mergeRows({ tableName, localRow, remoteRow }) {
  if (remoteRow?.deletedAt) return remoteRow;

  const mergedRow = remoteRow ? mergeFields(localRow, remoteRow) : omitLocalFields(localRow);
  if (!localRow.deletedAt) return isolatePrivacyEdit(mergedRow, remoteRow);
  return { ...mergedRow, ...TOMBSTONE_FIELDS[tableName], deletedAt: localRow.deletedAt };
}

/** Returns the photo fields to keep. The local file is stale once the photo changed elsewhere. */
function keepLocalPhoto(tableName, localRow, nextRow) {
  if (!localRow?.localImagePath) return {};

  const { localImagePath, hasPendingPhoto } = localRow;
  if (hasPendingPhoto) return { localImagePath, hasPendingPhoto };
  const urlField = PHOTO_URL_FIELDS[tableName];
  return localRow[urlField] === nextRow[urlField] ? { localImagePath } : {};
}

/** Returns what the phone should hold after a push or a pull has shown it `remoteRow`. */
export function reconcileRow({ tableName, localRow, remoteRow }) {
  if (remoteRow.deletedAt) return { ...remoteRow, syncState: 'synced' };

  const syncedRow = {
    ...remoteRow,
    ...keepLocalPhoto(tableName, localRow, remoteRow),
    syncState: 'synced',
  };
  if (!localRow || localRow.syncState === 'synced') return syncedRow;

  const mergedRow = mergeFields(localRow, remoteRow);
  if (localRow.deletedAt) mergedRow.deletedAt = localRow.deletedAt;
  if (!localRow.hasPendingPhoto && isEqual(mergedRow, remoteRow)) return syncedRow;

  const { syncState, failureCount, editedItemIds } = localRow;
  return {
    ...mergedRow,
    ...keepLocalPhoto(tableName, localRow, mergedRow),
    syncState,
    failureCount,
    editedItemIds,
    baseRow: remoteRow,
  };
}
