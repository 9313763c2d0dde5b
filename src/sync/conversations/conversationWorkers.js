import { createConversationListWorker } from './conversationListWorker';
import { createThreadWorker } from './threadWorker';
import { createGroupContext } from '../workerGroup';

/** The workers that copy conversations and their messages to the phone. */
export function createConversationWorkers(syncContext) {
  const context = createGroupContext(syncContext);
  return {
    conversations: createConversationListWorker(context),
    threads: createThreadWorker(context),
  };
}
