import { blockPerson } from '../../../src/store/relations';
import { createFollowingPhones, recordReports } from '../../support/circle';
import { pushNote } from '../../support/conversations';
import { fetchPerson } from '../../support/follows';
import { openProfileLink } from '../../support/profileLinks';
import { renderTab } from '../../support/renderApp';
import { waitUntil } from '../../support/waitUntil';

async function openPersonReport() {
  const { ana, noor } = await createFollowingPhones();
  const app = await openProfileLink(ana, noor.user.handle);
  await app.pressButton('More');
  await app.pressButton('Report this person');
  return { ana, noor, app };
}

test('blocks a person from their profile', async () => {
  const { ana, noor } = await createFollowingPhones();
  const app = await openProfileLink(noor, ana.user.handle);

  await app.pressButton('More');
  await app.pressButton(`Block @${ana.user.handle}`);
  await app.pressButton('Block');

  expect(await app.findByText(`You blocked @${ana.user.handle}.`)).toBeOnTheScreen();
});

test('unblocks a person from Blocked people', async () => {
  const { ana, noor } = await createFollowingPhones();
  await blockPerson(noor.account, await fetchPerson(noor, ana));
  const app = await renderTab(noor, 'Profile');
  await app.pressButton('Blocked people');

  await app.pressButton(`Unblock @${ana.user.handle}`);
  await app.pressButton('Unblock');

  expect(await app.findByText('You haven’t blocked anyone.')).toBeOnTheScreen();
});

test('a follow that a block refuses fails without naming the block', async () => {
  const { ana, noor } = await createFollowingPhones();
  await blockPerson(noor.account, await fetchPerson(noor, ana));
  await waitUntil(async () => (await noor.account.backend.countRows('followers', noor.user)) === 0);
  const app = await openProfileLink(ana, noor.user.handle);

  await app.pressButton('Follow');

  expect(
    await app.findByText(`You can’t follow @${noor.user.handle} right now.`),
  ).toBeOnTheScreen();
});

test('reports a person with a reason and details', async () => {
  const { ana, noor, app } = await openPersonReport();
  const reports = recordReports(ana);

  await app.pressControl('radio', 'Spam or a scam');
  await app.enterText('Details (optional)', 'Sells watches.');
  await app.pressButton('Send report');

  await app.findByText('Report sent. Thank you.');
  expect(reports).toEqual([
    { targetType: 'person', targetId: noor.user.userId, reason: 'spam', details: 'Sells watches.' },
  ]);
});

test('a report needs a reason', async () => {
  const { app } = await openPersonReport();

  await app.pressButton('Send report');

  expect(await app.findByText('Choose a reason.')).toBeOnTheScreen();
});

test('a report that cannot be sent keeps its text', async () => {
  const { ana, app } = await openPersonReport();
  await app.pressControl('radio', 'Something else');
  await app.enterText('Details (optional)', 'Sells watches.');
  ana.device.network.setConnected(false);

  await app.pressButton('Send report');

  expect(await app.findByText(/Can’t reach Findling/)).toBeOnTheScreen();
  expect(app.getByLabelText('Details (optional)')).toHaveDisplayValue('Sells watches.');
});

test('reports a note from Circle', async () => {
  const { ana, noor } = await createFollowingPhones({ isLive: true });
  const note = await pushNote(noor);
  const reports = recordReports(ana);
  const app = await renderTab(ana, 'Circle');

  await app.pressButton('Note options');
  await app.pressButton('Report this note');
  await app.pressControl('radio', 'Harassment or hate');
  await app.pressButton('Send report');

  await app.findByText('Report sent. Thank you.');
  expect(reports).toMatchObject([{ targetType: 'note', targetId: note.id, reason: 'harassment' }]);
});
