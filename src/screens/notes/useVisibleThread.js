import { useEffect } from 'react';

import { getReplyNotificationId } from '../../domain/notifications';
import { useAccount, useTables } from '../../hooks/useAccount';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useErrorToast } from '../../hooks/useToast';
import { markConversationsRead, selectConversationSummaries } from '../../store/conversations';

async function markThreadRead(account, conversationId) {
  await markConversationsRead(account, [conversationId]);
  await account.device.notifications.dismissNotification(getReplyNotificationId(conversationId));
}

/** While the screen is visible, keeps the thread live and marks each reply as read. */
export function useVisibleThread(conversationId) {
  const account = useAccount();
  const showError = useErrorToast();
  const isVisible = useIsScreenVisible();
  const unreadReplyId = useTables(
    (tables) =>
      selectConversationSummaries(tables, account.userId).find(
        ({ conversation, isUnread }) => isUnread && conversation.id === conversationId,
      )?.latestReply.id,
  );

  useEffect(
    () => (isVisible ? account.sync.workers.threads.watchThread(conversationId) : undefined),
    [account, conversationId, isVisible],
  );

  useEffect(() => {
    if (!isVisible || !unreadReplyId) return;
    markThreadRead(account, conversationId).catch(showError);
  }, [account, conversationId, isVisible, showError, unreadReplyId]);
}
