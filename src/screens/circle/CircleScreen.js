import { FeedList } from './FeedList';
import { CIRCLE_WINDOW_DAYS } from '../../../functions/shared/limits';
import { IconButton } from '../../components/controls/IconButton';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { useHasUnreadConversations } from '../../hooks/useHasUnreadConversations';
import { useSyncStatus } from '../../hooks/useSyncStatus';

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
  return (
    <Screen>
      <CircleHeader navigation={navigation} />
      <FeedList />
    </Screen>
  );
}
