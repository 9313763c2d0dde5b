import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { memo, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { CollectionListCard } from '../../components/collections/CollectionListCard';
import { AppList } from '../../components/lists/AppList';
import { EmptyState } from '../../components/status/EmptyState';
import { SkeletonRows } from '../../components/status/SkeletonRows';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useTablesWhileFocused } from '../../hooks/useTablesWhileFocused';
import { listLiveRows } from '../../store/selectors';
import { SPACING } from '../../theme/metrics';

/** The body of Library's second segment. */
export function CollectionList() {
  const listRef = useRef(null);
  const collections = useTablesWhileFocused((tables) => listLiveRows(tables.collections));
  useScrollToTop(listRef);

  if (collections.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.content, styles.emptyContent]}>
        <NoCollections />
      </ScrollView>
    );
  }
  return (
    <AppList
      ref={listRef}
      data={collections}
      keyExtractor={(collection) => collection.id}
      renderItem={({ item }) => <LibraryCollectionCard collection={item} />}
      contentContainerStyle={styles.content}
    />
  );
}

const LibraryCollectionCard = memo(function LibraryCollectionCard({ collection }) {
  const navigation = useNavigation();
  const itemTable = useTablesWhileFocused((tables) => tables.items);

  return (
    <CollectionListCard
      collection={collection}
      itemTable={itemTable}
      onPress={() => navigation.navigate('CollectionDetail', { collectionId: collection.id })}
      style={styles.card}
    />
  );
});

function NoCollections() {
  const navigation = useNavigation();
  const { isRestoring, isOffline } = useSyncStatus();

  if (isRestoring && !isOffline) return <SkeletonRows />;
  return (
    <EmptyState
      icon="albums-outline"
      stampText="Findling · Things that belong together"
      title="Start a collection."
      accent="collection."
      message={
        isRestoring
          ? 'Collections you made before will appear when you’re back online.'
          : 'A trip, a mood, a year of reading. Keep it to yourself, or show it to your followers.'
      }
      action={{
        label: 'Create a collection',
        icon: 'add',
        variant: 'primary',
        onPress: () => navigation.navigate('EditCollection', {}),
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.sm, paddingHorizontal: SPACING.screen, paddingTop: SPACING.xs },
  emptyContent: { flexGrow: 1 },
  card: { marginBottom: 14 },
});
