import { sub } from 'date-fns/sub';
import { v5 as createNameBasedUuid } from 'uuid';

/** Returns the same UUID for the same `nameParts`, so that documents can refer to each other. */
export function createSeedId(...nameParts) {
  return createNameBasedUuid(nameParts.join('/'), createNameBasedUuid.URL);
}

export function getItemId(userId, title) {
  return createSeedId(userId, 'item', title);
}

/** Returns the timestamps of a create-only document. The Admin SDK stores a Date as a Timestamp. */
export function buildCreationTimestamps(now, age) {
  const createdDate = sub(now, age);
  return { createdAt: createdDate.getTime(), serverCreatedAt: createdDate };
}

export function buildEditableTimestamps(now, age, ageOfUpdate = age) {
  const updatedDate = sub(now, ageOfUpdate);
  return {
    ...buildCreationTimestamps(now, age),
    updatedAt: updatedDate.getTime(),
    editedAt: {},
    serverUpdatedAt: updatedDate,
  };
}
