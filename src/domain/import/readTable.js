import Papa from 'papaparse';

import {
  assertRowCountWithinLimit,
  createDamagedFileError,
  createPasswordFileError,
} from './errors';
import { forEachInSteps, scaleProgress } from '../steps';
import { TABLE_FORMATS } from './formats/tableFormats';
import { foldText } from '../../../functions/shared/text';

const DELIMITERS = [',', ';', '\t', '|'];
const EXCEL_DELIMITER_LINE_PATTERN = /^sep=.\n/i;
const HEADER_SEARCH_ROWS = 30;
const HEADER_SEARCH_LENGTH = 100_000;
const ROWS_PER_CHUNK = 1000;
/** A list of logins also has titles and URLs. Safari exports one beside the bookmarks. */
const PASSWORD_COLUMNS = ['Password', 'Login password'];

function normalizeColumnName(name) {
  return foldText(name).replace(/[\s_\-()"*:]/g, '');
}

function cleanCell(cell = '') {
  const text = cell.trim();
  // Goodreads and spreadsheets write ="…" to keep digits as text.
  return text.startsWith('="') && text.endsWith('"') ? text.slice(2, -1) : text;
}

function isEmptyRow(cells) {
  return cells.every((cell) => cell.trim() === '');
}

/** Returns the index of each column of `format` that `cells` names, by field. */
function matchColumnNames(format, cells) {
  const names = cells.map(normalizeColumnName);
  const columnIndexes = {};
  for (const [field, aliases] of Object.entries(format.columns)) {
    const alias = aliases.map(normalizeColumnName).find((name) => names.includes(name));
    if (alias) columnIndexes[field] = names.indexOf(alias);
  }
  return columnIndexes;
}

function hasAnyColumn(cells, columnNames) {
  const names = cells.map(normalizeColumnName);
  return columnNames.some((name) => names.includes(normalizeColumnName(name)));
}

function findHeader(format, rows) {
  for (const [headerIndex, cells] of rows.entries()) {
    if (cells.filter(Boolean).length < format.requiredFields.length) continue;
    if (format.excludedColumns && hasAnyColumn(cells, format.excludedColumns)) continue;
    const columnIndexes = {
      ...format.inferColumns?.(cells, rows.slice(headerIndex + 1)),
      ...matchColumnNames(format, cells),
    };
    if (format.requiredFields.every((field) => field in columnIndexes)) {
      return { headerCells: cells, headerIndex, columnIndexes };
    }
  }
  return null;
}

/** The delimiter is the one that reveals a known header; a title above it misleads guessing. */
function findLayout(text) {
  const sample = text.slice(0, HEADER_SEARCH_LENGTH);
  for (const delimiter of DELIMITERS) {
    const rows = Papa.parse(sample, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROWS }).data;
    for (const format of TABLE_FORMATS) {
      const header = findHeader(format, rows);
      if (header) return { ...header, format, delimiter };
    }
  }
  return null;
}

function* parseRows(fileName, text, { delimiter, headerIndex }) {
  const rows = [];
  let offset = 0;
  while (offset < text.length) {
    const { data, errors, meta } = Papa.parse(text.slice(offset), {
      delimiter,
      newline: '\n',
      preview: ROWS_PER_CHUNK,
      // Fast mode splits all the remaining text, however few rows are asked for.
      fastMode: false,
    });
    if (errors.length > 0) {
      const rowNumber = rows.length + errors[0].row + 1;
      throw createDamagedFileError(fileName, `a quotation mark in row ${rowNumber} has no pair`);
    }
    rows.push(...data);
    assertRowCountWithinLimit(fileName, rows.length - headerIndex - 1);
    offset += meta.cursor;
    yield offset / text.length;
  }
  return rows;
}

/** Reads delimited text as a source, or returns null when it has no known header. */
export function* readTable(fileName, rawText) {
  const text = rawText
    .replace(/\r+\n|\r/g, '\n')
    .replace(EXCEL_DELIMITER_LINE_PATTERN, '')
    .trimEnd();
  const layout = findLayout(text);
  if (!layout) return null;

  const { format, headerCells, headerIndex, columnIndexes } = layout;
  if (hasAnyColumn(headerCells, PASSWORD_COLUMNS)) {
    throw createPasswordFileError(fileName);
  }

  const rows = yield* scaleProgress(parseRows(fileName, text, layout), 0, 0.5);
  const fields = Object.keys(format.columns);
  const columnCount = rows[headerIndex].length;
  const table = format.describeTable({
    fileName,
    columnIndexes,
    leadingRows: rows.slice(0, headerIndex).filter((cells) => !isEmptyRow(cells)),
  });

  const entries = [];
  function addEntry(cells, index) {
    if (index <= headerIndex || isEmptyRow(cells)) return;
    const row = {};
    for (const field of fields) row[field] = cleanCell(cells[columnIndexes[field]]);
    const entry = { rowNumber: index + 1, ...format.mapRow(row, table) };
    if (!isEmptyRow(cells.slice(columnCount))) {
      entry.skipReason = 'It has more columns than the header.';
    }
    entries.push(entry);
  }
  yield* scaleProgress(forEachInSteps(rows, addEntry), 0.5, 1);
  return { ...table, entries };
}
