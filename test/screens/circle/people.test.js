import { buildProfileUrl } from '../../../src/domain/deepLinks';
import {
  BOOK_FIELDS,
  createFollowingPhones,
  publishCollection,
  publishItem,
} from '../../support/circle';
import { createSignedInPhone, createSignedInPhones, createUniqueName } from '../../support/phones';
import { openProfileLink } from '../../support/profileLinks';
import { renderTab } from '../../support/renderApp';
import { waitUntil } from '../../support/waitUntil';

async function searchPeople(phone, query) {
  const app = await renderTab(phone, 'Circle');
  await app.pressButton('Find people');
  await app.enterText('Search by handle', query);
  return app;
}

describe('Find people', () => {
  test('accepts a prefix with @ and capitals', async () => {
    const [ana, noor] = await createSignedInPhones(['Ana', 'Noor']);

    const app = await searchPeople(ana, `@${noor.user.handle.slice(0, -1).toUpperCase()}`);

    expect(
      await app.findByRole('button', { name: `Noor, @${noor.user.handle}` }),
    ).toBeOnTheScreen();
  });

  test('opens the profile of a result', async () => {
    const [ana, noor] = await createSignedInPhones(['Ana', 'Noor']);
    const app = await searchPeople(ana, noor.user.handle);

    await app.pressButton(`Noor, @${noor.user.handle}`);

    expect(await app.findByText('Collections are for followers.')).toBeOnTheScreen();
  });

  test('suggests following a follower back', async () => {
    const { ana, noor } = await createFollowingPhones();

    const app = await searchPeople(noor, '');

    expect(
      await app.findByRole('button', { name: `Follow @${ana.user.handle}` }),
    ).toBeOnTheScreen();
  });

  test('finds nobody for text that cannot start a handle', async () => {
    const app = await searchPeople(await createSignedInPhone(), 'a/b c');

    expect(await app.findByText('No handle starts like that.')).toBeOnTheScreen();
  });

  test('repeats a failed search once the phone is back online', async () => {
    const [ana, noor] = await createSignedInPhones(['Ana', 'Noor']);
    ana.device.network.setConnected(false);
    const app = await searchPeople(ana, noor.user.handle);
    await app.findByRole('button', { name: 'Try again' });

    ana.device.network.setConnected(true);

    expect(await app.findByText('Noor')).toBeOnTheScreen();
  });
});

describe('a profile', () => {
  test('asks for notification permission at the first follow', async () => {
    const [ana, noor] = await createSignedInPhones(['Ana', 'Noor']);
    const { permissionState } = ana.device.notifications;
    const app = await openProfileLink(ana, noor.user.handle);
    expect(permissionState.promptCount).toBe(0);

    await app.pressButton('Follow');

    expect(await waitUntil(() => permissionState.promptCount)).toBe(1);
  });

  test('hides the collections after an unfollow', async () => {
    const { ana, noor } = await createFollowingPhones();
    await publishCollection(noor);
    const app = await openProfileLink(ana, noor.user.handle);
    await app.findByText('Short novels');

    await app.pressButton('Unfollow');
    await app.findByText(`Unfollow @${noor.user.handle}?`);
    await app.pressButton('Unfollow');

    expect(await app.findByRole('button', { name: 'Follow' })).toBeOnTheScreen();
    expect(app.queryByText('Short novels')).toBeNull();
  });

  test('of the user has no Follow button', async () => {
    const ana = await createSignedInPhone();

    const app = await openProfileLink(ana, ana.user.handle);

    expect(await app.findByRole('button', { name: 'Share my profile' })).toBeOnTheScreen();
    expect(app.queryByRole('button', { name: 'Follow' })).toBeNull();
  });

  test('of a followed person opens offline', async () => {
    const { ana, noor } = await createFollowingPhones();
    ana.device.network.setConnected(false);

    const app = await openProfileLink(ana, noor.user.handle);

    expect(await app.findByRole('heading', { name: 'Noor' })).toBeOnTheScreen();
  });

  test.each([
    ['unclaimed', createUniqueName('nobody')],
    ['reserved by Firestore', '__name__'],
  ])('is not found for a handle that is %s', async (description, handle) => {
    const app = await openProfileLink(await createSignedInPhone(), handle);

    expect(await app.findByText('Nobody here by that handle.')).toBeOnTheScreen();
  });
});

describe('a followed person’s collection', () => {
  async function openCollection() {
    const { ana, noor } = await createFollowingPhones();
    const items = [
      await publishItem(noor, { kind: 'book', title: 'Diary', isPrivate: true }),
      await publishItem(noor, { ...BOOK_FIELDS, isImported: true }),
    ];
    await publishCollection(noor, { items, isImported: true });
    const app = await openProfileLink(ana, noor.user.handle);
    await app.pressButton('Short novels');
    return { ana, noor, app };
  }

  test('neither lists nor counts a private entry', async () => {
    const { app } = await openCollection();

    expect(await app.findByText(BOOK_FIELDS.title)).toBeOnTheScreen();
    expect(app.getByText('1 save')).toBeOnTheScreen();
    expect(app.queryByText('Diary')).toBeNull();
  });

  test('saves an entry with its credit', async () => {
    const { ana, noor, app } = await openCollection();

    await app.pressButton('Save to my library');

    await app.findByText('In your library');
    expect([...ana.getTables().items.values()]).toMatchObject([{ originUserId: noor.user.userId }]);
  });
});

test('the followers list names who follows the user', async () => {
  const { ana, noor } = await createFollowingPhones();
  const app = await renderTab(noor, 'Profile');
  await app.pressButton('Following and followers');

  await app.pressTab('Followers');

  expect(await app.findByRole('button', { name: `Ana, @${ana.user.handle}` })).toBeOnTheScreen();
});

test('Share my profile shares the link in its QR code', async () => {
  const ana = await createSignedInPhone();
  const profileUrl = buildProfileUrl(ana.user.handle);
  const app = await renderTab(ana, 'Profile');
  await app.pressButton('Share my profile');

  await app.pressButton('Share');

  expect(app.getByLabelText(`QR code for ${profileUrl}`)).toBeOnTheScreen();
  expect(ana.device.shares.sharedTexts).toEqual([expect.stringContaining(profileUrl)]);
});
