import { startTransition, useOptimistic } from 'react';
import { AccessibilityInfo } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';
import { useShallow } from 'zustand/react/shallow';

import { useAccount, useTables } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useStableCallback } from '../../hooks/useStableCallback';
import { reorderCollection } from '../../store/collections';
import { listCollectionItems } from '../../store/selectors';

/**
 * Returns the collection's `items` and `moveItem(fromIndex, toIndex)`. The new order is rendered
 * before it is on disk, or a dropped row would jump back until then. A failed write reverts it.
 */
export function useOrderedItems(collection) {
  const account = useAccount();
  const storedItems = useTables(
    useShallow((tables) => listCollectionItems(collection, tables.items)),
  );
  const [items, setOptimisticItems] = useOptimistic(storedItems);
  const [saveOrder] = useAction((itemIds) => reorderCollection(account, collection.id, itemIds));

  const moveItem = useStableCallback((fromIndex, toIndex) => {
    // A sync can shorten the list during a drag.
    if (fromIndex >= items.length) return;

    const reorderedItems = reorderItems(items, fromIndex, toIndex);
    startTransition(async () => {
      setOptimisticItems(reorderedItems);
      await saveOrder(reorderedItems.map((item) => item.id));
    });
    AccessibilityInfo.announceForAccessibility(`Moved to ${toIndex + 1} of ${items.length}`);
  });

  return { items, moveItem };
}
