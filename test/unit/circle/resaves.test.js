import { createItem, createResavedItem } from '../../../src/domain/items';
import { deleteItems, saveItems, updateItems } from '../../../src/store/items';
import { getSavedItemIndex, resaveItem } from '../../../src/store/resaves';
import { openOfflineAccount } from '../../support/offlineAccount';

const FILM_FIELDS = { kind: 'film', title: 'Heat', url: 'https://example.org/film/heat' };
const PHOTO_FIELDS = { kind: 'photo', title: 'Tiles' };

function buildSource(fields) {
  return createItem({ id: 'source', ownerId: 'noor', ...fields });
}

function findSavedItem(account, sourceItem) {
  return getSavedItemIndex(account.database).findSavedItem(sourceItem);
}

test('concurrent re-saves of one item create one copy', async () => {
  const account = await openOfflineAccount();
  const source = buildSource(PHOTO_FIELDS);

  const results = await Promise.all([resaveItem(account, source), resaveItem(account, source)]);

  expect(results.map(({ isNew }) => isNew)).toEqual([true, false]);
  expect(account.database.getTables().items.size).toBe(1);
});

test('the same link with tracking parameters counts as saved', async () => {
  const account = await openOfflineAccount();
  const [ownItem] = await saveItems(account, [FILM_FIELDS]);

  const source = buildSource({ ...FILM_FIELDS, url: `${FILM_FIELDS.url}/?utm_source=x` });

  expect(findSavedItem(account, source)).toBe(ownItem);
});

test('someone’s re-save of the user’s own photo counts as saved', async () => {
  const account = await openOfflineAccount();
  const [ownItem] = await saveItems(account, [PHOTO_FIELDS]);

  const source = createResavedItem(ownItem, { id: 'source', ownerId: 'noor' });

  expect(findSavedItem(account, source)).toBe(ownItem);
});

test('a re-save counts as saved after its link is edited', async () => {
  const account = await openOfflineAccount();
  const source = buildSource(FILM_FIELDS);
  const { item } = await resaveItem(account, source);

  await updateItems(account, [item.id], { url: 'https://example.org/other' });

  expect(findSavedItem(account, source).id).toBe(item.id);
});

test('an own save stops matching once its link is edited', async () => {
  const account = await openOfflineAccount();
  const source = buildSource(FILM_FIELDS);
  await saveItems(account, [FILM_FIELDS]);

  await updateItems(account, [findSavedItem(account, source).id], {
    url: 'https://example.org/other',
  });

  expect(findSavedItem(account, source)).toBeNull();
});

test('an item can be saved again after its copy is deleted', async () => {
  const account = await openOfflineAccount();
  const source = buildSource(FILM_FIELDS);
  const { item } = await resaveItem(account, source);
  await deleteItems(account, [item.id]);

  const { isNew } = await resaveItem(account, source);

  expect(isNew).toBe(true);
});

test('a re-save finds its duplicate at the end of 10,000 items', async () => {
  const account = await openOfflineAccount();
  const fieldsList = Array.from({ length: 10_000 }, (_, index) => ({
    ...FILM_FIELDS,
    url: `https://example.org/film/${index}`,
  }));
  await saveItems(account, fieldsList);

  const { isNew } = await resaveItem(account, buildSource(fieldsList.at(-1)));

  expect(isNew).toBe(false);
});
