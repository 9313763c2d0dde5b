import { putPushedRows } from './remoteRows';
import { displayNameSchema, handleSchema } from '../../functions/shared/schemas';
import { UserFacingError } from '../domain/errors';
import { replacePhoto } from '../domain/photos';
import { editRow } from '../domain/rows';
import { parseInput } from '../domain/validation';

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
 * Creates or edits the profile. Only a new handle needs the server.
 * `localImagePath` replaces the avatar, removes it when null, and keeps it when undefined.
 */
export async function saveProfile({ backend, database, userId }, { localImagePath, ...fields }) {
  const handle = parseInput(handleSchema, fields.handle);
  const displayName = parseInput(displayNameSchema, fields.displayName);

  const claimedProfiles = [];
  if (handle !== database.getTables().profile.get(userId)?.handle) {
    const claimedProfile = await backend.claimHandle({ userId, handle, displayName });
    if (!claimedProfile) throw new HandleTakenError(handle);
    claimedProfiles.push(claimedProfile);
  }

  await database.write((batch) => {
    putPushedRows(batch, 'profile', claimedProfiles);
    batch.updateRow('profile', userId, (profile) => editRow(profile, { displayName }));
    if (localImagePath !== undefined) {
      batch.updateRow('profile', userId, (profile) =>
        replacePhoto('profile', profile, localImagePath),
      );
    }
  });
}
