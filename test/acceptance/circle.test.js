import { deleteAccountCompletely } from '../support/accountDeletion';
import {
  BOOK_FIELDS,
  createFollowingPhones,
  publishCollection,
  publishItem,
} from '../support/circle';
import { followAndSync } from '../support/follows';
import { createSignedInPhone, createSignedInPhones } from '../support/phones';
import { openProfileLink } from '../support/profileLinks';
import { renderApp, renderApps } from '../support/renderApp';

async function saveFromCircle(app) {
  await app.pressTab('Circle');
  await app.pressButton('Save to my library');
  await app.findByText('In your library');
}

async function openOwnCopy(app) {
  await app.pressTab('Library');
  await app.pressButton(BOOK_FIELDS.title);
}

describe('check 5: a followed person’s save', () => {
  test('appears in Circle with no like control or count', async () => {
    const phones = await createSignedInPhones(['Ana', 'Noor']);
    const [anaApp, noorApp] = renderApps(phones);
    const { device, user } = phones[1];
    await anaApp.pressTab('Circle');
    await anaApp.pressButton('Find people');
    await anaApp.enterText('Search by handle', user.handle);
    await anaApp.pressButton(`Follow @${user.handle}`);
    await anaApp.pressButton('Back');

    await device.shares.receiveShare({
      text: 'https://www.goodreads.com/book/show/79550.The_Summer_Book',
    });
    await noorApp.pressButton('Save');

    expect(await anaApp.findByText(`@${user.handle} saved a book`)).toBeOnTheScreen();
    expect(anaApp.getByRole('button', { name: 'The Summer Book' })).toBeOnTheScreen();
    expect(anaApp.queryByRole('button', { name: /like/i })).toBeNull();
    expect(anaApp.queryByText(/^\d+$|\b\d+ (like|save|follower)s?\b/i)).toBeNull();
  });
});

describe('check 6: the first finder', () => {
  test('is credited on a re-save', async () => {
    const { ana, noor } = await createFollowingPhones({ isLive: true });
    await publishItem(noor);
    const anaApp = renderApp(ana);

    await saveFromCircle(anaApp);

    await openOwnCopy(anaApp);
    expect(await anaApp.findByText(`First found by @${noor.user.handle}`)).toBeOnTheScreen();
  });

  test('is still credited when a third person saves the re-save', async () => {
    const { ana, noor } = await createFollowingPhones({ isLive: true });
    const teo = await createSignedInPhone({ displayName: 'Teo' });
    await followAndSync(teo, ana);
    await publishItem(noor);
    const [anaApp, teoApp] = renderApps([ana, teo]);
    await saveFromCircle(anaApp);

    await saveFromCircle(teoApp);

    await openOwnCopy(teoApp);
    expect(await teoApp.findByText(`First found by @${noor.user.handle}`)).toBeOnTheScreen();
  });

  test('becomes a former member after deleting their account', async () => {
    const { ana, noor } = await createFollowingPhones({ isLive: true });
    await publishItem(noor);
    const anaApp = renderApp(ana);
    await saveFromCircle(anaApp);
    await openOwnCopy(anaApp);

    await deleteAccountCompletely(noor);

    expect(await anaApp.findByText('First found by a former member')).toBeOnTheScreen();
  });
});

describe('check 7: a private collection', () => {
  test('is not listed on its owner’s profile', async () => {
    const { ana, noor } = await createFollowingPhones({ isLive: true });
    await publishCollection(noor, { title: 'Gift ideas', visibility: 'private' });
    await publishCollection(noor, { title: 'Short novels', visibility: 'followers' });

    const anaApp = await openProfileLink(ana, noor.user.handle);

    expect(await anaApp.findByRole('button', { name: 'Short novels' })).toBeOnTheScreen();
    expect(anaApp.queryByText('Gift ideas')).toBeNull();
  });
});
