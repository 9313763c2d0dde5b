import { getCollection, listEntryTitles } from '../../support/collectionData';
import { openCollectionDetail } from '../../support/collectionScreens';
import { listPrivateTitles } from '../../support/localRows';
import { waitUntil } from '../../support/waitUntil';

const entryTitles = ['Heat', 'Rififi', 'Thief'];
const privateTitles = ['Rififi', 'Thief'];

describe('private saves enter a collection that followers can see', () => {
  async function addPrivateItems() {
    const context = await openCollectionDetail({
      visibility: 'followers',
      otherTitles: privateTitles,
      privateTitles,
    });
    await context.app.pressButton('Add saves');
    for (const title of privateTitles) await context.app.pressControl('checkbox', title);
    await context.app.pressButton('Add 2 saves');
    await context.app.findByText(/^2 saves are private/);
    return context;
  }

  test('one "Show to followers" makes all of them visible', async () => {
    const { app, account } = await addPrivateItems();

    await app.pressButton('Show to followers');

    await app.findByRole('heading', { name: '2 saves' });
    expect(listPrivateTitles(account)).toEqual([]);
  });

  test('"Keep private" adds them as hidden entries', async () => {
    const { app } = await addPrivateItems();

    await app.pressButton('Keep private');

    expect(await app.findByText('2 saves · 2 hidden from followers')).toBeOnTheScreen();
    expect(await app.findAllByText('Only you')).toHaveLength(2);
  });

  test('"Cancel" changes nothing', async () => {
    const { app, account, collection } = await addPrivateItems();

    await app.pressButton('Cancel');

    await app.findByRole('button', { name: 'Add 2 saves', disabled: false });
    expect(listEntryTitles(account, collection.id)).toEqual([]);
    expect(listPrivateTitles(account)).toEqual(privateTitles);
  });
});

describe('a collection with private saves becomes visible', () => {
  async function submitVisibility() {
    const context = await openCollectionDetail({ entryTitles, privateTitles });
    await context.app.pressButton('More');
    await context.app.pressButton('Edit collection');
    await context.app.pressControl('radio', 'Followers');
    await context.app.pressButton('Save changes');
    return context;
  }

  test.each([
    ['Show to followers', []],
    ['Keep private', privateTitles],
  ])('"%s" leaves %j private', async (buttonName, expectedTitles) => {
    const { app, account } = await submitVisibility();

    await app.pressButton(buttonName);

    await app.findByText(/^Visible to followers/);
    expect(listPrivateTitles(account)).toEqual(expectedTitles);
  });

  test('"Cancel" keeps the collection private', async () => {
    const { app, account, collection } = await submitVisibility();

    await app.pressButton('Cancel');

    await app.findByRole('button', { name: 'Save changes', disabled: false });
    expect(getCollection(account, collection.id).visibility).toBe('private');
  });
});

describe('hidden entries', () => {
  const fields = { entryTitles, privateTitles, visibility: 'followers' };

  test('renaming the collection does not ask again', async () => {
    const { app } = await openCollectionDetail(fields);

    await app.pressButton('More');
    await app.pressButton('Edit collection');
    await app.enterText('Collection title', 'Capers');
    await app.pressButton('Save changes');

    expect(await app.findByRole('heading', { name: 'Capers' })).toBeOnTheScreen();
  });

  test('the menu of one entry shows it to followers', async () => {
    const { app } = await openCollectionDetail(fields);

    await app.pressButton('Move or remove Thief');
    await app.pressButton('Show to followers');

    expect(await app.findByText('3 saves · 1 hidden from followers')).toBeOnTheScreen();
  });
});

describe('sharing as text', () => {
  function waitForSharedText(phone) {
    return waitUntil(() => phone.device.shares.sharedTexts[0]);
  }

  test('asks nothing when no save is private', async () => {
    const { app, phone } = await openCollectionDetail({ entryTitles });

    await app.pressButton('Share as text');

    expect(await waitForSharedText(phone)).toBe('Heists\n\n1. Heat\n\n2. Rififi\n\n3. Thief');
  });

  test.each([
    ['Leave out private saves', 'Heists\n\n1. Heat'],
    ['Include private saves', 'Heists\n\n1. Heat\n\n2. Rififi\n\n3. Thief'],
  ])('"%s" shares %j', async (buttonName, expectedText) => {
    const { app, phone } = await openCollectionDetail({ entryTitles, privateTitles });

    await app.pressButton('Share as text');
    await app.pressButton(buttonName);

    expect(await waitForSharedText(phone)).toBe(expectedText);
  });

  test('"Cancel" shares nothing', async () => {
    const { app, phone } = await openCollectionDetail({ entryTitles, privateTitles });

    await app.pressButton('Share as text');
    await app.pressButton('Cancel');

    await app.findByRole('heading', { name: 'Heists' });
    expect(phone.device.shares.sharedTexts).toEqual([]);
  });
});
