// Builders of `{ fileName, bytes }` for the import tests.
import { readFileSync } from 'node:fs';

import { strToU8, zipSync } from 'fflate';

export function readFixtureText(fileName) {
  return readFileSync(`test/fixtures/import/${fileName}`, 'utf8');
}

export function createTextFile(fileName, text) {
  return { fileName, bytes: strToU8(text) };
}

export function readFixture(fileName) {
  return createTextFile(fileName, readFixtureText(fileName));
}

export function createArchive(textsByPath, zipOptions) {
  const entries = Object.entries(textsByPath).map(([path, text]) => [path, strToU8(text)]);
  return { fileName: 'export.zip', bytes: zipSync(Object.fromEntries(entries), zipOptions) };
}

/** Returns a Pocket export of "Article 0", "Article 1" and so on, all tagged "reading". */
export function createPocketFile(rowCount, { firstIndex = 0 } = {}) {
  const rows = Array.from({ length: rowCount }, (_, offset) => {
    const index = firstIndex + offset;
    return `Article ${index},https://example.com/${index},${1_600_000_000 + index},reading,unread`;
  });
  return createTextFile('pocket.csv', ['title,url,time_added,tags,status', ...rows].join('\n'));
}

export function listTitles(rows) {
  return rows.map((row) => row.title);
}
