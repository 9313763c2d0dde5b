import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { collapseWhitespace } from '../../../functions/shared/text';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/graphics/Icon';
import { PersonAvatar } from '../../components/people/PersonAvatar';
import { UnreadDot } from '../../components/status/UnreadDot';
import { AppText } from '../../components/text/AppText';
import { getMessageTime } from '../../domain/conversations';
import { formatShortTime } from '../../domain/timeLabels';
import { useAccount, useRow, useTables } from '../../hooks/useAccount';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { selectLinkedItem, selectNote } from '../../store/notes';
import { useStyles } from '../../theme/useStyles';

const UNSENT_ICONS = {
  pending: { name: 'time-outline', tone: 'warning' },
  failed: { name: 'alert-circle-outline', tone: 'danger' },
};

/** Names the note, because two people can have several conversations. */
function selectTopic(tables, { noteId, noteAuthorId }, userId) {
  const subject = selectLinkedItem(tables, noteId)?.title ?? selectNote(tables, noteId)?.body;
  const noteLabel = noteAuthorId === userId ? 'Your note' : 'Their note';
  return subject ? `${noteLabel} · ${collapseWhitespace(subject)}` : noteLabel;
}

function formatPreview({ senderId, body, syncState }, userId) {
  const text = collapseWhitespace(body);
  if (senderId !== userId) return text;
  return `${syncState === 'failed' ? 'Not sent' : 'You'}: ${text}`;
}

/** Takes the fields of a conversation summary as props, so that an unchanged row does not render. */
export const ConversationRow = memo(function ConversationRow({
  conversation,
  personId,
  latestMessage,
  isBlocked,
  isUnread,
  nowMs,
}) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const lineCount = isLargeText ? 2 : 1;
  const { userId } = useAccount();
  const person = useRow('people', personId);
  const topic = useTables((tables) => selectTopic(tables, conversation, userId));
  const name = person?.displayName ?? 'Someone';
  const preview = isBlocked ? 'You blocked this person' : formatPreview(latestMessage, userId);
  const timeLabel = formatShortTime(getMessageTime(latestMessage), nowMs);
  const unsentIcon = UNSENT_ICONS[latestMessage.syncState];

  return (
    <Touchable
      label={isUnread ? `${name}, unread` : name}
      accessibilityHint={`${preview}. ${topic}. ${timeLabel}`}
      onPress={() => navigation.navigate('Conversation', { conversationId: conversation.id })}
      style={styles.row}
    >
      <PersonAvatar person={person} size={48} />
      <View style={styles.lines}>
        <View style={!isLargeText && styles.line}>
          <AppText variant="title" numberOfLines={lineCount} style={!isLargeText && styles.text}>
            {name}
          </AppText>
          <AppText variant="label" tone={isUnread ? 'accent' : 'muted'}>
            {timeLabel}
          </AppText>
        </View>
        <AppText variant="label" numberOfLines={lineCount}>
          {topic}
        </AppText>
        <View style={styles.line}>
          <AppText tone={isUnread ? 'primary' : 'secondary'} numberOfLines={2} style={styles.text}>
            {preview}
          </AppText>
          {unsentIcon && <Icon size={18} {...unsentIcon} />}
          {isUnread && <UnreadDot />}
        </View>
      </View>
    </Touchable>
  );
});

function createStyles({ colors, sizes, spacing }) {
  return {
    row: {
      borderBottomColor: colors.border,
      borderBottomWidth: sizes.hairline,
      flexDirection: 'row',
      gap: 14,
      paddingVertical: 14,
    },
    lines: { flex: 1, gap: spacing.xs },
    line: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
    text: { flex: 1, minWidth: 0 },
  };
}
