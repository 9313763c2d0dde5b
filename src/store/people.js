import { is } from 'valibot';

import { selectFolloweeIds } from './relations';
import { listLiveRows, selectPerson } from './selectors';
import { HANDLE_MAX_LENGTH } from '../../functions/shared/limits';
import { handleSchema } from '../../functions/shared/schemas';
import { isVisibleToFollowers } from '../domain/collections';

const HANDLE_PREFIX_PATTERN = new RegExp(`^[a-z0-9_]{1,${HANDLE_MAX_LENGTH}}$`);

/** Asks the server for the profiles whose handle starts with the normalized `prefix`. */
export async function searchPeople({ backend }, prefix) {
  if (!HANDLE_PREFIX_PATTERN.test(prefix)) return [];
  return backend.fetchRows('usersByHandlePrefix', { prefix });
}

/** Asks the server for a profile by `userId` or by `handle`. Resolves with null if there is none. */
export async function fetchProfile({ backend }, { userId, handle }) {
  if (userId) return backend.fetchRow('users', userId);
  if (!is(handleSchema, handle)) return null;
  const claim = await backend.fetchRow('handles', handle);
  return claim && backend.fetchRow('users', claim.userId);
}

/** Returns the profile stored on this phone for `userId` or `handle`, or undefined. */
export function selectProfile(tables, { userId, handle }) {
  if (userId) return selectPerson(tables, userId);
  const profiles = [...tables.profile.values(), ...tables.people.values()];
  return profiles.find((profile) => profile.handle === handle);
}

/** Returns the stored profiles of `userIds`, ordered by handle. */
export function listPeople(peopleTable, userIds) {
  return [...userIds]
    .map((userId) => peopleTable.get(userId))
    .filter(Boolean)
    .sort((first, second) => (first.handle < second.handle ? -1 : 1));
}

/** Returns the collections that a profile lists: none unless it is the user's or a followed one. */
export function selectSharedCollections(tables, ownerId) {
  if (tables.profile.has(ownerId)) {
    return listLiveRows(tables.collections).filter(isVisibleToFollowers);
  }
  if (!selectFolloweeIds(tables).has(ownerId)) return [];
  return listLiveRows(tables.circleCollections).filter(
    (collection) => collection.ownerId === ownerId,
  );
}
