import { useDeferredValue, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { LibraryEmptyState } from './LibraryEmptyState';
import { LibraryFilters } from './LibraryFilters';
import { LibraryList } from './LibraryList';
import { LibraryNotices } from './LibraryNotices';
import { EMPTY_LIBRARY_FILTER, listLibrarySections } from '../../domain/library';
import { useTablesWhileFocused } from '../../hooks/useTablesWhileFocused';
import { selectLibraryItems } from '../../store/library';
import { listLiveRows } from '../../store/selectors';
import { SPACING } from '../../theme/metrics';

/** The Saves segment: its filters, above the matching rows or an empty state. */
export function SavesView({ selection }) {
  const { saves, places } = useTablesWhileFocused(selectLibraryItems);
  const collections = useTablesWhileFocused((tables) => listLiveRows(tables.collections));
  const [filter, setFilter] = useState(EMPTY_LIBRARY_FILTER);
  const hasItems = saves.length + places.length > 0;
  // The field and the chips show a change at once, and the list follows in a later render.
  const appliedFilter = useDeferredValue(hasItems ? filter : EMPTY_LIBRARY_FILTER);
  const sections = useMemo(
    () => listLibrarySections({ saves, places, collections }, appliedFilter),
    [appliedFilter, collections, places, saves],
  );

  function changeFilter(changes) {
    setFilter((currentFilter) => ({ ...currentFilter, ...changes }));
  }

  return (
    <>
      {hasItems && <LibraryFilters filter={filter} onChange={changeFilter} />}
      {sections.length > 0 ? (
        <LibraryList sections={sections} filter={appliedFilter} selection={selection} />
      ) : (
        <ScrollView
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.emptyContent}
        >
          <LibraryNotices />
          <LibraryEmptyState
            filter={appliedFilter}
            placeCount={places.length}
            onFilterChange={changeFilter}
          />
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1, paddingHorizontal: SPACING.screen },
});
