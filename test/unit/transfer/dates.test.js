import { parseImportFile } from '../../../src/domain/import/parseImportFile';
import { createTextFile } from '../../support/importFiles';

function parseDateColumn(dates, { dateOrder } = {}) {
  const rows = dates.map((date, index) => `Title,https://example.com/${index},"${date}"`);
  const file = createTextFile('links.csv', ['Title,URL,Date', ...rows].join('\n'));
  return parseImportFile({ ...file, dateOrder }).items.map((item) => new Date(item.createdAt));
}

test.each([
  ['2024-03-25', '2024-03-25T00:00'],
  ['2024/3/25', '2024-03-25T00:00'],
  ['20240325', '2024-03-25T00:00'],
  ['3/25/2024', '2024-03-25T00:00'],
  ['25/03/24', '2024-03-25T00:00'],
  ['05.03.2024', '2024-03-05T00:00'],
  ['3/3/2024', '2024-03-03T00:00'],
  ['25-Mar-24', '2024-03-25T00:00'],
  ['Monday, March 25th, 2024', '2024-03-25T00:00'],
  ['45376', '2024-03-25T00:00'],
  ['3/25/2024 2:05 PM', '2024-03-25T14:05'],
  ['3/25/2024 12:05 AM', '2024-03-25T00:05'],
  ['2024-03-25 14:05:09 UTC', '2024-03-25T14:05:09Z'],
  ['2024-03-25T14:05:09.250+02:00', '2024-03-25T12:05:09.250Z'],
  ['Mon, 25 Mar 2024 14:05:09 GMT', '2024-03-25T14:05:09Z'],
  ['1711375509', '2024-03-25T14:05:09Z'],
  ['1711375509000', '2024-03-25T14:05:09Z'],
  ['1711375509000000', '2024-03-25T14:05:09Z'],
])('reads %s as %s', (text, expectedTime) => {
  expect(parseDateColumn([text])).toEqual([new Date(expectedTime)]);
});

test('skips a row whose day does not exist', () => {
  expect(parseDateColumn(['2024-02-30'])).toEqual([]);
});

test.each([
  ['25/03/2024', '2024-02-01T00:00'],
  ['03/25/2024', '2024-01-02T00:00'],
])('lets a later %s settle 01/02/2024', (laterDate, expectedTime) => {
  expect(parseDateColumn(['01/02/2024', laterDate])[0]).toEqual(new Date(expectedTime));
});

test('lets another column settle an ambiguous one', () => {
  const file = createTextFile(
    'imdb.csv',
    'Const,Title,Created,Release Date\ntt1,Tide,1/2/2024,25/3/1998',
  );

  expect(new Date(parseImportFile(file).items[0].createdAt)).toEqual(new Date('2024-02-01T00:00'));
});

test('names the row and both readings of a date that nothing settles', () => {
  expect(() => parseDateColumn(['2024-03-25', '01/02/2024'])).toThrow(
    'The date “01/02/2024” in row 3 of “links.csv” could be 1 February 2024 or 2 January 2024',
  );
});

test('does not guess when a column contradicts itself', () => {
  expect(() => parseDateColumn(['25/03/2024', '03/25/2024', '01/02/2024'])).toThrow('could be');
});

test('reads an ambiguous date in the order that the user chose', () => {
  expect(parseDateColumn(['01/02/2024'], { dateOrder: 'day-first' })).toEqual([
    new Date('2024-02-01T00:00'),
  ]);
});
