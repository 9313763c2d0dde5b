import { IMPORT_MAX_ROWS, MEGABYTE } from './limits';
import { UserFacingError } from '../errors';
import { formatCount } from '../formatCount';

/**
 * A file that cannot be imported. `code` is 'unknown-format', 'damaged', 'too-large',
 * 'passwords', 'newer-version' or 'ambiguous-dates'; the last carries `dateReadings`.
 */
export class ImportError extends UserFacingError {
  constructor(code, message, { cause, dateReadings } = {}) {
    super(message, { cause });
    this.code = code;
    this.dateReadings = dateReadings;
  }
}

/** A row that is skipped while the rest of its file is imported. */
export class RowError extends UserFacingError {}

export function createUnknownFormatError(fileName, explanation) {
  return new ImportError(
    'unknown-format',
    `“${fileName}” isn’t an export that Findling knows. ${explanation}`,
  );
}

export function createDamagedFileError(fileName, explanation, cause) {
  return new ImportError(
    'damaged',
    `“${fileName}” looks damaged: ${explanation}. Download it again, then try once more.`,
    { cause },
  );
}

export function createPasswordFileError(fileName) {
  return new ImportError(
    'passwords',
    `“${fileName}” holds passwords, so Findling takes nothing from it.`,
  );
}

export function assertSizeWithinLimit(fileName, sizeBytes, maxBytes) {
  if (sizeBytes <= maxBytes) return;
  throw new ImportError(
    'too-large',
    `“${fileName}” holds ${Math.ceil(sizeBytes / MEGABYTE)} MB, and the limit is ` +
      `${maxBytes / MEGABYTE} MB. Import it in smaller parts.`,
  );
}

export function assertRowCountWithinLimit(fileName, rowCount) {
  if (rowCount <= IMPORT_MAX_ROWS) return;
  throw new ImportError(
    'too-large',
    `“${fileName}” has more than ${formatCount(IMPORT_MAX_ROWS, 'row')}. ` +
      'Import it in smaller parts.',
  );
}
