import pLimit from 'p-limit';

import { createLimitedReader } from './limitedReader';

/**
 * Returns the context of a group of workers. Each step of reading and then writing holds the lock
 * `runExclusively`, so a slow response cannot restore a row that another worker deleted.
 */
export function createGroupContext(syncContext) {
  return { ...syncContext, reader: createLimitedReader(syncContext), runExclusively: pLimit(1) };
}
