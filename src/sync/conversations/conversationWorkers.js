import pLimit from 'p-limit';

import { createConversationListWorker } from './conversationListWorker';
import { createThreadWorker } from './threadWorker';
import { createCircleReader } from '../circle/circleReader';

/**
 * The workers that copy conversations and their messages to the phone. Each step of reading and then
 * writing holds one shared lock, so a slow response cannot bring back a deleted conversation.
 */
export function createConversationWorkers(syncContext) {
  const context = {
    ...syncContext,
    reader: createCircleReader(syncContext),
    runExclusively: pLimit(1),
  };
  return {
    conversations: createConversationListWorker(context),
    threads: createThreadWorker(context),
  };
}
