import { useEffect } from 'react';

import { FeedList } from './FeedList';
import { CIRCLE_WINDOW_DAYS } from '../../../functions/shared/limits';
import { IconButton } from '../../components/controls/IconButton';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { useAccount, useTables } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useHasUnreadConversations } from '../../hooks/useHasUnreadConversations';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { promptForNotifications } from '../../store/notificationPrompt';
import { selectFolloweeIds } from '../../store/relations';

/** A new phone restores its follows, so it has no first follow at which to ask. */
function useNotificationPrompt() {
  const account = useAccount();
  const hasFollowees = useTables((tables) => selectFolloweeIds(tables).size > 0);
  const [runPrompt] = useAction(() => promptForNotifications(account));

  useEffect(() => {
    if (hasFollowees) runPrompt();
  }, [hasFollowees, runPrompt]);
}

function CircleHeader({ navigation }) {
  const { isOffline } = useSyncStatus();
  const hasUnread = useHasUnreadConversations();

  return (
    <TabHeader
      label={`Last ${CIRCLE_WINDOW_DAYS} days${isOffline ? ' · Offline' : ''}`}
      title="Your circle."
      accent="circle."
      trailing={
        <>
          <IconButton
            icon="person-add-outline"
            label="Find people"
            onPress={() => navigation.navigate('FindPeople')}
          />
          <IconButton
            icon="chatbubbles-outline"
            label="Conversations"
            hasUnread={hasUnread}
            onPress={() => navigation.navigate('Conversations')}
          />
        </>
      }
    />
  );
}

export function CircleScreen({ navigation }) {
  useNotificationPrompt();

  return (
    <Screen>
      <CircleHeader navigation={navigation} />
      <FeedList />
    </Screen>
  );
}
