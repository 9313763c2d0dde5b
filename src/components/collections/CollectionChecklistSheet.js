import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CollectionRow, NewCollectionRow } from './CollectionRow';
import { NewCollectionSheet } from './NewCollectionSheet';
import { searchRows } from '../../domain/search';
import { useTables } from '../../hooks/useAccount';
import { listLiveRows } from '../../store/selectors';
import { SPACING } from '../../theme/metrics';
import { Button } from '../controls/Button';
import { SearchField } from '../forms/SearchField';
import { Sheet } from '../overlays/Sheet';
import { SheetList } from '../overlays/SheetList';
import { EmptyState } from '../status/EmptyState';

const SEARCH_MIN_COLLECTION_COUNT = 7;

/**
 * The user's collections as checkboxes, open while mounted. `getRowProps(collection)` returns
 * MediaRow props. `onCreate(fields)` saves a new collection; its form stays open if that throws or
 * resolves to false.
 */
export function CollectionChecklistSheet({ getRowProps, onCreate, onClose }) {
  const collections = useTables((tables) => listLiveRows(tables.collections));
  const [isCreating, setIsCreating] = useState(false);
  const isSearchable = collections.length >= SEARCH_MIN_COLLECTION_COUNT;

  async function createCollection(fields) {
    if ((await onCreate(fields)) !== false) setIsCreating(false);
  }

  function renderRow(collection) {
    return (
      <CollectionRow key={collection.id} collection={collection} {...getRowProps(collection)} />
    );
  }

  if (isCreating) {
    return <NewCollectionSheet onSubmit={createCollection} onClose={() => setIsCreating(false)} />;
  }

  const header = (
    <NewCollectionRow
      comment={collections.length === 0 && 'Start your first one.'}
      hasDivider={collections.length > 0}
      onPress={() => setIsCreating(true)}
    />
  );

  return (
    <Sheet
      isOpen
      title="Add to a collection."
      accent="collection."
      hasList={isSearchable}
      footer={<Button label="Done" onPress={() => onClose()} />}
      onClose={onClose}
    >
      {isSearchable ? (
        <SearchableCollections collections={collections} header={header} renderRow={renderRow} />
      ) : (
        <>
          {header}
          {collections.map(renderRow)}
        </>
      )}
    </Sheet>
  );
}

function SearchableCollections({ collections, header, renderRow }) {
  const [query, setQuery] = useState('');

  return (
    <>
      <SearchField
        isInset
        label="Search your collections"
        value={query}
        onChangeText={setQuery}
        style={styles.searchField}
      />
      <SheetList
        data={searchRows(collections, query)}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon="search-outline"
            title="No matches."
            message="Try fewer words, or start a new collection."
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { marginBottom: SPACING.sm },
});
