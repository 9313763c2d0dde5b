import { getFileStem } from '../fileNames';

const TRACK_URI_PATTERN = /^spotify:(track|episode):(\w+)$/i;

function findColumnIndex(rows, pattern) {
  return rows
    .map((cells) => cells.findIndex((cell) => pattern.test(cell.trim())))
    .find((index) => index >= 0);
}

export const exportifyFormat = {
  columns: {
    uri: ['Track URI', 'Spotify URI'],
    name: ['Track Name'],
    artists: ['Artist Name(s)', 'Artist Name'],
    addedAt: ['Added At'],
    imageUrl: ['Album Image URL'],
  },
  requiredFields: ['uri', 'name'],
  // In every language, a name is in the column after its URI.
  inferColumns(headerCells, dataRows) {
    const uri = findColumnIndex(dataRows, TRACK_URI_PATTERN);
    const artistUri = findColumnIndex(dataRows, /^spotify:artist:/);
    if (uri === undefined || headerCells[uri]?.startsWith('spotify:')) return null;
    return {
      uri,
      name: uri + 1,
      artists: artistUri === undefined ? uri + 2 : artistUri + 1,
      addedAt: findColumnIndex(dataRows, /^\d{4}-\d\d-\d\d[T ]\d/),
      imageUrl: findColumnIndex(dataRows, /^https:\/\/i\.scdn\.co\//),
    };
  },
  describeTable: ({ fileName }) => ({
    sourceName: 'Spotify',
    list: { title: getFileStem(fileName).replace(/_/g, ' ') },
  }),
  mapRow: (row) => ({
    kind: 'song',
    title: row.name,
    url: row.uri
      .replace(TRACK_URI_PATTERN, 'https://open.spotify.com/$1/$2')
      .replace(/^spotify:local:.*/, ''),
    isUrlOptional: row.uri.startsWith('spotify:local:'),
    comments: [row.artists.replace(/\\,/g, ',').replace(/;\s*/g, ', ')],
    imageUrl: row.imageUrl,
    createdDate: row.addedAt,
  }),
};
