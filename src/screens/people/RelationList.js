import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { PersonList } from './PersonList';
import { SyncRefreshControl } from '../../components/lists/SyncRefreshControl';
import { EmptyState } from '../../components/status/EmptyState';
import { PendingPullState } from '../../components/status/PendingPullState';
import { useTables } from '../../hooks/useAccount';
import { useRelationRefresh } from '../../hooks/useRelationRefresh';
import { listPeople } from '../../store/people';
import { hasPulledRelations } from '../../store/relations';

/** The people whose ids `selectUserIds` returns. `emptyState` holds EmptyState props. */
export function RelationList({ selectUserIds, emptyState }) {
  const userIds = useTables(selectUserIds);
  const peopleTable = useTables((tables) => tables.people);
  const isEmpty = useTables(hasPulledRelations) && userIds.size === 0;
  const people = useMemo(() => listPeople(peopleTable, userIds), [peopleTable, userIds]);
  useRelationRefresh();

  return (
    <PersonList
      people={people}
      refreshControl={<SyncRefreshControl />}
      ListEmptyComponent={
        isEmpty ? (
          <EmptyState {...emptyState} style={styles.emptyState} />
        ) : (
          <PendingPullState subject="This list" />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  emptyState: { paddingBottom: 0, paddingTop: 32 },
});
