import { editRow, markPending } from './rows';

/** For each table whose rows can have a photo, the field that holds its URL once uploaded. */
export const PHOTO_URL_FIELDS = { items: 'imageUrl', profile: 'avatarUrl' };

/** Gives the row the photo at `localImagePath`, or removes its photo when that is null. */
export function replacePhoto(tableName, row, localImagePath) {
  if (localImagePath) return markPending(row, { localImagePath, hasPendingPhoto: true });

  const editedRow = editRow(row, { [PHOTO_URL_FIELDS[tableName]]: null });
  return markPending(editedRow, { localImagePath: null, hasPendingPhoto: false });
}

export function applyUploadedPhoto(tableName, row, photoUrl) {
  return { ...editRow(row, { [PHOTO_URL_FIELDS[tableName]]: photoUrl }), hasPendingPhoto: false };
}
