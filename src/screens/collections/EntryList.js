import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedScrollHandler } from 'react-native-reanimated';
import ReorderableList from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThrottledCallback } from 'use-debounce';

import { EntryMenu } from './EntryMenu';
import { EntryRow } from './EntryRow';
import { useRemoveEntries } from '../../components/collections/useRemoveEntries';
import { isHiddenEntry } from '../../domain/collections';
import { useAction } from '../../hooks/useAction';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { DURATIONS_MS, SIZES } from '../../theme/metrics';

const RENDERED_VIEWPORT_COUNT = 9;
const PAN_ACTIVATION_POINTS = 8;
// The library's default makes the dragged row translucent.
const CELL_ANIMATIONS = { opacity: 1 };

/** Only a vertical pan activates, so the swipe that goes back on iOS keeps working. */
function createPanGesture() {
  return Gesture.Pan().activeOffsetY([-PAN_ACTIVATION_POINTS, PAN_ACTIVATION_POINTS]);
}

/** The library passes undefined if a sync shortened the list during the drag. */
function getItemKey(item) {
  return item?.id;
}

/** The virtualized, reorderable entries under `header`. It writes the shared value `scrollOffset`. */
export function EntryList({ collection, items, header, isEditing, scrollOffset, onMove }) {
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const [panGesture] = useState(createPanGesture);
  const [menuItemId, setMenuItemId] = useState(null);
  const removeItems = useRemoveEntries();
  const [removeItem] = useAction((itemId) => removeItems(collection, [itemId]));
  // The second press of a double tap would land on the button of the row that moved up.
  const removeItemOnce = useThrottledCallback(removeItem, DURATIONS_MS.doubleTap, {
    trailing: false,
  });
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  function renderEntry({ item, index }) {
    return (
      <EntryRow
        item={item}
        index={index}
        isLast={index === items.length - 1}
        isHidden={isHiddenEntry(collection, item)}
        isEditing={isEditing}
        onMove={onMove}
        onRemove={removeItemOnce}
        onOpenMenu={setMenuItemId}
      />
    );
  }

  return (
    <>
      <ReorderableList
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderEntry}
        ListHeaderComponent={header}
        windowSize={RENDERED_VIEWPORT_COUNT}
        panGesture={panGesture}
        cellAnimations={CELL_ANIMATIONS}
        shouldUpdateActiveItem
        autoscrollThresholdOffset={{ start: insets.top + SIZES.touchTarget, end: insets.bottom }}
        onReorder={({ from, to }) => onMove(from, to)}
        onScroll={handleScroll}
        contentContainerStyle={{ paddingBottom }}
      />
      <EntryMenu
        collection={collection}
        items={items}
        itemId={menuItemId}
        onMove={onMove}
        onRemove={removeItem}
        onClose={() => setMenuItemId(null)}
      />
    </>
  );
}
