import isEqual from 'fast-deep-equal';

import { editRow, markPending, omitLocalFields } from './rows';

/** For each table whose rows can have a photo, the field that holds its URL once uploaded. */
export const PHOTO_URL_FIELDS = { items: 'imageUrl', profile: 'avatarUrl' };

/** Gives the row the photo at `localImagePath`, or removes its photo when that is null. */
export function replacePhoto(tableName, row, localImagePath) {
  if (localImagePath) return markPending(row, { localImagePath, hasPendingPhoto: true });

  const editedRow = editRow(row, { [PHOTO_URL_FIELDS[tableName]]: null });
  return markPending(editedRow, { localImagePath: null, hasPendingPhoto: false });
}

/**
 * Whether the next step of a pending row is its upload, and not its push. An edit, which may make
 * the row private, goes first, unless it would show followers the photo that is being replaced.
 */
export function isAwaitingUpload(row) {
  if (!row.hasPendingPhoto || row.deletedAt) return false;
  if (!row.baseRow) return true;
  const isBecomingVisible = row.baseRow.isPrivate && !row.isPrivate;
  return isBecomingVisible || isEqual(omitLocalFields(row), row.baseRow);
}

export function applyUploadedPhoto(tableName, row, photoUrl) {
  return { ...editRow(row, { [PHOTO_URL_FIELDS[tableName]]: photoUrl }), hasPendingPhoto: false };
}
