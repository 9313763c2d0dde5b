import { getFileStem } from '../fileNames';

const MAPS_URL_PATTERN = /^\s*https?:\/\/(www\.google\.[a-z.]+\/maps|maps\.google\.)/i;
/** Title, note, URL, tags and comment. */
const LIST_MAX_COLUMN_COUNT = 5;

/** A Takeout list. Its header is in the account's language, in the order title, note, URL. */
export const googleListFormat = {
  columns: {
    title: ['Title', 'Titel', 'Titre', 'Título', 'Titolo'],
    note: ['Note', 'Notiz', 'Nota', 'Notitie'],
    url: ['URL'],
    comment: ['Comment', 'Kommentar', 'Commentaire', 'Comentario', 'Commento'],
  },
  requiredFields: ['title', 'note', 'url'],
  excludedColumns: ['Kind'],
  inferColumns(headerCells, dataRows) {
    if (headerCells.filter(Boolean).length > LIST_MAX_COLUMN_COUNT) return null;
    const isList = dataRows.some((cells) => MAPS_URL_PATTERN.test(cells[2]));
    if (!isList || MAPS_URL_PATTERN.test(headerCells[2])) return null;
    return { title: 0, note: 1, url: 2, comment: Math.max(3, headerCells.length - 1) };
  },
  describeTable: ({ fileName, leadingRows }) => ({
    sourceName: 'Google Maps',
    list: {
      title: getFileStem(fileName),
      description: leadingRows.map((cells) => cells.filter(Boolean).join(',')).join('\n'),
    },
  }),
  mapRow: (row) => ({ title: row.title, url: row.url, comments: [row.note, row.comment] }),
};

/** Takeout's Saved Places.json and Reviews.json, with the new or the old property names. */
export const googleFeatureFormat = {
  sourceName: 'Google Maps',
  identifyingProperties: ['google_maps_url', 'Google Maps URL'],
  getFields: ({ location, Location: oldLocation, ...properties }) => ({
    name: location?.name ?? oldLocation?.['Business Name'] ?? properties.Title,
    address: location?.address ?? oldLocation?.Address,
    url: properties.google_maps_url ?? properties['Google Maps URL'],
    date: properties.date ?? properties.Published,
    // Without a location, `Comment` is Google's own remark that there is none.
    comment: (location ?? oldLocation) ? properties.Comment : '',
    review: properties.review_text_published ?? properties['Review Comment'],
    rating: properties.five_star_rating_published ?? properties['Star Rating'],
  }),
  mapFields: (fields) => ({
    kind: 'place',
    title: fields.name,
    url: fields.url,
    isUrlOptional: true,
    address: fields.address,
    comments: [fields.comment, fields.review],
    createdDate: fields.date,
    isDone: fields.rating !== '',
  }),
};
