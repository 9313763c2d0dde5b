import { ConversationRow } from './ConversationRow';
import { ListScreen } from './ListScreen';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { EmptyState } from '../../components/status/EmptyState';
import { PendingPullState } from '../../components/status/PendingPullState';
import { useAccount, useTables } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import {
  hasPulledConversations,
  markConversationsRead,
  selectConversationSummaries,
} from '../../store/conversations';
import { SPACING } from '../../theme/metrics';

function NoConversations({ onWriteNote }) {
  const hasPulledList = useTables(hasPulledConversations);

  if (!hasPulledList) return <PendingPullState subject="Your conversations" />;
  return (
    <EmptyState
      icon="chatbubbles-outline"
      stampText="Findling · Private post · Only you two"
      title="No conversations yet."
      accent="yet."
      message="Reply to a note in your circle, or write one and see who answers."
      action={{ label: 'Write a note', icon: 'create-outline', onPress: onWriteNote }}
      style={{ marginTop: SPACING.xxl }}
    />
  );
}

/** Every conversation, or only the replies to one note with the route parameter `noteId`. */
export function ConversationsScreen({ navigation, route }) {
  const account = useAccount();
  const nowMs = useCurrentTime();
  const headlineVariant = useIsShortWindow() ? 'subheadline' : 'headline';
  const noteId = route.params?.noteId;
  const allSummaries = useTables((tables) => selectConversationSummaries(tables, account.userId));
  const summaries = noteId
    ? allSummaries.filter(({ conversation }) => conversation.noteId === noteId)
    : allSummaries;
  const unreadIds = summaries.filter(({ isUnread }) => isUnread).map(getConversationId);
  const [markAllRead] = useAction(() => markConversationsRead(account, unreadIds));

  const actions = (
    <>
      {unreadIds.length > 0 && (
        <IconButton icon="checkmark-done" label="Mark all as read" onPress={markAllRead} />
      )}
      {!noteId && (
        <Button
          label="My notes"
          icon="document-text-outline"
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('MyNotes')}
        />
      )}
    </>
  );
  const header = noteId ? (
    <ScreenIntro label="To your note" title="The replies." accent="replies." />
  ) : (
    <ScreenIntro
      label="Private replies to notes"
      title="Your conversations."
      accent="conversations."
      variant={headlineVariant}
    />
  );

  return (
    <ListScreen
      actions={actions}
      header={header}
      data={summaries}
      keyExtractor={getConversationId}
      renderItem={({ item: summary }) => <ConversationRow {...summary} nowMs={nowMs} />}
      ListEmptyComponent={
        <NoConversations onWriteNote={() => navigation.navigate('NoteComposer')} />
      }
    />
  );
}

function getConversationId({ conversation }) {
  return conversation.id;
}
