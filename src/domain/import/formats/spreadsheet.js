import { ITEM_KINDS } from '../../../../functions/shared/kinds';

/** Removes the apostrophe that keeps a cell such as `=1+1` from running as a formula. */
function unescapeFormula(text) {
  return text.replace(/^'(?=[=+\-@])/, '');
}

/** Any table with a title and a link, which includes the CSV in a Findling export. */
export const spreadsheetFormat = {
  columns: {
    title: ['Title', 'Name'],
    url: ['URL', 'Link'],
    kind: ['Kind'],
    comment: ['Comment', 'Note', 'Notes'],
    address: ['Address'],
    lat: ['Latitude', 'Lat'],
    lng: ['Longitude', 'Lng', 'Lon'],
    saved: ['Saved on', 'Created', 'Date'],
    done: ['Done on'],
    collections: ['Collections'],
  },
  requiredFields: ['title', 'url'],
  describeTable: () => ({ sourceName: 'Spreadsheet' }),
  mapRow(row) {
    const kind = ITEM_KINDS.find((itemKind) => itemKind === row.kind.toLowerCase());
    return {
      kind,
      title: unescapeFormula(row.title),
      url: row.url,
      isUrlOptional: kind !== undefined,
      comments: [unescapeFormula(row.comment)],
      address: unescapeFormula(row.address),
      lat: row.lat,
      lng: row.lng,
      createdDate: row.saved,
      isDone: row.done !== '',
      doneDate: row.done,
      listTitles: unescapeFormula(row.collections).split('\n'),
    };
  },
};
