import { convertHtmlToText } from '../html';

const STATUS_SHELVES = ['read', 'to-read', 'currently-reading'];

export const goodreadsFormat = {
  // `Private Notes` is left out on purpose: a comment can later be shown to followers.
  columns: {
    bookId: ['Book Id'],
    title: ['Title'],
    author: ['Author'],
    dateAdded: ['Date Added'],
    dateRead: ['Date Read'],
    shelves: ['Bookshelves'],
    statusShelf: ['Exclusive Shelf'],
    review: ['My Review'],
  },
  requiredFields: ['bookId', 'title', 'author'],
  describeTable: () => ({ sourceName: 'Goodreads' }),
  mapRow: (row) => ({
    kind: 'book',
    title: row.title,
    url: `https://www.goodreads.com/book/show/${Number(row.bookId)}`,
    skipReason: /^\d+(\.0+)?$/.test(row.bookId) ? null : 'Its Book Id isn’t a number.',
    comments: [row.author, convertHtmlToText(row.review)],
    createdDate: row.dateAdded,
    isDone: row.statusShelf.toLowerCase() === 'read',
    doneDate: row.dateRead,
    listTitles: `${row.shelves},${row.statusShelf}`
      .split(',')
      .filter((shelf) => !STATUS_SHELVES.includes(shelf.trim().toLowerCase())),
  }),
};
