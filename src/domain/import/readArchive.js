import { extractArchiveEntries, groupEntriesBySize, listArchiveEntries } from './archive';
import { assertRowCountWithinLimit, assertSizeWithinLimit } from './errors';
import { getBaseName, hasTextExtension } from './fileNames';
import { IMPORT_MAX_ARCHIVE_BYTES, IMPORT_MAX_TEXT_BYTES, MEGABYTE } from './limits';
import { readTextFile } from './readTextFile';
import { PHOTO_MAX_BYTES } from '../../../functions/shared/limits';
import { LIBRARY_FILE_NAME } from '../export/libraryJson';
import { scaleProgress } from '../steps';

/** macOS metadata, and the entries that a Letterboxd member deleted. */
const IGNORED_PATH_PATTERN = /(^|\/)(__MACOSX\/|\._|deleted\/|orphaned\/)/;

function sumSizes(entries) {
  return entries.reduce((sum, entry) => sum + entry.sizeBytes, 0);
}

function createSkippedFile(path, reason) {
  return { fileName: path, rowNumber: null, title: getBaseName(path), reason };
}

/** Returns the photos beside the library file, by the path that the library uses for them. */
function indexPhotoEntries(fileName, entries, libraryPath) {
  const directory = libraryPath.slice(0, -LIBRARY_FILE_NAME.length);
  const photoEntries = entries.filter(
    ({ path, sizeBytes }) => path.startsWith(`${directory}photos/`) && sizeBytes <= PHOTO_MAX_BYTES,
  );
  assertSizeWithinLimit(fileName, sumSizes(photoEntries), IMPORT_MAX_ARCHIVE_BYTES);
  return new Map(photoEntries.map((entry) => [entry.path.slice(directory.length), entry]));
}

function* readEntries(file, entries) {
  const sources = [];
  const skippedFiles = [];
  let rowCount = 0;
  let readCount = 0;
  for (const group of groupEntriesBySize(entries, MEGABYTE)) {
    const bytesByPath = extractArchiveEntries(file, group);
    for (const { path } of group) {
      const steps = readTextFile({ fileName: path, bytes: bytesByPath[path] });
      const startProgress = readCount / entries.length;
      readCount += 1;
      yield startProgress;
      try {
        const source = yield* scaleProgress(steps, startProgress, readCount / entries.length);
        if (source) sources.push(source);
        rowCount += source?.entries.length ?? 0;
      } catch (error) {
        if (!['damaged', 'passwords'].includes(error.code)) throw error;
        skippedFiles.push(createSkippedFile(path, error.message));
      }
      assertRowCountWithinLimit(file.fileName, rowCount);
    }
  }
  return { sources, skippedFiles };
}

/** Returns `{ sources, skippedFiles, photoEntriesByPath }` for the exports in a ZIP. */
export function* readArchive(file) {
  const entries = listArchiveEntries(file).filter(({ path }) => !IGNORED_PATH_PATTERN.test(path));

  // The CSV and the GeoJSON of a Findling export only repeat its library file.
  const libraryEntry = entries.find(({ path }) => getBaseName(path) === LIBRARY_FILE_NAME);
  const textEntries = libraryEntry
    ? [libraryEntry]
    : entries.filter(({ path }) => hasTextExtension(path));

  // An oversized unrelated file, such as Takeout's location history, does not block the others.
  const readableEntries = textEntries.filter(({ sizeBytes }) => sizeBytes <= IMPORT_MAX_TEXT_BYTES);
  const textBytes = sumSizes(readableEntries.length > 0 ? readableEntries : textEntries);
  assertSizeWithinLimit(file.fileName, textBytes, IMPORT_MAX_TEXT_BYTES);
  const photoEntriesByPath =
    libraryEntry && indexPhotoEntries(file.fileName, entries, libraryEntry.path);

  const { sources, skippedFiles } = yield* readEntries(file, readableEntries);
  for (const { path, sizeBytes } of entries) {
    if (/\.zip$/i.test(path)) {
      skippedFiles.push(createSkippedFile(path, 'It’s a ZIP inside a ZIP. Import it on its own.'));
    } else if (hasTextExtension(path) && sizeBytes > IMPORT_MAX_TEXT_BYTES) {
      const reason = `It’s over the limit of ${IMPORT_MAX_TEXT_BYTES / MEGABYTE} MB.`;
      skippedFiles.push(createSkippedFile(path, reason));
    }
  }
  return { sources, skippedFiles, photoEntriesByPath };
}
