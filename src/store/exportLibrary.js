import { format } from 'date-fns/format';

import { listLiveRows, selectPerson } from './selectors';
import { parseMediaUrl } from '../../functions/shared/mediaUrls';
import { BackendError } from '../domain/errors';
import { createArchiveWriter } from '../domain/export/archiveWriter';
import { serializeCollection, serializeItem, serializeNote } from '../domain/export/libraryJson';
import { mapInSteps, runStepsAsync, scaleProgress } from '../domain/steps';

/** For the progress bar: a photo takes about as long to write as this many items. */
const ITEMS_PER_PHOTO = 100;

export function hasOwnPhoto(item) {
  return Boolean(item.localImagePath || parseMediaUrl(item.imageUrl));
}

async function readPhoto({ backend, device }, item, { isOffline, signal }) {
  if (item.localImagePath) {
    try {
      return await device.photos.readBytes(item.localImagePath);
    } catch (error) {
      if (!parseMediaUrl(item.imageUrl)) throw error;
    }
  }
  if (isOffline) throw new BackendError('unreachable');
  return backend.mediaStore.get(item.imageUrl, { signal });
}

async function writePhotos(account, writer, { items, onProgress, signal }) {
  const pathsByItemId = new Map();
  const missingPhotos = [];
  // After one download finds the server unreachable, the others fail without a request.
  let isOffline = false;
  for (const [index, item] of items.entries()) {
    if (signal?.aborted) break;
    onProgress(index / items.length);
    let bytes;
    try {
      bytes = await readPhoto(account, item, { isOffline, signal });
    } catch (error) {
      const isUnreachable = error.code === 'unreachable';
      isOffline ||= isUnreachable;
      missingPhotos.push({
        title: item.title,
        reason: isUnreachable
          ? 'The photo isn’t on this phone, and there’s no connection.'
          : 'The photo can’t be found.',
      });
      continue;
    }
    pathsByItemId.set(item.id, `photos/${item.id}.jpg`);
    await runStepsAsync(writer.addPhoto(pathsByItemId.get(item.id), bytes));
  }
  return { pathsByItemId, missingPhotos };
}

function* serializeLibrary(tables, photoPathsByItemId) {
  const items = yield* mapInSteps(listLiveRows(tables.items), (item) =>
    serializeItem(item, {
      photoPath: photoPathsByItemId.get(item.id) ?? null,
      firstFinderHandle: selectPerson(tables, item.originUserId)?.handle ?? null,
    }),
  );
  const itemIds = new Set(items.map((item) => item.id));
  return {
    items,
    collections: listLiveRows(tables.collections).map((row) => serializeCollection(row, itemIds)),
    notes: listLiveRows(tables.notes).map(serializeNote),
  };
}

/**
 * Writes the whole library to a ZIP. Resolves with a summary that has `shareArchive()` and lists
 * `missingPhotos`, or with null once `signal` is aborted.
 */
export async function exportLibrary(account, { onProgress, signal } = {}) {
  const { files } = account.device;
  const tables = account.database.getTables();
  const items = listLiveRows(tables.items);
  const photoItems = items.filter(hasOwnPhoto);
  const photoWeight = photoItems.length * ITEMS_PER_PHOTO;
  const photoProgress = photoWeight / (photoWeight + items.length + 1);

  // The receiving app may read an archive after its share sheet closes, so it is kept until now.
  await files.deleteExportFiles();
  const fileName = `findling-${format(Date.now(), 'yyyy-MM-dd')}.zip`;
  const file = files.createExportFile(fileName);
  let sizeBytes = 0;
  const writer = createArchiveWriter((bytes) => {
    file.appendBytes(bytes);
    sizeBytes += bytes.length;
  });

  const { pathsByItemId, missingPhotos } = await writePhotos(account, writer, {
    items: photoItems,
    onProgress: (progress) => onProgress?.(progress * photoProgress),
    signal,
  });
  const library = await runStepsAsync(serializeLibrary(tables, pathsByItemId));
  const librarySteps = scaleProgress(writer.addLibrary(library), photoProgress, 1);
  await runStepsAsync(librarySteps, { onProgress, signal });
  if (signal?.aborted) {
    await files.deleteExportFiles();
    return null;
  }

  return {
    fileName,
    sizeBytes,
    itemCount: library.items.length,
    collectionCount: library.collections.length,
    noteCount: library.notes.length,
    photoCount: pathsByItemId.size,
    missingPhotos,
    shareArchive: () => file.shareFile({ mimeType: 'application/zip' }),
  };
}
