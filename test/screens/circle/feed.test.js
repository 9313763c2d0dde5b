import { fireEvent } from '@testing-library/react-native';

import { CIRCLE_PAGE_SIZE } from '../../../functions/shared/limits';
import { saveItems } from '../../../src/store/items';
import {
  BOOK_FIELDS,
  createFollowingPhones,
  OLD_BOOK_FIELDS,
  publishBooks,
  publishCollection,
  publishItem,
  publishItemEdit,
  syncAfterFanOut,
} from '../../support/circle';
import { pushNote } from '../../support/conversations';
import { createSignedInPhone } from '../../support/phones';
import { renderTab } from '../../support/renderApp';
import { scrollList } from '../../support/screenHelpers';
import { waitUntil } from '../../support/waitUntil';

function scrollFeed(app, offsetPoints) {
  scrollList(app.getByLabelText('Circle activity'), { offsetPoints, contentHeightPoints: 3000 });
}

test('an empty Circle leads to Find people', async () => {
  const app = await renderTab(await createSignedInPhone(), 'Circle');

  await app.pressButton('Find people to follow');

  expect(await app.findByLabelText('Search by handle')).toBeOnTheScreen();
});

test('says so when followed people have shared nothing', async () => {
  const { ana } = await createFollowingPhones();

  const app = await renderTab(ana, 'Circle');

  expect(await app.findByText('All quiet for now.')).toBeOnTheScreen();
});

test('opens with its rows in airplane mode after a restart', async () => {
  const { ana, noor } = await createFollowingPhones();
  await publishItem(noor);
  await syncAfterFanOut(ana, 1);
  await ana.killApp();
  ana.device.network.setConnected(false);

  const app = await renderTab(ana, 'Circle');

  expect(await app.findByText(BOOK_FIELDS.title)).toBeOnTheScreen();
});

test('a double tap on Save to my library saves once', async () => {
  const { ana, noor } = await createFollowingPhones({ isLive: true });
  await publishItem(noor);
  const app = await renderTab(ana, 'Circle');
  const saveButton = await app.findByRole('button', { name: 'Save to my library' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  expect(await app.findByText('In your library')).toBeOnTheScreen();
  expect(ana.getTables().items.size).toBe(1);
});

test('marks a thing that the user saved on their own', async () => {
  const { ana, noor } = await createFollowingPhones({ isLive: true });
  await saveItems(ana.account, [BOOK_FIELDS]);
  await publishItem(noor, BOOK_FIELDS);

  const app = await renderTab(ana, 'Circle');

  expect(await app.findByText('In your library')).toBeOnTheScreen();
});

test('a collection row offers the added item', async () => {
  const { ana, noor } = await createFollowingPhones({ isLive: true });
  await publishCollection(noor, { items: [await publishItem(noor, OLD_BOOK_FIELDS)] });

  const app = await renderTab(ana, 'Circle');

  expect(await app.findByText(`@${noor.user.handle} added to Short novels`)).toBeOnTheScreen();
  expect(app.getByRole('button', { name: 'Save to my library' })).toBeOnTheScreen();
});

test('the row of an empty collection opens that collection', async () => {
  const { ana, noor } = await createFollowingPhones({ isLive: true });
  const collection = await publishCollection(noor);
  const app = await renderTab(ana, 'Circle');

  await app.pressButton(collection.title);

  expect(await app.findByText('Nothing to see here yet.')).toBeOnTheScreen();
});

test('a note offers its linked item', async () => {
  const { ana, noor } = await createFollowingPhones({ isLive: true });
  const note = await pushNote(noor, { itemId: (await publishItem(noor, OLD_BOOK_FIELDS)).id });

  const app = await renderTab(ana, 'Circle');

  expect(await app.findByText(note.body)).toBeOnTheScreen();
  expect(app.getByRole('button', { name: 'Save to my library' })).toBeOnTheScreen();
});

test('a note appears without its private linked item', async () => {
  const { ana, noor } = await createFollowingPhones({ isLive: true });
  const item = await publishItem(noor, OLD_BOOK_FIELDS);
  const note = await pushNote(noor, { itemId: item.id });
  await publishItemEdit(noor, item, { isPrivate: true });
  await syncAfterFanOut(ana, 1);

  const app = await renderTab(ana, 'Circle');

  expect(await app.findByText(note.body)).toBeOnTheScreen();
  expect(app.queryByText(item.title)).toBeNull();
});

test('a new row waits until the user scrolls back to the top', async () => {
  const { ana, noor } = await createFollowingPhones({ isLive: true });
  await publishItem(noor);
  const app = await renderTab(ana, 'Circle');
  await app.findByText(BOOK_FIELDS.title);
  scrollFeed(app, 40);

  await publishItem(noor, { kind: 'film', title: 'Heat' });

  await app.findByRole('button', { name: 'New finds' });
  expect(app.queryByText('Heat')).toBeNull();
  scrollFeed(app, 0);
  expect(await app.findByText('Heat')).toBeOnTheScreen();
});

test('scrolling to the end loads the last page and ends the feed', async () => {
  const { ana, noor } = await createFollowingPhones();
  await publishBooks(noor, CIRCLE_PAGE_SIZE + 1);
  await syncAfterFanOut(ana, CIRCLE_PAGE_SIZE + 1);
  const app = await renderTab(ana, 'Circle');
  await app.findByRole('button', { name: 'Show earlier finds' });

  scrollFeed(app, 1600);

  expect(await app.findByText('You’re all caught up.')).toBeOnTheScreen();
});

test('pull to refresh shows an edit', async () => {
  const { ana, noor } = await createFollowingPhones();
  const item = await publishItem(noor);
  await syncAfterFanOut(ana, 1);
  const app = await renderTab(ana, 'Circle');
  await publishItemEdit(noor, item, { title: 'Sommarboken' });

  fireEvent(app.getByLabelText('Circle activity').findByProps({ refreshing: false }), 'refresh');

  expect(await app.findByText('Sommarboken')).toBeOnTheScreen();
});

test('Circle asks for notification permission on a phone that already follows someone', async () => {
  const { ana } = await createFollowingPhones();
  const { permissionState } = ana.device.notifications;

  await renderTab(ana, 'Circle');

  expect(await waitUntil(() => permissionState.promptCount)).toBe(1);
});
