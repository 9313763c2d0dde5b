import { openConversation } from '../../../src/store/conversations';
import { sendMessage } from '../../../src/store/messages';
import { unfollowPerson } from '../../../src/store/relations';
import { createFollowingPhones, publishDeletion, syncAfterFanOut } from '../../support/circle';
import { pushNote } from '../../support/conversations';
import { waitUntilPushed } from '../../support/phones';

async function replyAndUnfollow() {
  const { ana, noor } = await createFollowingPhones();
  const note = await pushNote(noor);
  await syncAfterFanOut(ana, 1);
  await sendMessage(ana.account, await openConversation(ana.account, note), 'Thanks!');
  await waitUntilPushed(ana);
  await unfollowPerson(ana.account, noor.user.userId);
  await ana.account.sync.syncNow();
  return { ana, noor, note };
}

test('a note that the user replied to stays after an unfollow', async () => {
  const { ana, note } = await replyAndUnfollow();

  expect(ana.getTables().circleNotes.get(note.id).body).toBe(note.body);
});

test('a replied note outside the feed leaves the phone once it is deleted', async () => {
  const { ana, noor, note } = await replyAndUnfollow();
  await publishDeletion(noor, 'notes', note);

  await ana.account.sync.syncNow();

  expect(ana.getTables().circleNotes.has(note.id)).toBe(false);
});
