import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { shortenText } from '../../../functions/shared/text';
import { EmptyState } from '../../components/status/EmptyState';
import { SkeletonRows } from '../../components/status/SkeletonRows';
import { formatCount } from '../../domain/formatCount';
import { EMPTY_LIBRARY_FILTER, hasSearchQuery } from '../../domain/library';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { KIND_ICONS } from '../../theme/kinds';
import { SPACING } from '../../theme/metrics';

const QUOTED_QUERY_MAX_LENGTH = 30;

/** Says why the Library has no rows to show for `filter`, and offers the next step. */
export function LibraryEmptyState({ filter, placeCount, onFilterChange }) {
  const navigation = useNavigation();
  const { isRestoring } = useSyncStatus();

  if (hasSearchQuery(filter)) {
    return <NoSearchResults filter={filter} onFilterChange={onFilterChange} />;
  }
  if (filter.kind || filter.isNotDoneOnly) {
    return <NoFilterResults filter={filter} onFilterChange={onFilterChange} />;
  }
  if (isRestoring) return <SkeletonRows />;
  if (placeCount > 0) {
    return (
      <EmptyState
        icon="map-outline"
        title={`${formatCount(placeCount, 'place')} on your map.`}
        accent="map."
        message="Films, books, songs, links and photos will show up here. Tap + to save one."
        action={{ label: 'Open the map', onPress: () => navigation.navigate('Map') }}
        style={styles.belowFilters}
      />
    );
  }
  return (
    <EmptyState
      title="Nothing saved yet — tap + to save your first thing."
      accent="first thing."
      action={{
        label: 'Import from another app',
        icon: 'download-outline',
        onPress: () => navigation.navigate('Transfer'),
      }}
    />
  );
}

function NoSearchResults({ filter: { query, kind, isNotDoneOnly }, onFilterChange }) {
  const hasChipFilter = Boolean(kind) || isNotDoneOnly;

  return (
    <EmptyState
      isCompact
      icon="search-outline"
      title={`Nothing matches “${shortenText(query.trim(), QUOTED_QUERY_MAX_LENGTH)}”.`}
      message="Search looks at titles, comments, addresses and site names. Try fewer words."
      action={
        hasChipFilter && {
          label: 'Search everything',
          onPress: () => onFilterChange({ ...EMPTY_LIBRARY_FILTER, query }),
        }
      }
    />
  );
}

function NoFilterResults({ filter: { kind, isNotDoneOnly }, onFilterChange }) {
  const content = isNotDoneOnly
    ? {
        icon: 'checkmark-done-outline',
        title: 'Nothing left to get to.',
        message: 'What you haven’t watched, read or listened to shows up here.',
      }
    : { icon: KIND_ICONS[kind], title: `No ${kind}s yet.`, message: 'Tap + to save one.' };

  return (
    <EmptyState
      {...content}
      action={{ label: 'Show all saves', onPress: () => onFilterChange(EMPTY_LIBRARY_FILTER) }}
      style={styles.belowFilters}
    />
  );
}

const styles = StyleSheet.create({
  belowFilters: { paddingBottom: SPACING.xxl },
});
