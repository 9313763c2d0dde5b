import {
  blockPerson,
  followPerson,
  selectRelation,
  unblockPerson,
  unfollowPerson,
} from '../../../src/store/relations';
import { openOfflineAccount } from '../../support/offlineAccount';

const NOOR = { id: 'noor', handle: 'noor' };

function getRelationToNoor(account) {
  return selectRelation(account.database.getTables(), NOOR.id);
}

test('refuses to follow oneself', async () => {
  const account = await openOfflineAccount();

  await expect(followPerson(account, { id: account.userId })).rejects.toThrow(
    'You can’t follow yourself.',
  );
});

test('refuses to follow a blocked person', async () => {
  const account = await openOfflineAccount();
  await blockPerson(account, NOOR);

  await expect(followPerson(account, NOOR)).rejects.toThrow('Unblock @noor to follow them.');
});

test('a follow replaces an unsynced unfollow', async () => {
  const account = await openOfflineAccount();
  await followPerson(account, NOOR);
  await unfollowPerson(account, NOOR.id);

  await followPerson(account, NOOR);

  expect(getRelationToNoor(account)).toBe('following');
});

test('unblocking does not restore the follow', async () => {
  const account = await openOfflineAccount();
  await followPerson(account, NOOR);
  await blockPerson(account, NOOR);

  await unblockPerson(account, NOOR.id);

  expect(getRelationToNoor(account)).toBe('none');
});
