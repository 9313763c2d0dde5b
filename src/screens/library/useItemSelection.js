import { useIsFocused } from '@react-navigation/native';
import { useShallow } from 'zustand/react/shallow';

import { isLiveRow } from '../../domain/rows';
import { useTables } from '../../hooks/useAccount';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useIdSet } from '../../hooks/useIdSet';
import { useDevice } from '../../hooks/useRuntime';
import { useStableCallback } from '../../hooks/useStableCallback';

/** The Library's selection. It is active while it holds a live item, and Android back ends it. */
export function useItemSelection() {
  const { haptics } = useDevice();
  const isFocused = useIsFocused();
  const { idSet: selectedIdSet, toggleId, clearIds: clearSelection } = useIdSet();
  const selectedItems = useTables(
    useShallow((tables) => [...selectedIdSet].map((id) => tables.items.get(id)).filter(isLiveRow)),
  );
  const isActive = selectedItems.length > 0;
  useBackHandler(clearSelection, isActive && isFocused);

  const toggleItem = useStableCallback((itemId) => {
    haptics.notifySelection();
    toggleId(itemId);
  });

  return { isActive, selectedIdSet, selectedItems, toggleItem, clearSelection };
}
