import { isArchive } from './archive';
import { assertSizeWithinLimit, createUnknownFormatError } from './errors';
import { IMPORT_MAX_ARCHIVE_BYTES, IMPORT_MAX_TEXT_BYTES } from './limits';
import { mergeSources } from './mergeSources';
import { readArchive } from './readArchive';
import { readLibraryJson } from './readLibraryJson';
import { readTextFile } from './readTextFile';
import { runSteps, scaleProgress } from '../steps';

const READING_END_PROGRESS = 0.3;

function* readSources(file) {
  if (isArchive(file.bytes)) {
    assertSizeWithinLimit(file.fileName, file.bytes.length, IMPORT_MAX_ARCHIVE_BYTES);
    return yield* readArchive(file);
  }
  assertSizeWithinLimit(file.fileName, file.bytes.length, IMPORT_MAX_TEXT_BYTES);
  const source = yield* readTextFile(file);
  return { sources: source ? [source] : [], skippedFiles: [] };
}

function explainUnknownFormat(bytes) {
  if (bytes.length === 0) return 'The file is empty.';
  if (isArchive(bytes)) return 'There are no saves inside. If it’s a spreadsheet, save it as CSV.';
  return 'An edited export has to keep its columns. Your own CSV needs a Title and a URL column.';
}

/** `parseImportFile` as a generator, for `runStepsAsync`. */
export function* parseImportFileInSteps(file) {
  const { sources, skippedFiles, photoEntriesByPath } = yield* scaleProgress(
    readSources(file),
    0,
    READING_END_PROGRESS,
  );
  if (sources.length === 0 && skippedFiles.length === 0) {
    throw createUnknownFormatError(file.fileName, explainUnknownFormat(file.bytes));
  }

  const librarySource = sources.find((source) => source.library);
  const steps = librarySource
    ? readLibraryJson(librarySource.fileName, librarySource.library, photoEntriesByPath)
    : mergeSources(sources, file.dateOrder);
  const result = yield* scaleProgress(steps, READING_END_PROGRESS, 1);
  return { ...result, skippedRows: [...skippedFiles, ...result.skippedRows] };
}

/**
 * Reads another app's export, a Findling export, or a ZIP of exports. Returns:
 * - `items`: item fields with an `id` that is unique in this result; an unknown date is null
 * - `collections`: `{ title, description, visibility, itemIds }`
 * - `skippedRows`: `{ fileName, rowNumber, title, reason }`; `rowNumber` is null for a whole file
 * - `notices` and `sourceNames` for the preview, and `isFindlingExport`
 *
 * Throws an `ImportError` when the file cannot be imported. `dateOrder` ('day-first' or
 * 'month-first') is the user's answer to an 'ambiguous-dates' error.
 */
export function parseImportFile({ fileName, bytes, dateOrder }) {
  return runSteps(parseImportFileInSteps({ fileName, bytes, dateOrder }));
}
