import { memo } from 'react';
import { View } from 'react-native';

import { FailedStatus, PendingStatus } from './DeliveryStatus';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/text/AppText';
import { formatMessageTime } from '../../domain/conversations';
import { useAccount, useRow } from '../../hooks/useAccount';
import { useStyles } from '../../theme/useStyles';

function MessageStatus({ message, isLast }) {
  const styles = useStyles(createStyles);

  if (message.syncState === 'failed') {
    return <FailedStatus tableName="messages" rowId={message.id} />;
  }
  if (!isLast) return null;
  if (message.syncState === 'pending') return <PendingStatus style={styles.status} />;
  return (
    <AppText variant="label" style={styles.status}>
      {formatMessageTime(message)}
    </AppText>
  );
}

/** A message bubble, under `dayHeading` when it is the first of its day. */
export const MessageRow = memo(function MessageRow({ message, dayHeading, isLast, onSelect }) {
  const styles = useStyles(createStyles);
  const isOwn = message.senderId === useAccount().userId;
  const sender = useRow('people', message.senderId);

  function selectMessage() {
    onSelect(message);
  }

  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      {dayHeading && (
        <AppText role="heading" variant="label" style={styles.dayHeading}>
          {dayHeading}
        </AppText>
      )}
      <Touchable
        label={`${isOwn ? 'You' : (sender?.displayName ?? 'Someone')}: ${message.body}`}
        onPress={selectMessage}
        onLongPress={selectMessage}
        style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}
      >
        <AppText tone={isOwn ? 'inverse' : 'primary'}>{message.body}</AppText>
      </Touchable>
      <MessageStatus message={message} isLast={isLast} />
    </View>
  );
});

function createStyles({ colors, radii, spacing }) {
  return {
    row: { alignItems: 'flex-start', paddingTop: spacing.sm },
    ownRow: { alignItems: 'flex-end' },
    dayHeading: { alignSelf: 'center', marginBottom: spacing.md, marginTop: 14 },
    bubble: {
      borderRadius: radii.sheet,
      justifyContent: 'center',
      maxWidth: '80%',
      paddingHorizontal: 15,
      paddingVertical: 10,
    },
    ownBubble: { backgroundColor: colors.backgroundInverse, borderBottomRightRadius: 6 },
    otherBubble: { backgroundColor: colors.surface, borderBottomLeftRadius: 6 },
    status: { marginTop: spacing.sm },
  };
}
