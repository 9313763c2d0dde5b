import { useAccount, useTables } from './useAccount';
import { selectConversationSummaries } from '../store/conversations';

export function useHasUnreadConversations() {
  const { userId } = useAccount();
  return useTables((tables) =>
    selectConversationSummaries(tables, userId).some(({ isUnread }) => isUnread),
  );
}
