import { waitForRow } from './phones';
import { joinIds } from '../../functions/shared/documentIds';
import { followPerson } from '../../src/store/relations';

/** Returns the profile of the user of `otherPhone`, as `phone` reads it from the server. */
export function fetchPerson(phone, otherPhone) {
  return phone.account.backend.fetchRow('users', otherPhone.user.userId);
}

/** Resolves once the server has the follow and both phones have synced. */
export async function followAndSync(followerPhone, followeePhone) {
  const followId = joinIds(followerPhone.user.userId, followeePhone.user.userId);
  await followPerson(followerPhone.account, await fetchPerson(followerPhone, followeePhone));
  await waitForRow(followerPhone, 'follows', followId, (follow) => follow.syncState === 'synced');
  await Promise.all([followerPhone, followeePhone].map((phone) => phone.account.sync.syncNow()));
}
