import { setTimeout as delay } from 'node:timers/promises';

import { subDays } from 'date-fns/subDays';

import { CIRCLE_WINDOW_DAYS } from '../../functions/shared/limits.js';
import { SetupError } from '../backend/prerequisites.mjs';
import { RUN_DIRECTORY } from '../backend/settings.js';

const POLL_INTERVAL_MS = 300;
const TIMEOUT_MS = 180_000;
const ROW_TYPES_BY_COLLECTION = { items: 'save', collections: 'collection', notes: 'note' };

function listExpectedRowPaths({ people, now }, { path, data }) {
  const [collectionName, id] = path.split('/');
  const rowType = ROW_TYPES_BY_COLLECTION[collectionName];
  const isVisible = !data.isPrivate && data.visibility !== 'private';
  if (!rowType || !isVisible || data.serverUpdatedAt <= subDays(now, CIRCLE_WINDOW_DAYS)) return [];

  const actorId = data.ownerId ?? data.authorId;
  return Object.values(people)
    .filter(({ follows }) => follows.some((name) => people[name].userId === actorId))
    .map(({ userId }) => `feed/${userId}/rows/${rowType}_${id}`);
}

/** Resolves when the triggers have written each follower's feed rows for `documents`. */
export async function waitForFeedRows(firestore, context, documents) {
  const deadline = performance.now() + TIMEOUT_MS;
  let missingPaths = documents.flatMap((document) => listExpectedRowPaths(context, document));
  while (performance.now() < deadline) {
    const rows = await firestore.getAll(...missingPaths.map((path) => firestore.doc(path)));
    missingPaths = rows.filter((row) => !row.exists).map((row) => row.ref.path);
    if (missingPaths.length === 0) return;
    await delay(POLL_INTERVAL_MS);
  }
  throw new SetupError(
    `No trigger wrote ${missingPaths[0]} within ${TIMEOUT_MS} ms. See the logs in ${RUN_DIRECTORY}`,
  );
}
