import { exportifyFormat } from './exportify';
import { goodreadsFormat } from './goodreads';
import { googleListFormat } from './googleMaps';
import { imdbFormat } from './imdb';
import { letterboxdFilmsFormat, letterboxdListFormat } from './letterboxd';
import { mapstrTableFormat } from './mapstr';
import { pocketFormat } from './pocket';
import { raindropFormat } from './raindrop';
import { spreadsheetFormat } from './spreadsheet';

/**
 * The delimited formats, the most specific first. Each has:
 * - `columns`: the header names of each field; `requiredFields`: those that identify the format
 * - `excludedColumns`, optional: header names that the format never has
 * - `inferColumns(headerCells, dataRows)`, optional: column indexes for a header in any language
 * - `describeTable({ fileName, columnIndexes, leadingRows })`: the source's fields but `entries`
 * - `mapRow(row, table)`: the row's entry (see buildItem.js)
 */
export const TABLE_FORMATS = [
  goodreadsFormat,
  imdbFormat,
  letterboxdFilmsFormat,
  letterboxdListFormat,
  pocketFormat,
  raindropFormat,
  mapstrTableFormat,
  exportifyFormat,
  googleListFormat,
  spreadsheetFormat,
];
