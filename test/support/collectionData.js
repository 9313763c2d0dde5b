import { saveCollection } from '../../src/store/collections';
import { saveItems } from '../../src/store/items';

/** Returns ids that fill a collection without the cost of saving their items. */
export function createItemIds(count) {
  return Array.from({ length: count }, (_, index) => `item-${index}`);
}

/** Saves one film per title, and returns their ids. */
export async function saveFilms(account, titles, { privateTitles = [] } = {}) {
  const items = await saveItems(
    account,
    titles.map((title) => ({ kind: 'film', title, isPrivate: privateTitles.includes(title) })),
  );
  return items.map((item) => item.id);
}

/** Saves the collection "Heists" with one new film per entry of `entryTitles`. */
export async function saveFilmCollection(account, { entryTitles = [], privateTitles, ...fields }) {
  const itemIds = await saveFilms(account, entryTitles, { privateTitles });
  return saveCollection(account, { title: 'Heists', itemIds, ...fields });
}

export function getCollection(account, collectionId) {
  return account.database.getTables().collections.get(collectionId);
}

export function listEntryTitles(account, collectionId) {
  const { items } = account.database.getTables();
  return getCollection(account, collectionId).itemIds.map((itemId) => items.get(itemId)?.title);
}
