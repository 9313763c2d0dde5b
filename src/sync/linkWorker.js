import { createSyncTask } from './syncTask';
import { isRefusal } from '../domain/errors';
import { applyLinkMetadata } from '../domain/items';
import { isLiveRow } from '../domain/rows';

const PARALLEL_INSPECTION_COUNT = 4;
const MAX_VISIBLE_ITEM_COUNT = 24;

function needsInspection(item) {
  return isLiveRow(item) && item.url !== null && !item.isInspected;
}

/** Completes saved links from their pages. An imported item waits until its row is on screen. */
export function createLinkWorker(context) {
  const { backend, database } = context;
  const queuedItemIds = new Set();
  let visibleItemIds = [];
  let preview = null;

  function enqueueItem(item) {
    if (needsInspection(item) && !item.isImported) queuedItemIds.add(item.id);
  }

  function takePreviewRequest(url) {
    if (preview?.url !== url) return null;
    const { request } = preview;
    preview = null;
    return request;
  }

  async function fetchMetadata(url) {
    try {
      return await (takePreviewRequest(url) ?? backend.inspectLink(url));
    } catch (error) {
      if (isRefusal(error)) return {};
      throw error;
    }
  }

  async function inspectItem({ id, url }) {
    // Moving the id to the back keeps one link that always fails from blocking the others.
    if (queuedItemIds.delete(id)) queuedItemIds.add(id);
    const metadata = await fetchMetadata(url);
    await database.write((batch) =>
      batch.updateRow('items', id, (item) =>
        item.url === url ? applyLinkMetadata(item, metadata) : item,
      ),
    );
  }

  const requestRun = createSyncTask(context, async () => {
    const nextItems = [...new Set([...queuedItemIds, ...visibleItemIds])]
      .map((itemId) => database.getTables().items.get(itemId))
      .filter(needsInspection)
      .slice(0, PARALLEL_INSPECTION_COUNT);
    if (nextItems.length === 0) return;
    await Promise.all(nextItems.map(inspectItem));
    requestRun();
  });

  database.getTables().items.forEach(enqueueItem);
  database.subscribeToChanges((changes) => {
    for (const { tableName, id, nextRow } of changes) {
      if (tableName !== 'items') continue;
      if (needsInspection(nextRow)) enqueueItem(nextRow);
      else queuedItemIds.delete(id);
    }
    if (changes.some(({ id }) => queuedItemIds.has(id))) requestRun();
  });

  return {
    requestRun,

    /** Inspects a link that is not saved yet. Saving it reuses this request. */
    previewLink(url) {
      preview = { url, request: backend.inspectLink(url) };
      return preview.request;
    },

    /** Rows call this as they come into view. Only the most recent ones are kept. */
    requestInspection(item) {
      if (!needsInspection(item)) return;
      visibleItemIds = [item.id, ...visibleItemIds].slice(0, MAX_VISIBLE_ITEM_COUNT);
      requestRun();
    },
  };
}
