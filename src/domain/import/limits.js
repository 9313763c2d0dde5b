import { hasTextExtension } from './fileNames';

export const MEGABYTE = 1024 * 1024;

export const IMPORT_MAX_ROWS = 50_000;
/** Applies to a single text file, and to the text files of an archive together, once expanded. */
export const IMPORT_MAX_TEXT_BYTES = 50 * MEGABYTE;
/** Leaves room for the photos in a Findling export. */
export const IMPORT_MAX_ARCHIVE_BYTES = 1000 * MEGABYTE;

/** Returns the size above which a file is refused without being read. */
export function getMaxFileBytes(fileName) {
  return hasTextExtension(fileName) ? IMPORT_MAX_TEXT_BYTES : IMPORT_MAX_ARCHIVE_BYTES;
}
