import { strToU8, Zip, ZipDeflate } from 'fflate';

import { generateLibraryJson, LIBRARY_FILE_NAME } from './libraryJson';
import { generatePlacesGeoJson } from './placesGeoJson';
import { generateSavesCsv } from './savesCsv';
import { StorageError } from '../errors';
import { scaleProgress } from '../steps';

const BYTES_PER_STEP = 64 * 1024;

const TEXT_FILES = [
  { path: LIBRARY_FILE_NAME, generateText: generateLibraryJson },
  { path: 'saves.csv', generateText: generateSavesCsv },
  { path: 'places.geojson', generateText: generatePlacesGeoJson },
];

/**
 * Streams a ZIP to `appendBytes`, so that memory holds one photo at a time. `addPhoto` and
 * `addLibrary` are generators for `runSteps` or `runStepsAsync`; `addLibrary` ends the archive.
 */
export function createArchiveWriter(appendBytes) {
  const zip = new Zip((error, bytes) => {
    // fflate also reports here what `appendBytes` throws, such as a full disk.
    if (error) {
      throw new StorageError(`Cannot write the archive: ${error.message}`, { cause: error });
    }
    appendBytes(bytes);
  });

  function openEntry(path) {
    // Compression would double the export time and block the screen while an import expands it.
    // ZipPassThrough is no alternative: Java's stream reader refuses a stored entry of unknown size.
    const entry = new ZipDeflate(path, { level: 0 });
    zip.add(entry);
    return entry;
  }

  function* addPhoto(path, bytes) {
    const entry = openEntry(path);
    for (let offset = 0; offset < bytes.length; offset += BYTES_PER_STEP) {
      entry.push(bytes.subarray(offset, offset + BYTES_PER_STEP));
      yield;
    }
    entry.push(new Uint8Array(0), true);
  }

  /** `textParts` has about one part for each of `itemCount` items, which gives the progress. */
  function* addText(path, textParts, itemCount) {
    const entry = openEntry(path);
    let pendingText = '';
    let partCount = 0;
    for (const part of textParts) {
      pendingText += part;
      partCount += 1;
      if (pendingText.length < BYTES_PER_STEP) continue;
      entry.push(strToU8(pendingText));
      pendingText = '';
      yield Math.min(partCount / itemCount, 1);
    }
    entry.push(strToU8(pendingText), true);
  }

  function* addLibrary(library) {
    for (const [index, { path, generateText }] of TEXT_FILES.entries()) {
      const steps = addText(path, generateText(library), library.items.length);
      yield* scaleProgress(steps, index / TEXT_FILES.length, (index + 1) / TEXT_FILES.length);
    }
    zip.end();
  }

  return { addPhoto, addLibrary };
}
