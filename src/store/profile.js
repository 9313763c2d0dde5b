import { putPushedRows } from './remoteRows';
import { displayNameSchema, handleSchema } from '../../functions/shared/schemas';
import { UserFacingError } from '../domain/errors';
import { replacePhoto } from '../domain/photos';
import { editRow } from '../domain/rows';
import { parseFields } from '../domain/validation';

const PROFILE_SCHEMAS = { handle: handleSchema, displayName: displayNameSchema };

export class HandleTakenError extends UserFacingError {
  constructor(handle) {
    super(`@${handle} is taken. Try another.`);
  }
}

/** Asks the server whether a normalized `handle` is unclaimed or already the user's. */
export async function isHandleAvailable({ backend, userId }, handle) {
  const claim = await backend.fetchRow('handles', handle);
  return claim === null || claim.userId === userId;
}

/**
 * Creates the profile, or edits the fields that are given. Only `handle` needs the server.
 * `avatarUri` is a picked photo, or null to remove the avatar.
 */
export async function saveProfile({ backend, database, device, userId }, { avatarUri, ...fields }) {
  const { handle, displayName } = parseFields(PROFILE_SCHEMAS, fields);

  function updateProfile(getNextProfile) {
    return database.write((batch) => batch.updateRow('profile', userId, getNextProfile));
  }

  if (handle) {
    const claimedProfile = await backend.claimHandle({ userId, handle, displayName });
    if (!claimedProfile) throw new HandleTakenError(handle);
    await database.write((batch) => putPushedRows(batch, 'profile', [claimedProfile]));
  }
  if (displayName) await updateProfile((profile) => editRow(profile, { displayName }));
  if (avatarUri !== undefined) {
    const localImagePath = avatarUri && (await device.photos.storePhoto(avatarUri));
    await updateProfile((profile) => replacePhoto('profile', profile, localImagePath));
  }
}
