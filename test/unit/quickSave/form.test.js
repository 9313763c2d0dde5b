import { EMPTY_FORM, listItemFields, resolveForm } from '../../../src/domain/quickSave';

const POSITION = { lat: 38.71, lng: -9.14 };
const PHOTOS = [
  { id: 'a', path: 'photos/a.jpg' },
  { id: 'b', path: 'photos/b.jpg' },
];
const PRIVATE_COLLECTION = { visibility: 'private' };
const VISIBLE_COLLECTION = { visibility: 'followers' };

function resolveValues(fields, collections = []) {
  return resolveForm({ ...EMPTY_FORM, ...fields }, collections);
}

describe('resolveForm', () => {
  test('drops a detected position and address when the kind is not a place', () => {
    const values = resolveValues({
      text: 'Home\nRua Garrett 120\n38.7107, -9.1420',
      kind: 'photo',
    });

    expect(values).toMatchObject({ lat: null, lng: null, address: null });
  });

  test.each([
    [{ text: 'Ask Noor about the bakery' }, 'link'],
    [{ photos: PHOTOS }, 'photo'],
    [{ photos: PHOTOS, text: 'https://example.org/essay' }, 'link'],
    [{ position: POSITION }, 'place'],
    [{ position: POSITION, title: 'Café da Esquina' }, 'restaurant'],
    [{ position: POSITION, title: 'Café da Esquina', kind: 'place' }, 'place'],
  ])('gives %j the kind %s', (fields, expectedKind) => {
    expect(resolveValues(fields).kind).toBe(expectedKind);
  });

  test.each([
    [{}, [], false],
    [{ position: POSITION }, [], true],
    [{ position: POSITION, isPrivate: false }, [], false],
    [{}, [PRIVATE_COLLECTION], true],
    [{}, [PRIVATE_COLLECTION, VISIBLE_COLLECTION], false],
  ])('gives %j in %j isPrivate %s', (fields, collections, isExpectedPrivate) => {
    expect(resolveValues(fields, collections).isPrivate).toBe(isExpectedPrivate);
  });

  test('omits the position when the chosen kind is not a place', () => {
    expect(resolveValues({ position: POSITION, kind: 'book' })).toMatchObject({
      lat: null,
      lng: null,
    });
  });

  test('keeps free text that is too long for a title as the comment', () => {
    const text = 'word '.repeat(60);

    expect(resolveValues({ text }).comment).toBe(text);
  });
});

describe('listItemFields', () => {
  test('gives a link the first photo and saves the others as photos', () => {
    const form = { ...EMPTY_FORM, id: 'draft', text: 'https://example.org/essay', photos: PHOTOS };

    expect(listItemFields(form, resolveForm(form, []))).toMatchObject([
      { id: 'b', kind: 'photo', localImagePath: 'photos/b.jpg' },
      { id: 'draft', kind: 'link', localImagePath: 'photos/a.jpg' },
    ]);
  });
});
