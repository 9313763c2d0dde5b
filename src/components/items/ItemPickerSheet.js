import { memo, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ItemRow } from './ItemRow';
import { formatCount } from '../../domain/formatCount';
import { searchRows } from '../../domain/search';
import { useTables } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useIdSet } from '../../hooks/useIdSet';
import { useStableCallback } from '../../hooks/useStableCallback';
import { listLiveRows } from '../../store/selectors';
import { KIND_LABELS } from '../../theme/kinds';
import { SPACING } from '../../theme/metrics';
import { Button } from '../controls/Button';
import { SearchField } from '../forms/SearchField';
import { Sheet } from '../overlays/Sheet';
import { SheetList } from '../overlays/SheetList';
import { EmptyState } from '../status/EmptyState';

/**
 * Picks one of the user's items, or several with `isMultiple`. The sheet awaits `onPick(itemIds)` and
 * then closes. It stays open, with its selection, if `onPick` throws or returns false.
 */
export function ItemPickerSheet({ isOpen, ...pickerProps }) {
  return isOpen ? <OpenItemPicker {...pickerProps} /> : null;
}

function OpenItemPicker({ title = 'Choose a save', isMultiple, excludedIds, onPick, onClose }) {
  const { idSet: selectedIdSet, toggleId } = useIdSet();
  const [pickItems, isPicking] = useAction(async (itemIds) => {
    if ((await onPick(itemIds)) !== false) onClose();
  });
  const pickItem = useStableCallback((itemId) => pickItems([itemId]));
  const selectedCount = selectedIdSet.size;

  const footer = isMultiple && (
    <Button
      label={
        selectedCount > 0 ? `Add ${formatCount(selectedCount, 'save')}` : 'Choose saves to add'
      }
      isDisabled={selectedCount === 0}
      isLoading={isPicking}
      onPress={() => pickItems([...selectedIdSet])}
    />
  );

  return (
    <Sheet isOpen hasList title={title} footer={footer} onClose={onClose}>
      <SearchableItems
        excludedIds={excludedIds}
        selectedIdSet={isMultiple ? selectedIdSet : undefined}
        onItemPress={isMultiple ? toggleId : pickItem}
      />
    </Sheet>
  );
}

function SearchableItems({ excludedIds, selectedIdSet, onItemPress }) {
  const [query, setQuery] = useState('');
  const items = useTables((tables) => listLiveRows(tables.items));
  const availableItems = useMemo(() => {
    const excludedIdSet = new Set(excludedIds);
    return items.filter((item) => !excludedIdSet.has(item.id));
  }, [excludedIds, items]);
  const matchingItems = useMemo(() => searchRows(availableItems, query), [availableItems, query]);

  if (availableItems.length === 0) {
    return (
      <EmptyState
        title={items.length === 0 ? 'No saves yet.' : 'All your saves are already here.'}
        message="Tap + on any tab to save something new."
      />
    );
  }
  return (
    <>
      <SearchField
        isInset
        label="Search your saves"
        value={query}
        onChangeText={setQuery}
        style={styles.searchField}
      />
      <SheetList
        data={matchingItems}
        renderItem={({ item }) => (
          <PickerRow item={item} isSelected={selectedIdSet?.has(item.id)} onPress={onItemPress} />
        )}
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon="search-outline"
            title="No matches."
            message="Try fewer words."
          />
        }
      />
    </>
  );
}

const PickerRow = memo(function PickerRow({ item, isSelected, onPress }) {
  return (
    <ItemRow
      item={item}
      meta={item.isPrivate ? `${KIND_LABELS[item.kind]} · Private` : KIND_LABELS[item.kind]}
      comment={null}
      trailing={null}
      isSelected={isSelected}
      onPress={() => onPress(item.id)}
    />
  );
});

const styles = StyleSheet.create({
  searchField: { marginBottom: SPACING.sm },
});
