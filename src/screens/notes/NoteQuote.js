import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/text/AppText';
import { useTables } from '../../hooks/useAccount';
import { selectLinkedItem, selectNote } from '../../store/notes';
import { useStyles } from '../../theme/useStyles';

/** The note that a conversation is about. It opens the note's linked item, if there is one. */
export function NoteQuote({ noteId }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const note = useTables((tables) => selectNote(tables, noteId));
  const item = useTables((tables) => selectLinkedItem(tables, noteId));

  const content = (
    <>
      <AppText variant="label" numberOfLines={1}>
        {item ? `The note · ${item.title}` : 'The note'}
      </AppText>
      <AppText tone={note ? 'secondary' : 'muted'}>
        {note?.body ?? 'This note is no longer available.'}
      </AppText>
    </>
  );

  if (!item) return <View style={[styles.quote, !note && styles.unavailable]}>{content}</View>;
  return (
    <Touchable
      label={`The note: ${note.body}`}
      accessibilityHint={`Opens ${item.title}`}
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
      style={styles.quote}
    >
      {content}
    </Touchable>
  );
}

function createStyles({ colors, spacing }) {
  return {
    quote: {
      borderLeftColor: colors.accent,
      borderLeftWidth: 2,
      gap: 6,
      paddingLeft: 14,
      paddingVertical: spacing.xxs,
    },
    unavailable: { borderLeftColor: colors.borderStrong },
  };
}
