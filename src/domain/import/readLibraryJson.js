import * as v from 'valibot';

import { assertRowCountWithinLimit, createDamagedFileError, ImportError } from './errors';
import { splitCollection } from './splitCollection';
import { ITEM_KINDS } from '../../../functions/shared/kinds';
import {
  ADDRESS_MAX_LENGTH,
  COMMENT_MAX_LENGTH,
  DESCRIPTION_MAX_LENGTH,
  PLACE_PROVIDER_ID_MAX_LENGTH,
  TITLE_MAX_LENGTH,
} from '../../../functions/shared/limits';
import { webUrlSchema } from '../../../functions/shared/schemas';
import { shortenText } from '../../../functions/shared/text';
import { visibilitySchema } from '../collections';
import { LIBRARY_VERSION } from '../export/libraryJson';
import { forEachInSteps, scaleProgress } from '../steps';

function createTextSchema(maxLength) {
  return v.pipe(
    v.string(),
    v.transform((text) => shortenText(text, maxLength)),
  );
}

function createDegreesSchema(maxDegrees) {
  return v.pipe(v.number(), v.minValue(-maxDegrees), v.maxValue(maxDegrees));
}

function allowNull(schema) {
  return v.nullish(schema, null);
}

const idSchema = v.pipe(v.string(), v.regex(/^[a-zA-Z0-9-]{1,64}$/));
const timestampSchema = v.pipe(v.string(), v.isoTimestamp(), v.transform(Date.parse), v.integer());
const titleSchema = v.pipe(createTextSchema(TITLE_MAX_LENGTH), v.trim(), v.nonEmpty());

const itemSchema = v.pipe(
  v.object({
    id: idSchema,
    kind: v.picklist(ITEM_KINDS),
    title: titleSchema,
    url: allowNull(webUrlSchema),
    comment: allowNull(createTextSchema(COMMENT_MAX_LENGTH)),
    imageUrl: allowNull(webUrlSchema),
    photoPath: allowNull(v.string()),
    lat: allowNull(createDegreesSchema(90)),
    lng: allowNull(createDegreesSchema(180)),
    address: allowNull(createTextSchema(ADDRESS_MAX_LENGTH)),
    placeProviderId: allowNull(v.pipe(v.string(), v.maxLength(PLACE_PROVIDER_ID_MAX_LENGTH))),
    isPrivate: v.boolean(),
    isTitleCustom: v.boolean(),
    isKindCustom: v.boolean(),
    isInspected: v.boolean(),
    createdAt: timestampSchema,
    doneAt: allowNull(timestampSchema),
    origin: allowNull(
      v.object({
        itemId: idSchema,
        userId: allowNull(idSchema),
        createdAt: allowNull(timestampSchema),
      }),
    ),
  }),
  v.forward(
    v.check(({ lat, lng }) => (lat === null) === (lng === null)),
    ['lat'],
  ),
);

const collectionSchema = v.object({
  id: idSchema,
  title: titleSchema,
  description: allowNull(createTextSchema(DESCRIPTION_MAX_LENGTH)),
  visibility: visibilitySchema,
  itemIds: v.array(v.string()),
  createdAt: timestampSchema,
});

/** Returns the valid `rows` by id, and appends each of the others to `skippedRows`. */
function* validateRows(schema, rows, { fileName, skippedRows }) {
  const rowsById = new Map();
  yield* forEachInSteps(rows, (row, index) => {
    const { issues, output } = v.safeParse(schema, row, { abortEarly: true });
    if (!issues && !rowsById.has(output.id)) {
      rowsById.set(output.id, output);
      return;
    }
    const fieldName = (issues && v.getDotPath(issues[0])) ?? 'id';
    skippedRows.push({
      fileName,
      rowNumber: index + 1,
      title: shortenText(String(row?.title ?? ''), TITLE_MAX_LENGTH),
      reason: `Its “${fieldName}” is missing or damaged.`,
    });
  });
  return rowsById;
}

function assertReadableLibrary(fileName, { version, items, collections }) {
  if (version > LIBRARY_VERSION) {
    throw new ImportError(
      'newer-version',
      `“${fileName}” comes from a newer version of Findling. Update the app, then try again.`,
    );
  }
  if (!Array.isArray(items) || !Array.isArray(collections)) {
    throw createDamagedFileError(fileName, 'its saves or collections are missing');
  }
  assertRowCountWithinLimit(fileName, Math.max(items.length, collections.length));
}

function restoreItem({ origin, photoPath, isPrivate, ...fields }, photoEntriesByPath) {
  return {
    ...fields,
    isPrivate: true,
    wasVisible: !isPrivate,
    isDone: fields.doneAt !== null,
    photo: photoEntriesByPath.get(photoPath) ?? null,
    ...(origin && {
      originItemId: origin.itemId,
      originUserId: origin.userId,
      originCreatedAt: origin.createdAt,
    }),
  };
}

function restoreCollection({ id, visibility, itemIds, ...fields }, itemsById) {
  return {
    ...fields,
    listId: id,
    visibility: 'private',
    wasVisible: visibility === 'followers',
    itemIds: [...new Set(itemIds)].filter((itemId) => itemsById.has(itemId)),
  };
}

/**
 * Reads Findling's own export. Its rows are kept as they are, two saves of one link included.
 * They come back private; `wasVisible` lets the user choose to share them again.
 */
export function* readLibraryJson(fileName, library, photoEntriesByPath = new Map()) {
  assertReadableLibrary(fileName, library);
  const report = { fileName, skippedRows: [] };
  const itemsById = yield* validateRows(itemSchema, library.items, report);
  const collectionSteps = validateRows(collectionSchema, library.collections, report);
  const collectionsById = yield* scaleProgress(collectionSteps, 1, 1);

  const items = [...itemsById.values()];
  const isPhotoMissing = items.some(
    ({ photoPath }) => photoPath !== null && !photoEntriesByPath.has(photoPath),
  );
  return {
    items: items.map((item) => restoreItem(item, photoEntriesByPath)),
    collections: [...collectionsById.values()].flatMap((collection) =>
      splitCollection(restoreCollection(collection, itemsById)),
    ),
    skippedRows: report.skippedRows,
    notices: [
      isPhotoMissing && 'Some photos aren’t in this file. Choose the whole ZIP to bring them too.',
      library.notes?.length > 0 && 'Your notes stay in the file, so nobody receives them twice.',
    ].filter(Boolean),
    sourceNames: ['Findling'],
    isFindlingExport: true,
  };
}
