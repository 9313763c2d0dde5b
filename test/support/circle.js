import { followAndSync } from './follows';
import { createSignedInPhones, waitUntilPushed } from './phones';
import { waitUntil } from './waitUntil';
import { markDeleted } from '../../src/domain/rows';
import { saveCollection } from '../../src/store/collections';
import { selectFeedRows } from '../../src/store/feed';
import { saveItems, updateItems } from '../../src/store/items';

export const BOOK_FIELDS = { kind: 'book', title: 'The Summer Book' };
export const PLACE_FIELDS = { kind: 'restaurant', title: 'Tasca do Largo', lat: 38.71, lng: -9.14 };

/** An imported row adds nothing to the feed, like a row that is older than its 14 days. */
export const OLD_BOOK_FIELDS = { ...BOOK_FIELDS, isImported: true };

/** Ana follows Noor. Unless `isLive`, Ana's app is in the background, where it has no listeners. */
export async function createFollowingPhones({ isLive = false } = {}) {
  const [ana, noor] = await createSignedInPhones(['Ana', 'Noor']);
  ana.device.appState.setActive(isLive);
  await followAndSync(ana, noor);
  return { ana, noor };
}

async function pushResult(phone, action) {
  const result = await action;
  await waitUntilPushed(phone);
  return result;
}

export async function publishItem(phone, fields = BOOK_FIELDS) {
  const [item] = await pushResult(phone, saveItems(phone.account, [fields]));
  return item;
}

export function publishBooks(phone, bookCount) {
  const fieldsList = Array.from({ length: bookCount }, (_, index) => ({
    kind: 'book',
    title: `Book ${index}`,
  }));
  return pushResult(phone, saveItems(phone.account, fieldsList));
}

export function publishItemEdit(phone, item, changes) {
  return pushResult(phone, updateItems(phone.account, [item.id], changes));
}

export function publishCollection(phone, { items = [], ...fields } = {}) {
  const itemIds = items.map((item) => item.id);
  return pushResult(
    phone,
    saveCollection(phone.account, {
      title: 'Short novels',
      visibility: 'followers',
      itemIds,
      ...fields,
    }),
  );
}

/** Deletes a row without waiting for the Undo period. */
export function publishDeletion(phone, tableName, row) {
  return pushResult(
    phone,
    phone.account.database.write((batch) => batch.updateRow(tableName, row.id, markDeleted)),
  );
}

/** Waits until the triggers have left `rowCount` rows in the user's feed, then syncs once. */
export async function syncAfterFanOut(phone, rowCount) {
  const { backend, sync, userId } = phone.account;
  await waitUntil(async () => (await backend.countRows('feedRows', { userId })) === rowCount);
  await sync.syncNow();
}

/** Returns the ids of the items, collections and notes that Circle shows, newest first. */
export function listFeedSourceIds(phone) {
  return selectFeedRows(phone.getTables()).map((row) => row.refId);
}

/** Returns a list that receives the `[collectionPath, id]` of each later read of one document. */
export function recordDocumentReads(phone) {
  const reads = [];
  phone.link.interceptRequest = ({ methodName, args, sendRequest }) => {
    if (methodName === 'fetchRow' && args[1] !== phone.user.userId) reads.push(args);
    return sendRequest();
  };
  return reads;
}

/** Returns a list that receives the name of each later query that reads documents. */
export function recordQueryNames({ link }) {
  const queryNames = [];
  link.interceptRequest = ({ methodName, args, sendRequest }) => {
    if (methodName === 'fetchRows') queryNames.push(args[0]);
    return sendRequest();
  };
  return queryNames;
}

/** Returns a list that receives each report that the server accepts. */
export function recordReports({ link }) {
  const reports = [];
  link.interceptRequest = async ({ methodName, args, sendRequest }) => {
    const result = await sendRequest();
    if (methodName === 'submitReport') reports.push(args[0]);
    return result;
  };
  return reports;
}
