import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FeedAttribution } from './FeedAttribution';
import { shortenText } from '../../../functions/shared/text';
import { Button } from '../../components/controls/Button';
import { Touchable } from '../../components/controls/Touchable';
import { Thumbnail } from '../../components/graphics/Thumbnail';
import { useThumbnail } from '../../components/items/useThumbnail';
import { Card } from '../../components/layout/Card';
import { ResaveButton } from '../../components/people/ResaveButton';
import { SafetyMenu } from '../../components/people/SafetyMenu';
import { AppText } from '../../components/text/AppText';
import { useRow } from '../../hooks/useAccount';
import { useReplyToNote } from '../../hooks/useReplyToNote';
import { SPACING } from '../../theme/metrics';

const EXCERPT_MAX_LENGTH = 320;

function NoteBody({ body }) {
  const [isExpanded, setIsExpanded] = useState(body.length <= EXCERPT_MAX_LENGTH);

  return (
    <View>
      <AppText variant="bodyLarge" style={styles.body}>
        {isExpanded ? body : shortenText(body, EXCERPT_MAX_LENGTH)}
      </AppText>
      {!isExpanded && (
        <Button
          variant="label"
          label="Read more"
          onPress={() => setIsExpanded(true)}
          style={styles.expandButton}
        />
      )}
    </View>
  );
}

function LinkedItem({ item }) {
  const navigation = useNavigation();
  const thumbnail = useThumbnail(item);

  return (
    <Touchable
      label={item.title}
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
      style={styles.linkedItem}
    >
      <Thumbnail {...thumbnail} size={40} />
      <AppText weight="semibold" numberOfLines={2} style={styles.linkedTitle}>
        {item.title}
      </AppText>
    </Touchable>
  );
}

function NoteMenu({ note }) {
  const author = useRow('people', note.authorId);
  const target = { targetType: 'note', targetId: note.id };
  return (
    <SafetyMenu
      person={author}
      target={target}
      label="Note options"
      variant="plain"
      iconSize={16}
      style={styles.menuButton}
    />
  );
}

export function NoteRow({ row, nowMs, source: note, item }) {
  const replyToNote = useReplyToNote();

  // The keys reset the state of the menu and the body when the list recycles this row.
  return (
    <View>
      <FeedAttribution
        row={row}
        nowMs={nowMs}
        description="wrote a note"
        trailing={<NoteMenu key={note.id} note={note} />}
      />
      <Card style={styles.card}>
        <NoteBody key={note.id} body={note.body} />
        <View style={styles.footer}>
          {item && <LinkedItem item={item} />}
          <View style={styles.actions}>
            <Button
              label="Reply"
              accessibilityHint="Only the author sees your reply"
              icon="lock-closed-outline"
              variant="secondary"
              size="small"
              onPress={() => replyToNote(note)}
            />
            {item && <ResaveButton item={item} />}
          </View>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, marginVertical: SPACING.xxs },
  menuButton: { marginLeft: -SPACING.lg },
  body: { fontSize: 16, lineHeight: 23 },
  expandButton: { alignSelf: 'flex-start', marginBottom: -SPACING.sm },
  footer: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    justifyContent: 'flex-end',
  },
  linkedItem: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    minWidth: 140,
  },
  linkedTitle: { flex: 1, lineHeight: 19, minWidth: 0 },
  actions: { flexDirection: 'row', gap: SPACING.sm },
});
