import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { FailedStatus, PendingStatus } from './DeliveryStatus';
import { IconButton } from '../../components/controls/IconButton';
import { ItemRow } from '../../components/items/ItemRow';
import { Card } from '../../components/layout/Card';
import { Divider } from '../../components/layout/Divider';
import { ListRow } from '../../components/lists/ListRow';
import { UnreadDot } from '../../components/status/UnreadDot';
import { AppText } from '../../components/text/AppText';
import { formatDayHeading } from '../../domain/timeLabels';
import { useAccount, useTables } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useToast } from '../../hooks/useToast';
import { selectConversationSummaries } from '../../store/conversations';
import { deleteNote, selectLinkedItem } from '../../store/notes';
import { KIND_LABELS } from '../../theme/kinds';
import { SIZES, SPACING } from '../../theme/metrics';

function NoteHeader({ note }) {
  const account = useAccount();
  const showToast = useToast();
  const [deleteWithUndo] = useAction(async () => {
    const undoDeletion = await deleteNote(account, note.id);
    showToast({ message: 'Note deleted', action: { label: 'Undo', onPress: undoDeletion } });
  });

  if (note.syncState === 'failed') return <FailedStatus tableName="notes" rowId={note.id} />;
  // A published note is pending again after an Undo, but then it has a `baseRow`.
  const isUnsent = note.syncState === 'pending' && !note.baseRow;
  return (
    <View style={styles.header}>
      <View style={styles.status}>
        {isUnsent ? (
          <PendingStatus />
        ) : (
          <AppText variant="label">{formatDayHeading(note.createdAt)}</AppText>
        )}
      </View>
      <IconButton
        variant="plain"
        icon="trash-outline"
        iconSize={18}
        label="Delete note"
        onPress={deleteWithUndo}
      />
    </View>
  );
}

function RepliesRow({ noteId }) {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const summaries = useTables((tables) => selectConversationSummaries(tables, userId));
  const noteSummaries = summaries.filter(({ conversation }) => conversation.noteId === noteId);
  const hasUnread = noteSummaries.some(({ isUnread }) => isUnread);

  if (noteSummaries.length === 0) return null;
  return (
    <>
      <Divider />
      <ListRow
        icon="chatbubbles-outline"
        title="Replies"
        label={hasUnread ? 'Replies, unread' : 'Replies'}
        trailing={hasUnread && <UnreadDot />}
        onPress={() => navigation.navigate('Conversations', { noteId })}
      />
    </>
  );
}

/** One of the user's own notes. */
export const NoteCard = memo(function NoteCard({ note }) {
  const item = useTables((tables) => selectLinkedItem(tables, note.id));

  return (
    <Card isPadded={false} style={styles.card}>
      <NoteHeader note={note} />
      <AppText variant="bodyLarge" style={!item && styles.lastContent}>
        {note.body}
      </AppText>
      {item && (
        <ItemRow
          item={item}
          thumbnailSize={44}
          meta={KIND_LABELS[item.kind]}
          comment={null}
          trailing={null}
          hasDivider={false}
        />
      )}
      <RepliesRow noteId={note.id} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xxs },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    marginRight: -SPACING.md,
    minHeight: SIZES.touchTarget,
  },
  status: { flex: 1 },
  lastContent: { marginBottom: 14 },
});
