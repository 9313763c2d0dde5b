import { createEntryLoader } from './entryLoader';
import { createEvictionWorker } from './evictionWorker';
import { createFeedWorker } from './feedWorker';
import { createFolloweeWorker } from './followeeWorker';
import { createPeopleWorker } from './peopleWorker';
import { createRelationWorker } from './relationWorker';
import { createRepliedNoteWorker } from './repliedNoteWorker';
import { createGroupContext } from '../workerGroup';

/** The workers that copy other people's rows to the phone. A sync runs them in the order below. */
export function createCircleWorkers(syncContext) {
  const context = createGroupContext(syncContext);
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
