import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { LibraryItem } from './LibraryItem';
import { LibraryNotices } from './LibraryNotices';
import { LibrarySectionHeader } from './LibrarySectionHeader';
import { CollectionRow } from '../../components/collections/CollectionRow';
import { AppList } from '../../components/lists/AppList';
import { flattenSections, getEntryType, hasSearchQuery } from '../../domain/library';
import { useIdSet } from '../../hooks/useIdSet';
import { usePreference } from '../../hooks/usePreference';
import { SPACING } from '../../theme/metrics';

const GRID_COLUMN_COUNT = 2;
const CELL_PADDING = SPACING.md / 2;

/** The sections that match `filter`. Search results are always rows, which show what matched. */
export function LibraryList({ sections, filter, selection }) {
  const navigation = useNavigation();
  const listRef = useRef(null);
  const [layout] = usePreference('libraryLayout');
  const { idSet: expandedNames, toggleId: toggleSection } = useIdSet();
  const isGrid = layout === 'grid' && !hasSearchQuery(filter);
  const hasHeadings = hasSearchQuery(filter) || filter.isNotDoneOnly;
  const entries = useMemo(
    () => (hasHeadings ? flattenSections(sections, expandedNames) : sections[0].rows),
    [expandedNames, hasHeadings, sections],
  );
  const firstRow = sections[0].rows[0];
  const newRowId = isNewLocalRow(firstRow) ? firstRow.id : null;
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  useEffect(() => {
    if (newRowId) listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [newRowId]);

  function openCollection(collectionId) {
    Keyboard.dismiss();
    navigation.navigate('CollectionDetail', { collectionId });
  }

  function renderEntry(entry) {
    switch (getEntryType(entry)) {
      case 'heading':
        return (
          <LibrarySectionHeader
            heading={entry}
            isNotDoneOnly={filter.isNotDoneOnly}
            onToggle={toggleSection}
          />
        );
      case 'collection':
        return <CollectionRow collection={entry} onPress={() => openCollection(entry.id)} />;
      default:
        return (
          <LibraryItem
            item={entry}
            isTile={isGrid}
            isSelected={selection.isActive ? selection.selectedIdSet.has(entry.id) : undefined}
            onToggle={selection.toggleItem}
          />
        );
    }
  }

  return (
    <AppList
      key={isGrid ? 'grid' : 'list'}
      ref={listRef}
      data={entries}
      numColumns={isGrid ? GRID_COLUMN_COUNT : 1}
      keyExtractor={getEntryKey}
      getItemType={getEntryType}
      overrideItemLayout={isGrid ? setColumnSpan : undefined}
      renderItem={({ item: entry }) => <View style={styles.cell}>{renderEntry(entry)}</View>}
      ListHeaderComponent={LibraryNotices}
      ListHeaderComponentStyle={styles.cell}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

/** A row that arrives from another phone is synced, and must not move the list under the user. */
function isNewLocalRow({ syncState, baseRow }) {
  return syncState === 'pending' && !baseRow;
}

function getEntryKey(entry) {
  return entry.id;
}

function setColumnSpan(cellLayout, entry) {
  cellLayout.span = entry.isHeading ? GRID_COLUMN_COUNT : 1;
}

const styles = StyleSheet.create({
  content: {
    paddingBottom: SPACING.xl,
    paddingHorizontal: SPACING.screen - CELL_PADDING,
    paddingTop: SPACING.xs,
  },
  cell: { paddingHorizontal: CELL_PADDING },
});
