import { resaveItem } from '../../../src/store/resaves';
import {
  BOOK_FIELDS,
  createFollowingPhones,
  publishDeletion,
  publishItem,
  publishItemEdit,
} from '../../support/circle';
import { followAndSync } from '../../support/follows';
import { createSignedInPhone, waitForRow, waitUntilPushed } from '../../support/phones';
import { waitUntil } from '../../support/waitUntil';

async function resaveFromFeed(phone, { id }) {
  const { item } = await resaveItem(phone.account, await waitForRow(phone, 'circleItems', id));
  await waitUntilPushed(phone);
  return item;
}

/** Noor finds an item and Ana saves it from her. Teo follows Ana alone. */
async function createResaveChain() {
  const { ana, noor } = await createFollowingPhones({ isLive: true });
  const teo = await createSignedInPhone({ displayName: 'Teo' });
  const source = await publishItem(noor, BOOK_FIELDS);
  const resave = await resaveFromFeed(ana, source);
  await followAndSync(teo, ana);
  return { ana, noor, teo, source, resave };
}

/** Returns the display name of the first finder, from the server's item and the phone's profiles. */
async function fetchFinderName(phone, { id }) {
  await phone.account.sync.syncNow();
  const { originUserId } = await phone.account.backend.fetchRow('items', id);
  return phone.getTables().people.get(originUserId).displayName;
}

test('a re-save of a re-save credits a first finder who is not followed', async () => {
  const { teo, resave } = await createResaveChain();

  const secondResave = await resaveFromFeed(teo, resave);

  expect(await fetchFinderName(teo, secondResave)).toBe('Noor');
});

test('an edited re-save passes on its credit', async () => {
  const { ana, teo, resave } = await createResaveChain();
  await publishItemEdit(ana, resave, { title: 'Sommarboken', kind: 'film' });
  await teo.account.sync.syncNow();

  const secondResave = await resaveFromFeed(teo, resave);

  expect(secondResave.title).toBe('Sommarboken');
  expect(await fetchFinderName(teo, secondResave)).toBe('Noor');
});

test('a re-save keeps its credit after the source is deleted', async () => {
  const { ana, noor, source, resave } = await createResaveChain();

  await publishDeletion(noor, 'items', source);

  expect(await fetchFinderName(ana, resave)).toBe('Noor');
});

test('a re-save made offline keeps its credit when the source is deleted first', async () => {
  const { ana, noor } = await createFollowingPhones({ isLive: true });
  const source = await waitForRow(ana, 'circleItems', (await publishItem(noor)).id);
  ana.device.network.setConnected(false);
  const { item: resave } = await resaveItem(ana.account, source);
  await publishDeletion(noor, 'items', source);

  ana.device.network.setConnected(true);

  expect(await fetchFinderName(ana, resave)).toBe('Noor');
});

test('a re-saved photo survives the deletion of its source', async () => {
  const { ana, noor } = await createFollowingPhones({ isLive: true });
  const localImagePath = await noor.device.photos.storePhoto('file:///cache/picked.heic');
  const source = await publishItem(noor, { kind: 'photo', title: 'Tiles', localImagePath });
  const { id, imageUrl: sourceUrl } = await resaveFromFeed(ana, source);
  const resave = await waitForRow(ana, 'items', id, (item) => item.imageUrl !== sourceUrl);

  await publishDeletion(noor, 'items', source);

  await waitUntil(async () => (await fetch(sourceUrl)).status === 404);
  expect((await fetch(resave.imageUrl)).status).toBe(200);
});
