import { ListScreen } from './ListScreen';
import { NoteCard } from './NoteCard';
import { Button } from '../../components/controls/Button';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { EmptyState } from '../../components/status/EmptyState';
import { PendingPullState } from '../../components/status/PendingPullState';
import { useTables } from '../../hooks/useAccount';
import { hasPulledOwnRows, listLiveRows } from '../../store/selectors';
import { SPACING } from '../../theme/metrics';

export function MyNotesScreen({ navigation }) {
  const notes = useTables((tables) => listLiveRows(tables.notes));
  const hasPulledNotes = useTables((tables) => hasPulledOwnRows(tables, 'notes'));
  const writeAction = {
    label: 'Write a note',
    icon: 'create-outline',
    onPress: () => navigation.navigate('NoteComposer'),
  };

  const emptyState = hasPulledNotes ? (
    <EmptyState
      icon="create-outline"
      stampText="Findling · A few words · Pass it on"
      title="No notes yet."
      accent="yet."
      message="Tell your followers about something you found. Each reply comes back to you alone."
      action={writeAction}
      style={{ marginTop: SPACING.xxl }}
    />
  ) : (
    <PendingPullState subject="Your notes" />
  );

  return (
    <ListScreen
      actions={notes.length > 0 && <Button variant="secondary" size="small" {...writeAction} />}
      header={<ScreenIntro label="Sent to your followers" title="Your notes." accent="notes." />}
      data={notes}
      keyExtractor={(note) => note.id}
      renderItem={({ item: note }) => <NoteCard note={note} />}
      ListEmptyComponent={emptyState}
    />
  );
}
