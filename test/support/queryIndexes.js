// The emulator runs any query, while Firestore refuses one without an index. A query's shape is
// `{ collectionId, queryScope, constraints }`; a constraint is `{ field, operator }` for a filter
// or `{ field, direction }` for an order.
import isEqual from 'fast-deep-equal';

import indexConfig from '../../firestore.indexes.json';

const EQUALITY_MODES = { '==': 'ASCENDING', in: 'ASCENDING', 'array-contains': 'CONTAINS' };
const ORDER_MODES = { asc: 'ASCENDING', desc: 'DESCENDING' };
const AUTOMATIC_INDEXES = ['ASCENDING', 'DESCENDING', 'CONTAINS'].map((order) => ({
  order,
  queryScope: 'COLLECTION',
}));

function getMode({ order, arrayConfig }) {
  return order ?? arrayConfig;
}

/** Returns the `[field, mode]` pairs of the index: equality filters, then ranges and orders. */
function listIndexFields(constraints) {
  const equalities = constraints.filter(({ operator }) => operator in EQUALITY_MODES);
  const orderings = constraints.filter(({ operator }) => !(operator in EQUALITY_MODES));
  const modesByField = new Map([
    ...equalities.map(({ field, operator }) => [field, EQUALITY_MODES[operator]]),
    ...orderings.map(({ field, direction = 'asc' }) => [field, ORDER_MODES[direction]]),
  ]);
  // Every index ends with the document id, in the direction of its last field.
  const fields = [...modesByField].filter(([field]) => field !== '__name__');
  const idMode = modesByField.get('__name__');
  return !idMode || idMode === fields.at(-1)?.[1] ? fields : [...modesByField];
}

function hasSingleFieldIndex({ collectionId, queryScope }, [field, mode]) {
  const overrides = indexConfig.fieldOverrides.filter(
    ({ collectionGroup }) => collectionGroup === collectionId,
  );
  const override =
    overrides.find(({ fieldPath }) => fieldPath === field) ??
    overrides.find(({ fieldPath }) => fieldPath === '*');
  return (override?.indexes ?? AUTOMATIC_INDEXES).some(
    (index) => index.queryScope === queryScope && getMode(index) === mode,
  );
}

function hasCompositeIndex({ collectionId, queryScope }, fields) {
  return indexConfig.indexes.some(
    (index) =>
      index.collectionGroup === collectionId &&
      index.queryScope === queryScope &&
      isEqual(
        index.fields.map((field) => [field.fieldPath, getMode(field)]),
        fields,
      ),
  );
}

export function hasIndex(shape) {
  const fields = listIndexFields(shape.constraints);
  if (fields.length === 0) return true;
  return fields.length === 1
    ? hasSingleFieldIndex(shape, fields[0])
    : hasCompositeIndex(shape, fields);
}

export function createShape(collectionPath, queryScope = 'COLLECTION') {
  return { collectionId: collectionPath.split('/').at(-1), queryScope, constraints: [] };
}

function createQueryRecorder(shape) {
  function addConstraints(...constraints) {
    return createQueryRecorder({ ...shape, constraints: [...shape.constraints, ...constraints] });
  }
  return {
    shape,
    where: (field, operator) => addConstraints({ field, operator }),
    orderBy: (field, direction) => addConstraints({ field, direction }),
    aggregate: (aggregateFields) => addConstraints(...Object.values(aggregateFields)),
    select: () => addConstraints(),
  };
}

/** Stands in for the Admin SDK's Firestore. Each query that it builds has its `shape`. */
export const RECORDING_FIRESTORE = {
  collection: (path) => createQueryRecorder(createShape(path)),
  collectionGroup: (collectionId) =>
    createQueryRecorder(createShape(collectionId, 'COLLECTION_GROUP')),
};
