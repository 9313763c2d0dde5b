import pLimit from 'p-limit';

import { createCircleReader } from './circleReader';
import { createEntryLoader } from './entryLoader';
import { createEvictionWorker } from './evictionWorker';
import { createFeedWorker } from './feedWorker';
import { createFolloweeWorker } from './followeeWorker';
import { createPeopleWorker } from './peopleWorker';
import { createRelationWorker } from './relationWorker';
import { createRepliedNoteWorker } from './repliedNoteWorker';

/**
 * The workers that copy other people's rows to the phone. Each step of reading and then writing
 * holds one shared lock, so a slow response cannot bring back a row that another worker evicted.
 * A sync takes the lock in the order below.
 */
export function createCircleWorkers(syncContext) {
  const context = {
    ...syncContext,
    reader: createCircleReader(syncContext),
    runExclusively: pLimit(1),
  };
  const relations = createRelationWorker(context);
  const followees = { ...createFolloweeWorker(context), loadEntries: createEntryLoader(context) };

  return {
    relations,
    feed: createFeedWorker(context, { followees, relations }),
    people: createPeopleWorker(context),
    followees,
    repliedNotes: createRepliedNoteWorker(context),
    eviction: createEvictionWorker(context),
  };
}
