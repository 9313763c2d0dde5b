import { addDays } from 'date-fns/addDays';
import { sub } from 'date-fns/sub';

import { CATALOG } from './data/catalog.mjs';
import { COLLECTIONS } from './data/collections.mjs';
import { FORMER_MEMBER, SAVES } from './data/saves.mjs';
import { buildEditableTimestamps, createSeedId, getItemId } from './documentFields.mjs';

const COLLECTION_AGE = { days: 150 };
const FORMER_MEMBER_SAVE_AGE = { days: 160 };

function findFirstSave(context, owner, save) {
  if (save.from === FORMER_MEMBER) return { userId: null, age: FORMER_MEMBER_SAVE_AGE };
  if (!save.from) return { userId: context.people[owner].userId, age: save.age };
  const sourceSave = SAVES[save.from].find(({ title }) => title === save.title);
  return findFirstSave(context, save.from, sourceSave);
}

function buildCreditFields(context, owner, save) {
  const firstSave = findFirstSave(context, owner, save);
  const sourceUserId = context.people[save.from]?.userId ?? FORMER_MEMBER;
  return {
    originItemId: save.from ? getItemId(sourceUserId, save.title) : null,
    originUserId: firstSave.userId,
    originCreatedAt: save.from ? sub(context.now, firstSave.age).getTime() : null,
  };
}

function buildItemDocument(context, owner, save) {
  const { title, age, comment = null, isPrivate = false, isDone = false } = save;
  const { kind, url = null, lat = null, lng = null, address = null } = CATALOG[title];
  const ownerId = context.people[owner].userId;
  const timestamps = buildEditableTimestamps(context.now, age);
  return {
    path: `items/${getItemId(ownerId, title)}`,
    data: {
      ownerId,
      kind,
      title,
      url,
      comment,
      imageUrl: null,
      lat,
      lng,
      address,
      placeProviderId: null,
      isPrivate,
      isImported: false,
      doneAt: isDone ? addDays(timestamps.createdAt, 2).getTime() : null,
      isTitleCustom: false,
      isKindCustom: false,
      isInspected: true,
      ...buildCreditFields(context, owner, save),
      ...timestamps,
      deletedAt: null,
    },
    image: { fieldName: 'imageUrl', ownerId, title, ...CATALOG[title] },
  };
}

function buildCollectionDocument({ people, now }, collection) {
  const { owner, title, description = null, visibility, age, itemTitles } = collection;
  const ownerId = people[owner].userId;
  const itemIds = itemTitles.map((itemTitle) => getItemId(ownerId, itemTitle));
  return {
    path: `collections/${createSeedId(ownerId, 'collection', title)}`,
    data: {
      ownerId,
      title,
      description,
      visibility,
      itemIds,
      lastAddedItemId: itemIds[0],
      isImported: false,
      ...buildEditableTimestamps(now, COLLECTION_AGE, age),
      deletedAt: null,
    },
  };
}

export function buildLibraryDocuments(context) {
  return [
    ...Object.entries(SAVES).flatMap(([owner, saves]) =>
      saves.map((save) => buildItemDocument(context, owner, save)),
    ),
    ...COLLECTIONS.map((collection) => buildCollectionDocument(context, collection)),
  ];
}
