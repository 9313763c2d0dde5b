import * as v from 'valibot';

import { buildCircleDocuments } from '../../../dev/seed/circleDocuments.mjs';
import { PEOPLE } from '../../../dev/seed/data/people.mjs';
import { buildLibraryDocuments } from '../../../dev/seed/libraryDocuments.mjs';
import {
  displayNameSchema,
  handleSchema,
  noteBodySchema,
  titleSchema,
} from '../../../functions/shared/schemas';

const context = { people: PEOPLE, now: new Date() };
const documents = [...buildCircleDocuments(context), ...buildLibraryDocuments(context)];

function listFieldValues(fieldName) {
  return documents.flatMap(({ data }) => data[fieldName] ?? []);
}

// The Admin SDK bypasses the rules, so nothing else checks the sample data.
test.each([
  ['handle', handleSchema],
  ['displayName', displayNameSchema],
  ['title', titleSchema],
  ['body', noteBodySchema],
])('every seeded %s is valid input', (fieldName, schema) => {
  const invalidValues = listFieldValues(fieldName).filter((value) => !v.is(schema, value));

  expect(invalidValues).toEqual([]);
});

test.each(['itemIds', 'itemId'])('every seeded %s refers to a seeded item', (fieldName) => {
  const paths = new Set(documents.map(({ path }) => path));

  const missingIds = listFieldValues(fieldName).filter((itemId) => !paths.has(`items/${itemId}`));

  expect(missingIds).toEqual([]);
});

test('every seeded re-save is newer than its first save', () => {
  const resavesBeforeOrigin = documents.filter(({ data }) => data.originCreatedAt > data.createdAt);

  expect(resavesBeforeOrigin).toEqual([]);
});
