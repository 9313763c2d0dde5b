import indexConfig from '../../firestore.indexes.json';
import * as serverQueries from '../../functions/src/queries';
import { buildQuery, QUERY_NAMES } from '../../src/services/queries';
import { createShape, hasIndex, RECORDING_FIRESTORE } from '../support/queryIndexes';

// Neither SDK exposes a query's filters, so their builders are replaced by ones that record them.
jest.mock('firebase/firestore', () => ({
  Timestamp: class {},
  collection: (firestore, collectionPath) => collectionPath,
  documentId: () => '__name__',
  where: (field, operator) => ({ field, operator }),
  orderBy: (field, direction) => ({ field, direction }),
  limit: () => null,
  query: (collectionPath, ...constraints) => ({
    collectionPath,
    constraints: constraints.filter(Boolean),
  }),
}));
jest.mock('firebase-admin/firestore', () => ({ AggregateField: { sum: (field) => ({ field }) } }));

function findUnindexedShapes(shapes) {
  return shapes.filter((shape) => !hasIndex(shape));
}

test.each(QUERY_NAMES)('the app’s %s query has its index', (queryName) => {
  const shapes = ['items', 'collections', 'notes'].map((tableName) => {
    const { collectionPath, constraints } = buildQuery(null, queryName, { tableName });
    return { ...createShape(collectionPath), constraints };
  });

  expect(findUnindexedShapes(shapes)).toEqual([]);
});

test.each(Object.entries(serverQueries))('the server’s %s has its index', (name, createQueries) => {
  const queries = [createQueries(RECORDING_FIRESTORE, {})].flat();

  expect(findUnindexedShapes(queries.map(({ shape }) => shape))).toEqual([]);
});

test.each([
  ['an exempt field', RECORDING_FIRESTORE.collection('items').where('comment', '==')],
  [
    'another order',
    RECORDING_FIRESTORE.collection('items').where('ownerId', '==').orderBy('title'),
  ],
  ['a collection group', RECORDING_FIRESTORE.collectionGroup('follows').where('followerId', '==')],
])('finds no index for a query on %s', (description, { shape }) => {
  expect(hasIndex(shape)).toBe(false);
});

test('has a TTL policy for each collection whose documents expire', () => {
  const ttlFields = indexConfig.fieldOverrides
    .filter(({ ttl }) => ttl)
    .map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`);

  expect(ttlFields.sort()).toEqual([
    'deletionMarkers.expiresAt',
    'loginCodes.expiresAt',
    'rateLimits.expiresAt',
    'rows.expiresAt',
  ]);
});
