import Papa from 'papaparse';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's default pattern misses a formula that spans several lines. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const COLUMNS = {
  Title: (item) => item.title,
  Kind: (item) => item.kind,
  URL: (item) => item.url,
  Comment: (item) => item.comment,
  Address: (item) => item.address,
  Latitude: (item) => item.lat,
  Longitude: (item) => item.lng,
  'Saved on': (item) => item.createdAt,
  'Done on': (item) => item.doneAt,
  Private: (item) => (item.isPrivate ? 'yes' : 'no'),
  'First found by': (item) => item.origin?.handle,
  Collections: (item, collectionTitles) => collectionTitles.join('\n'),
  Photo: (item) => item.photoPath,
};

function formatRow(cells) {
  return `${Papa.unparse([cells], { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Yields a spreadsheet of the serialized library's items in parts. */
export function* generateSavesCsv({ items, collections }) {
  const collectionTitlesByItemId = new Map(items.map((item) => [item.id, []]));
  for (const { title, itemIds } of collections) {
    for (const itemId of itemIds) collectionTitlesByItemId.get(itemId).push(title);
  }

  yield BYTE_ORDER_MARK + formatRow(Object.keys(COLUMNS));
  for (const item of items) {
    const collectionTitles = collectionTitlesByItemId.get(item.id);
    yield formatRow(Object.values(COLUMNS).map((getCell) => getCell(item, collectionTitles)));
  }
}
