import { useCallback, useState } from 'react';

/** A Set of ids in insertion order. Its two functions keep their identity. */
export function useIdSet() {
  const [idSet, setIdSet] = useState(() => new Set());

  const toggleId = useCallback((id) => {
    setIdSet((previousIdSet) => {
      const nextIdSet = new Set(previousIdSet);
      if (previousIdSet.has(id)) nextIdSet.delete(id);
      else nextIdSet.add(id);
      return nextIdSet;
    });
  }, []);

  const clearIds = useCallback(() => setIdSet(new Set()), []);

  return { idSet, toggleId, clearIds };
}
