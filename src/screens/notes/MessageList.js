import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MessageMenu } from './MessageMenu';
import { MessageRow } from './MessageRow';
import { NoteQuote } from './NoteQuote';
import { OlderMessagesButton } from './OlderMessagesButton';
import { AppList } from '../../components/lists/AppList';
import { EmptyState } from '../../components/status/EmptyState';
import { PendingPullState } from '../../components/status/PendingPullState';
import { getMessageTime, isFirstOfDay } from '../../domain/conversations';
import { formatDayHeading } from '../../domain/timeLabels';
import { useAccount, useRow, useTables } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { getThreadCursorId, selectThread } from '../../store/messages';
import { SPACING } from '../../theme/metrics';

function FirstReplyHint() {
  return (
    <EmptyState
      isCompact
      icon="lock-closed-outline"
      stampText="Only you two"
      title="Reply in private."
      message="Other followers never see this conversation."
      style={styles.hint}
    />
  );
}

/** The quoted note, then the thread. It opens at the last message and pages upwards. */
export function MessageList({ conversation, listProps }) {
  const { threads } = useAccount().sync.workers;
  const nowMs = useCurrentTime();
  const messages = useTables((tables) => selectThread(tables, conversation.id));
  const cursor = useRow('cursors', getThreadCursorId(conversation.id));
  const [initialIndex] = useState(messages.length > 0 ? messages.length - 1 : undefined);
  const [selectedMessage, setSelectedMessage] = useState(null);
  const [loadOlderPage, isLoadingOlderPage] = useAction(threads.requestOlderPage);
  const isAwaitingPull = !cursor && conversation.lastMessage !== null;

  function renderMessage({ item: message, index }) {
    const hasHeading = isFirstOfDay(message, messages[index - 1]);
    return (
      <MessageRow
        message={message}
        dayHeading={hasHeading ? formatDayHeading(getMessageTime(message), nowMs) : null}
        isLast={index === messages.length - 1}
        onSelect={setSelectedMessage}
      />
    );
  }

  const header = (
    <>
      <NoteQuote noteId={conversation.noteId} />
      {isAwaitingPull && <PendingPullState subject="This conversation" />}
      {cursor?.hasOlderRows && (
        <OlderMessagesButton isLoading={isLoadingOlderPage} onPress={loadOlderPage} />
      )}
    </>
  );

  return (
    <>
      <AppList
        isPositionMaintained
        data={messages}
        keyExtractor={(message) => message.id}
        renderItem={renderMessage}
        initialScrollIndex={initialIndex}
        onStartReached={cursor?.hasOlderRows ? loadOlderPage : undefined}
        onStartReachedThreshold={1}
        ListHeaderComponent={header}
        ListEmptyComponent={isAwaitingPull ? null : FirstReplyHint}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...listProps}
      />
      <MessageMenu message={selectedMessage} onClose={() => setSelectedMessage(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.sm, paddingHorizontal: SPACING.screen, paddingTop: 10 },
  hint: { marginTop: SPACING.xl },
});
