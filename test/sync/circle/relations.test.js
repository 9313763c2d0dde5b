import { saveProfile } from '../../../src/store/profile';
import {
  blockPerson,
  followPerson,
  selectBlockedIds,
  selectFolloweeIds,
  selectFollowerIds,
  unblockPerson,
  unfollowPerson,
} from '../../../src/store/relations';
import { createFollowingPhones, recordQueryNames } from '../../support/circle';
import { fetchPerson, followAndSync } from '../../support/follows';
import { createSecondPhone, createSignedInPhone, waitUntilPushed } from '../../support/phones';
import { waitUntil } from '../../support/waitUntil';

/** Runs `action` between the server's answer to the next `follows` query and its delivery. */
async function pullFollowsDuring(phone, action) {
  phone.link.interceptRequest = async ({ methodName, args, sendRequest }) => {
    const result = await sendRequest();
    if (methodName === 'fetchRows' && args[0] === 'follows') await action();
    return result;
  };
  await phone.account.sync.workers.relations.requestRun();
}

test('a new phone restores follows', async () => {
  const { ana, noor } = await createFollowingPhones();
  const newPhone = await createSecondPhone(ana.user);

  await newPhone.runtime.syncInBackground();

  expect(selectFolloweeIds(newPhone.getTables())).toEqual(new Set([noor.user.userId]));
});

test('a new phone restores the followed profiles', async () => {
  const { ana, noor } = await createFollowingPhones();
  const newPhone = await createSecondPhone(ana.user);

  await newPhone.runtime.syncInBackground();

  expect(newPhone.getTables().people.get(noor.user.userId).displayName).toBe('Noor');
});

test('the followed person learns who follows them', async () => {
  const { ana, noor } = await createFollowingPhones();

  expect(selectFollowerIds(noor.getTables())).toEqual(new Set([ana.user.userId]));
  expect(noor.getTables().people.get(ana.user.userId).displayName).toBe('Ana');
});

test('an unchanged set of followers is not read again', async () => {
  const { noor } = await createFollowingPhones();
  const queryNames = recordQueryNames(noor);

  await noor.account.sync.syncNow();

  expect(queryNames).not.toContain('followers');
});

test('a follower who replaces another is pulled although the count is the same', async () => {
  const { ana, noor } = await createFollowingPhones();
  const theo = await createSignedInPhone({ displayName: 'Theo' });
  await unfollowPerson(ana.account, noor.user.userId);
  await waitUntilPushed(ana);

  await followAndSync(theo, noor);

  expect(selectFollowerIds(noor.getTables())).toEqual(new Set([theo.user.userId]));
});

test('an unfollow on another phone arrives at the next sync', async () => {
  const { ana, noor } = await createFollowingPhones();
  const otherPhone = await createSecondPhone(ana.user);
  await otherPhone.runtime.syncInBackground();
  await unfollowPerson(otherPhone.account, noor.user.userId);
  await waitUntilPushed(otherPhone);

  await ana.account.sync.syncNow();

  expect(ana.getTables().follows.size).toBe(0);
});

test('a late response does not remove a follow that was pushed meanwhile', async () => {
  const [ana, noor] = await Promise.all([createSignedInPhone(), createSignedInPhone()]);
  const person = await fetchPerson(ana, noor);
  await ana.account.sync.syncNow();

  await pullFollowsDuring(ana, async () => {
    await followPerson(ana.account, person);
    await waitUntilPushed(ana);
  });

  expect(selectFolloweeIds(ana.getTables())).toEqual(new Set([person.id]));
});

test('a late response does not restore a follow that was removed meanwhile', async () => {
  const { ana, noor } = await createFollowingPhones();

  await pullFollowsDuring(ana, async () => {
    await unfollowPerson(ana.account, noor.user.userId);
    await waitUntilPushed(ana);
  });

  expect(ana.getTables().follows.size).toBe(0);
});

test('an unblock and a follow made offline are pushed in that order', async () => {
  const { ana, noor } = await createFollowingPhones();
  const person = await fetchPerson(noor, ana);
  await blockPerson(noor.account, person);
  await waitUntil(async () => (await noor.account.backend.countRows('followers', noor.user)) === 0);
  noor.device.network.setConnected(false);
  await unblockPerson(noor.account, person.id);
  await followPerson(noor.account, person);

  noor.device.network.setConnected(true);
  await noor.account.sync.syncNow();

  expect(selectBlockedIds(noor.getTables()).size).toBe(0);
  expect(await noor.account.backend.countRows('follows', noor.user)).toBe(1);
});

test('a profile that was verified earlier is refreshed after an edit', async () => {
  const { ana, noor } = await createFollowingPhones();
  await ana.account.sync.syncNow();
  await saveProfile(noor.account, { handle: noor.user.handle, displayName: 'Noor Haddad' });
  await waitUntilPushed(noor);

  await ana.account.sync.syncNow();

  expect(ana.getTables().people.get(noor.user.userId).displayName).toBe('Noor Haddad');
});
