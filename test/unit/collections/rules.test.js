import { COLLECTION_MAX_ENTRIES } from '../../../functions/shared/limits';
import {
  addEntries,
  createCollection,
  describeExcessEntries,
  editCollection,
  isHiddenEntry,
  removeEntries,
  reorderEntries,
  restoreEntries,
} from '../../../src/domain/collections';
import { createItemIds } from '../../support/collectionData';

const REQUIRED_FIELDS = { id: 'heists', ownerId: 'ana', title: 'Heists' };

function buildCollection(itemIds = []) {
  return { ...createCollection(REQUIRED_FIELDS), itemIds };
}

describe('createCollection', () => {
  test('is private and empty by default', () => {
    expect(createCollection(REQUIRED_FIELDS)).toMatchObject({ visibility: 'private', itemIds: [] });
  });

  test.each([
    ['a blank title', { title: '  ' }, 'Give it a title.'],
    ['a title of 201 characters', { title: 'a'.repeat(201) }, 'Keep it to 200 characters.'],
    ['a description of 501 characters', { description: 'a'.repeat(501) }, 'Keep it to 500'],
    ['an unknown visibility', { visibility: 'public' }, '"public"'],
  ])('refuses %s', (_, fields, expectedMessage) => {
    expect(() => createCollection({ ...REQUIRED_FIELDS, ...fields })).toThrow(expectedMessage);
  });
});

describe('editCollection', () => {
  test('stores a blank description as null', () => {
    const collection = createCollection({ ...REQUIRED_FIELDS, description: 'One last job' });

    expect(editCollection(collection, { description: ' ' }).description).toBeNull();
  });
});

describe('addEntries', () => {
  test('appends each new id once', () => {
    expect(addEntries(buildCollection(['a']), ['c', 'a', 'b', 'c']).itemIds).toEqual([
      'a',
      'c',
      'b',
    ]);
  });

  test('records the last added id', () => {
    expect(addEntries(buildCollection(['a']), ['b', 'a']).lastAddedItemId).toBe('b');
  });

  test('returns a full collection unchanged when every id is already an entry', () => {
    const collection = buildCollection(createItemIds(COLLECTION_MAX_ENTRIES));

    expect(addEntries(collection, ['item-0'])).toBe(collection);
  });

  test('accepts the 500th entry', () => {
    expect(addEntries(buildCollection(createItemIds(499)), ['a']).itemIds).toHaveLength(500);
  });

  test('refuses the 501st entry', () => {
    expect(() => addEntries(buildCollection(createItemIds(500)), ['a'])).toThrow(
      '“Heists” is full. A collection holds up to 500 saves.',
    );
  });

  test('states the free capacity when only some of the ids fit', () => {
    expect(() => addEntries(buildCollection(createItemIds(498)), ['a', 'b', 'c'])).toThrow(
      '“Heists” has room for 2 more.',
    );
  });
});

describe('removeEntries', () => {
  test('keeps the order of the other entries', () => {
    expect(removeEntries(buildCollection(['a', 'b', 'c']), new Set(['b'])).itemIds).toEqual([
      'a',
      'c',
    ]);
  });

  test('returns the collection unchanged when no id is an entry', () => {
    const collection = buildCollection(['a']);

    expect(removeEntries(collection, new Set(['b']))).toBe(collection);
  });
});

describe('restoreEntries', () => {
  test('reinserts each entry at its previous index', () => {
    const removal = { previousItemIds: ['a', 'b', 'c', 'd'], restoredIdSet: new Set(['a', 'c']) };

    const { itemIds } = restoreEntries(buildCollection(['b', 'd', 'e']), removal);

    expect(itemIds).toEqual(['a', 'b', 'c', 'd', 'e']);
  });

  test('does not duplicate an entry that was added again', () => {
    const removal = { previousItemIds: ['a', 'b'], restoredIdSet: new Set(['a']) };

    expect(restoreEntries(buildCollection(['b', 'a']), removal).itemIds).toEqual(['b', 'a']);
  });

  test('restores an entry of a collection that was already above the limit', () => {
    const previousItemIds = createItemIds(502);
    const removal = { previousItemIds, restoredIdSet: new Set(['item-0']) };

    const { itemIds } = restoreEntries(buildCollection(previousItemIds.slice(1)), removal);

    expect(itemIds).toEqual(previousItemIds);
  });
});

describe('reorderEntries', () => {
  test.each([
    ['applies the given order', ['c', 'a', 'b'], ['c', 'a', 'b']],
    ['keeps an entry that the order omits', ['c', 'a'], ['c', 'a', 'b']],
    ['ignores an id that is not an entry', ['c', 'x', 'b', 'a'], ['c', 'b', 'a']],
  ])('%s', (_, orderedIds, expectedIds) => {
    expect(reorderEntries(buildCollection(['a', 'b', 'c']), orderedIds).itemIds).toEqual(
      expectedIds,
    );
  });
});

describe('describeExcessEntries', () => {
  test('is null at the limit', () => {
    expect(describeExcessEntries(buildCollection(createItemIds(500)))).toBeNull();
  });

  test('states how many entries to remove', () => {
    expect(describeExcessEntries(buildCollection(createItemIds(502)))).toContain('Remove 2 saves');
  });
});

test.each([
  ['followers', true, true],
  ['followers', false, false],
  ['private', true, false],
])('isHiddenEntry with visibility %s and isPrivate %s is %s', (visibility, isPrivate, expected) => {
  expect(isHiddenEntry({ visibility }, { isPrivate })).toBe(expected);
});
