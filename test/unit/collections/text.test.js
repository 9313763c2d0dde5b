import {
  formatCollectionShareText,
  formatEntryNumber,
  quoteTitle,
} from '../../../src/domain/collectionText';
import { createItem } from '../../../src/domain/items';

const FILM = createItem({ kind: 'film', title: 'Lisbon Story', url: 'https://example.com/film' });
const PLACE = createItem({ kind: 'place', title: 'Jardim do Torel', address: 'Rua Júlio 1' });

describe('formatCollectionShareText', () => {
  test('numbers the items under the title and the description', () => {
    const text = formatCollectionShareText({ title: 'Lisbon', description: 'On foot' }, [
      FILM,
      PLACE,
    ]);

    expect(text).toBe(
      'Lisbon\nOn foot\n\n1. Lisbon Story\nhttps://example.com/film\n\n2. Jardim do Torel\nRua Júlio 1',
    );
  });

  test('omits the comment of an item', () => {
    const item = { ...PLACE, comment: 'Where we met' };

    const text = formatCollectionShareText({ title: 'Lisbon', description: null }, [item]);

    expect(text).toBe('Lisbon\n\n1. Jardim do Torel\nRua Júlio 1');
  });
});

test.each([
  [0, '01'],
  [9, '10'],
  [499, '500'],
])('formatEntryNumber(%i) is %s', (index, expected) => {
  expect(formatEntryNumber(index)).toBe(expected);
});

test('quoteTitle shortens a long title', () => {
  expect(quoteTitle('word '.repeat(40))).toMatch(/^“.{1,39}…”$/);
});
