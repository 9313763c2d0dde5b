import memoizeOne from 'memoize-one';

import { getFolloweeCursorId } from './circleRows';
import { listLiveRows, memoizeByIdentity } from './selectors';
import { joinIds } from '../../functions/shared/documentIds';
import { UserFacingError } from '../domain/errors';
import { createRow, isLiveRow, markDeleted } from '../domain/rows';

export const RELATIONS_CURSOR_ID = 'relations';

const collectBlockedIds = memoizeByIdentity(
  (blockTable) => new Set(listLiveRows(blockTable).map((block) => block.blockedId)),
);

function collectUnblockedIds(userIds, blockTable) {
  return new Set(userIds.filter((userId) => !collectBlockedIds(blockTable).has(userId)));
}

const collectFolloweeIds = memoizeByIdentity((followTable) => {
  const follows = listLiveRows(followTable).filter((follow) => follow.syncState !== 'failed');
  const followeeIds = follows.map((follow) => follow.followeeId);
  return memoizeOne((blockTable) => collectUnblockedIds(followeeIds, blockTable));
});

const collectFollowerIds = memoizeByIdentity((followerTable) => {
  const followerIds = listLiveRows(followerTable).map((follow) => follow.followerId);
  return memoizeOne((blockTable) => collectUnblockedIds(followerIds, blockTable));
});

// Each of these selectors returns a Set of user ids, newest first, with unsynced changes applied.

export function selectBlockedIds(tables) {
  return collectBlockedIds(tables.blocks);
}

export function selectFolloweeIds(tables) {
  return collectFolloweeIds(tables.follows)(tables.blocks);
}

export function selectFollowerIds(tables) {
  return collectFollowerIds(tables.followers)(tables.blocks);
}

/** Returns 'self', 'blocked', 'following' or 'none'. */
export function selectRelation(tables, personId) {
  if (tables.profile.has(personId)) return 'self';
  if (selectBlockedIds(tables).has(personId)) return 'blocked';
  return selectFolloweeIds(tables).has(personId) ? 'following' : 'none';
}

export function hasPulledRelations(tables) {
  return tables.cursors.has(RELATIONS_CURSOR_ID);
}

/** Whether this phone has pulled the places and collections of everyone whom the user follows. */
export function hasPulledFollowees(tables) {
  const cursorIds = [...selectFolloweeIds(tables)].map(getFolloweeCursorId);
  return hasPulledRelations(tables) && cursorIds.every((cursorId) => tables.cursors.has(cursorId));
}

/** Also stores the profile, so that lists can name the person before the next sync. */
function putRelation(batch, tableName, fields, person) {
  const row = batch.getRow(tableName, fields.id);
  if (isLiveRow(row) && row.syncState !== 'failed') return;
  if (!batch.getRow('people', person.id)) batch.putRow('people', person);
  batch.putRow(tableName, createRow(fields));
}

export function followPerson({ database, userId }, person) {
  return database.write((batch) => {
    if (person.id === userId) throw new UserFacingError('You can’t follow yourself.');
    if (selectBlockedIds(batch.tables).has(person.id)) {
      throw new UserFacingError(`Unblock @${person.handle} to follow them.`);
    }
    const id = joinIds(userId, person.id);
    putRelation(batch, 'follows', { id, followerId: userId, followeeId: person.id }, person);
  });
}

export function unfollowPerson({ database, userId }, personId) {
  return database.write((batch) =>
    batch.updateRow('follows', joinIds(userId, personId), markDeleted),
  );
}

/** Blocks and unfollows the person. The server removes their follow of the user. */
export function blockPerson({ database, userId }, person) {
  return database.write((batch) => {
    if (person.id === userId) throw new UserFacingError('You can’t block yourself.');
    const id = joinIds(userId, person.id);
    putRelation(batch, 'blocks', { id, blockerId: userId, blockedId: person.id }, person);
    batch.updateRow('follows', id, markDeleted);
    batch.deleteRow('followers', joinIds(person.id, userId));
  });
}

export function unblockPerson({ database, userId }, personId) {
  return database.write((batch) =>
    batch.updateRow('blocks', joinIds(userId, personId), markDeleted),
  );
}
