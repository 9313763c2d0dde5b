import { getFileStem } from '../fileNames';
import { convertHtmlToText } from '../html';

function mapFilm(row, text) {
  return {
    kind: 'film',
    title: row.name,
    url: row.url,
    comments: [row.year, convertHtmlToText(text)],
    matchKey: `${row.name}|${row.year}`,
  };
}

/** watchlist.csv, watched.csv, ratings.csv, diary.csv, reviews.csv and likes/films.csv. */
export const letterboxdFilmsFormat = {
  columns: {
    date: ['Date'],
    name: ['Name'],
    year: ['Year'],
    url: ['Letterboxd URI'],
    rating: ['Rating'],
    review: ['Review'],
    watchedDate: ['Watched Date'],
  },
  requiredFields: ['name', 'url'],
  describeTable({ fileName, columnIndexes }) {
    const stem = getFileStem(fileName);
    const isDiary = 'watchedDate' in columnIndexes;
    const isWatched =
      isDiary || 'rating' in columnIndexes || /\bwatched/i.test(stem.replace(/_/g, ' '));
    const isRenamed = !isWatched && !/watchlist|^films$/i.test(stem);
    return {
      sourceName: 'Letterboxd',
      isWatched,
      // A diary row links to that viewing instead of the film, so `matchKey` finds its film.
      isSupplement: isDiary,
      notice: isRenamed
        ? `“${fileName}” is read as a watchlist. If you’ve seen these films, name it watched.csv.`
        : null,
    };
  },
  mapRow: (row, { isWatched }) => ({
    ...mapFilm(row, row.review),
    createdDate: row.date,
    isDone: isWatched,
    doneDate: row.watchedDate || row.date,
  }),
};

export const letterboxdListFormat = {
  columns: {
    position: ['Position'],
    name: ['Name'],
    year: ['Year'],
    url: ['URL'],
    description: ['Description'],
  },
  requiredFields: ['position', 'name', 'year', 'url'],
  describeTable({ fileName, leadingRows }) {
    const [names = [], values = []] = leadingRows.slice(-2);
    const metadata = Object.fromEntries(
      names.map((name, index) => [name.trim().toLowerCase(), values[index]?.trim()]),
    );
    return {
      sourceName: 'Letterboxd',
      list: {
        title: metadata.name || getFileStem(fileName),
        description: convertHtmlToText(metadata.description ?? ''),
      },
      listDate: metadata.date,
    };
  },
  mapRow: (row, { listDate }) => ({ ...mapFilm(row, row.description), createdDate: listDate }),
};
