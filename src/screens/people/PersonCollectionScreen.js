import { StyleSheet, View } from 'react-native';

import { PersonCollectionHeader } from './PersonCollectionHeader';
import { useSharedCollection } from './useSharedCollection';
import { useHeroCoverHeight } from '../../components/collections/CollectionHero';
import { HeroTopBar } from '../../components/layout/HeroTopBar';
import { Screen } from '../../components/layout/Screen';
import { AppList } from '../../components/lists/AppList';
import { SharedItemRow } from '../../components/people/SharedItemRow';
import { EmptyState } from '../../components/status/EmptyState';
import { ErrorState } from '../../components/status/ErrorState';
import { SkeletonRows } from '../../components/status/SkeletonRows';
import { UnavailableScreen } from '../../components/status/UnavailableScreen';
import { describeError } from '../../domain/errors';
import { formatCount } from '../../domain/formatCount';
import { useRow } from '../../hooks/useAccount';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useHeroScroll } from '../../hooks/useHeroScroll';
import { SPACING } from '../../theme/metrics';

const MAX_SKELETON_ROW_COUNT = 4;

function renderEntry({ item }) {
  return <SharedItemRow item={item} style={styles.row} />;
}

function PersonCollection({ collection }) {
  const paddingBottom = useBottomPadding();
  const { items, entryCount, uncheckedCount, error, reload } = useSharedCollection(collection);
  const { topBarProps, handleScroll } = useHeroScroll(useHeroCoverHeight());

  function renderStatus() {
    if (entryCount === 0) {
      return (
        <EmptyState
          isCompact
          icon="albums-outline"
          title="Nothing to see here yet."
          message="New saves appear as they’re added."
        />
      );
    }
    if (uncheckedCount === 0) return null;
    if (!error) return <SkeletonRows rowCount={Math.min(uncheckedCount, MAX_SKELETON_ROW_COUNT)} />;
    return (
      <ErrorState
        isCompact
        title={`${formatCount(uncheckedCount, 'save')} didn’t load.`}
        message={describeError(error)}
        onRetry={reload}
      />
    );
  }

  return (
    <Screen edges={[]}>
      <HeroTopBar title={collection.title} hasImage={items.length > 0} {...topBarProps} />
      <AppList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={renderEntry}
        ListHeaderComponent={
          <PersonCollectionHeader collection={collection} items={items} entryCount={entryCount} />
        }
        ListFooterComponent={<View style={styles.row}>{renderStatus()}</View>}
        onScroll={handleScroll}
        contentContainerStyle={{ paddingBottom }}
      />
    </Screen>
  );
}

export function PersonCollectionScreen({ route }) {
  const collection = useRow('circleCollections', route.params.collectionId);

  if (collection) return <PersonCollection collection={collection} />;
  return (
    <UnavailableScreen
      icon="lock-closed-outline"
      title="This collection is no longer shared."
      accent="shared."
      message="Anything you saved from it is still in your library."
    />
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: SPACING.screen },
});
