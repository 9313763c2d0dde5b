import { useCallback, useState } from 'react';

/** A Set of ids in the order of selection. Its two functions keep their identity. */
export function useSelectedIds() {
  const [selectedIdSet, setSelectedIdSet] = useState(() => new Set());

  const toggleId = useCallback((id) => {
    setSelectedIdSet((idSet) => {
      const nextIdSet = new Set(idSet);
      if (idSet.has(id)) nextIdSet.delete(id);
      else nextIdSet.add(id);
      return nextIdSet;
    });
  }, []);

  const clearSelection = useCallback(() => setSelectedIdSet(new Set()), []);

  return { selectedIdSet, toggleId, clearSelection };
}
