import { getFileStem } from '../fileNames';

/** IMDb names a download after its list, or else with an id or one of these words. */
const UNNAMED_LIST_PATTERN = /^(watchlist|ratings|export|imdb|ls\d+|[\da-f-]{36})$/i;

export const imdbFormat = {
  columns: {
    position: ['Position'],
    titleId: ['Const'],
    title: ['Title'],
    url: ['URL'],
    year: ['Year'],
    created: ['Created'],
    description: ['Description'],
    rating: ['Your Rating'],
    dateRated: ['Date Rated'],
    releaseDate: ['Release Date'],
  },
  requiredFields: ['titleId', 'title'],
  describeTable({ fileName, columnIndexes }) {
    const title = getFileStem(fileName);
    const isNamedList = 'position' in columnIndexes && !UNNAMED_LIST_PATTERN.test(title);
    return { sourceName: 'IMDb', list: isNamedList ? { title } : null };
  },
  mapRow: (row) => ({
    kind: 'film',
    title: row.title,
    url: /^tt\d+$/i.test(row.titleId)
      ? `https://www.imdb.com/title/${row.titleId.toLowerCase()}/`
      : row.url,
    comments: [row.year, row.description],
    createdDate: row.created || row.dateRated,
    isDone: row.rating !== '',
    doneDate: row.dateRated,
    otherDate: row.releaseDate,
  }),
};
